import type { Speech } from '@/services/speech/speech';

export const nativeSpeech: Speech = {};
