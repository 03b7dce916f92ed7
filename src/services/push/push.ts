import type { PushToken } from '@/api/generated/schema';

/** `undetermined`: `register` would show the system's permission dialog. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface PushMessage {
    /** The subject of the notification. */
    kind: 'issue' | 'schedule';
    /** True if the user pressed the notification, false if it has just arrived in the foreground. */
    isPressed: boolean;
}

export interface Push {
    getPermission(): Promise<PushPermission>;
    /** Requests permission unless it is granted. Returns this phone's token, or null if refused. */
    register(): Promise<PushToken | null>;
    /** Also reports, once, the press that launched the app. Returns an unsubscribe function. */
    onMessage(listener: (message: PushMessage) => void): () => void;
}
