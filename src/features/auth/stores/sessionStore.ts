import * as v from 'valibot';
import { create } from 'zustand';

import type { SecureStorage } from '@/services/secureStorage/secureStorage';

export const SESSION_STORAGE_KEY = 'session';

const sessionSchema = v.object({ token: v.string(), userId: v.string() });

export type Session = v.InferOutput<typeof sessionSchema>;

const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function useSession(): Session | null {
    return useSessionStore((state) => state.session);
}

export function getSession(): Session | null {
    return useSessionStore.getState().session;
}

export function requireSession(): Session {
    const session = getSession();
    if (!session) throw new Error('requireSession was called while signed out');
    return session;
}

export function startSession(session: Session): void {
    useSessionStore.setState({ session });
}

/** Signs out on this phone: returns to Welcome and deletes the account's caches. */
export function endSession(): void {
    useSessionStore.setState({ session: null });
}

/** Calls `listener` when an account stops being signed in. Returns a function that unsubscribes. */
export function onSessionEnd(listener: (endedSession: Session) => void): () => void {
    return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
        if (previousSession && previousSession.userId !== session?.userId) {
            listener(previousSession);
        }
    });
}

export async function restoreSession(storage: SecureStorage): Promise<void> {
    const storedJson = await storage.getItem(SESSION_STORAGE_KEY);
    if (storedJson) startSession(v.parse(sessionSchema, JSON.parse(storedJson)));
}

/** Writes each change of the session to `storage`. Returns a function that unsubscribes. */
export function persistSession(storage: SecureStorage): () => void {
    return useSessionStore.subscribe(({ session }) => {
        if (session) void storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
        else void storage.removeItem(SESSION_STORAGE_KEY);
    });
}
