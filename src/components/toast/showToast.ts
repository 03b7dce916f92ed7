import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { playHaptic } from '@/components/haptics';
import type { LabeledAction } from '@/components/labeledAction';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 6_000;

export interface ToastContent {
    message: string;
    /** Names the subject of `message` on a second line. */
    detail?: string;
    /** Adds an icon and a haptic. */
    tone?: 'success' | 'error';
    action?: LabeledAction;
}

let visibleToast: ToastContent | null = null;

/** Shows a toast in place of the current one. */
export function showToast(content: ToastContent): void {
    if (content.tone) playHaptic(content.tone);
    presentToast(content);
}

/** Presents the current toast again, after the sheet that hosted it has closed. */
export function restoreToast(): void {
    if (visibleToast) presentToast(visibleToast);
}

export function hideToast(): void {
    visibleToast = null;
    Toast.hide();
}

function presentToast(content: ToastContent): void {
    visibleToast = content;
    Toast.show({
        type: 'card',
        props: content,
        // The library moves a toast above the keyboard on iOS only.
        position: Keyboard.isVisible() ? 'top' : undefined,
        visibilityTime:
            content.action || content.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
        onHide: () => {
            if (visibleToast === content) visibleToast = null;
        },
    });
}
