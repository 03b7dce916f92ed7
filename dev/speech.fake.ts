import type { Speech } from '@/services/speech/speech';

const CHARACTER_DURATION_MS = 60;

/** Makes no sound, and takes about as long as a voice would. */
export function createFakeSpeech(): Speech {
    return {
        speakUtterance({ text, rate, onDone }) {
            const timer = setTimeout(onDone, (text.length * CHARACTER_DURATION_MS) / rate);
            return () => clearTimeout(timer);
        },
    };
}
