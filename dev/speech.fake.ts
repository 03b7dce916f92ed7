import type { Speech } from '@/services/speech/speech';

export function createFakeSpeech(): Speech {
    return {};
}
