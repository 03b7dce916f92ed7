import type { ShareIntent } from '@/services/shareIntent/shareIntent';

let shareListener: ((text: string) => void) | null = null;
const undeliveredTexts: string[] = [];

/** Shares `text` with the app. Before the app has started, it acts as the share that launches it. */
export function simulateShare(text: string): void {
    if (shareListener) shareListener(text);
    else undeliveredTexts.push(text);
}

export function createFakeShareIntent(): ShareIntent {
    return {
        onShare(listener) {
            shareListener = listener;
            undeliveredTexts.splice(0).forEach((text) => listener(text));
            return () => {
                shareListener = null;
            };
        },
    };
}
