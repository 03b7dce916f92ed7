import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '@/services/speech/speech';

/** Android rejects more than 4,000 UTF-16 units. A chunk ends at a space where there is one. */
const CHUNK_PATTERN = /[^]{1,1999}(?:\s|$)|[^]{1,1999}/gu;

function getEngineLanguage(languageTag: string | null): string | undefined {
    // On Android the library calls `Locale(tag)`, which reads "pt-BR" as an unknown language.
    return Platform.OS === 'android' ? languageTag?.split('-')[0] : (languageTag ?? undefined);
}

export const nativeSpeech: Speech = {
    speakUtterance({ text, language, rate, onDone, onError }) {
        const chunks = text.match(CHUNK_PATTERN) ?? [];
        let isActive = true;

        function finishUtterance(callback: () => unknown): void {
            if (!isActive) return;
            isActive = false;
            callback();
        }

        function speakChunk(chunkIndex: number): void {
            const chunk = chunks[chunkIndex];
            if (!isActive || chunk === undefined) return finishUtterance(onDone);

            speak(chunk, {
                language: getEngineLanguage(language),
                rate,
                // The app's own audio session on iOS is muted by the silent switch.
                useApplicationAudioSession: false,
                onDone: () => speakChunk(chunkIndex + 1),
                onError: () => finishUtterance(onError),
            });
        }

        speakChunk(0);
        return () => finishUtterance(stop);
    },
};
