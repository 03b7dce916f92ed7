import type { Sentence } from '@/features/reader/bridge/pageEvents';

export interface Playback {
    sentences: Sentence[];
    sentenceIndex: number;
    isPlaying: boolean;
}

type PlaybackAction =
    | { type: 'start'; sentences: Sentence[]; blockIndex: number }
    | { type: 'finishSentence' | 'skipForward' | 'skipBack' | 'play' | 'pause' | 'stop' };

/** Returns the index of the first sentence in or after the block, or -1. */
function findSentenceIndex(sentences: Sentence[], blockIndex: number): number {
    return sentences.findIndex((sentence) => sentence.blockIndex >= blockIndex);
}

function goToSentence(playback: Playback, sentenceIndex: number): Playback | null {
    return playback.sentences[sentenceIndex] ? { ...playback, sentenceIndex } : null;
}

/** The state is null while the player is closed. It closes after the last sentence. */
export function reducePlayback(playback: Playback | null, action: PlaybackAction): Playback | null {
    if (action.type === 'start') {
        const { sentences, blockIndex } = action;
        // Past the last spoken block, playback starts from the beginning.
        const sentenceIndex = Math.max(findSentenceIndex(sentences, blockIndex), 0);
        return sentences.length > 0 ? { sentences, sentenceIndex, isPlaying: true } : null;
    }
    if (!playback) return null;

    const { sentences, sentenceIndex } = playback;
    const getBlockIndex = (index: number): number => sentences[index]?.blockIndex ?? 0;

    switch (action.type) {
        case 'finishSentence':
            return goToSentence(playback, sentenceIndex + 1);
        case 'skipForward':
            return goToSentence(
                playback,
                findSentenceIndex(sentences, getBlockIndex(sentenceIndex) + 1),
            );
        case 'skipBack':
            // Restarts the paragraph, or goes to the previous one from a first sentence.
            return goToSentence(
                playback,
                findSentenceIndex(sentences, getBlockIndex(sentenceIndex - 1)),
            );
        case 'play':
        case 'pause':
            return { ...playback, isPlaying: action.type === 'play' };
        case 'stop':
            return null;
    }
}
