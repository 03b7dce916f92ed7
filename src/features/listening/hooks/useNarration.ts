import { useEffect, useReducer } from 'react';

import { showToast } from '@/components/toast/showToast';
import { reducePlayback } from '@/features/listening/playback';
import { useSpeechRateStore } from '@/features/listening/stores/speechRateStore';
import { usePageEvent, useSyncedCommand } from '@/features/reader/bridge/bridgeHooks';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/ServicesProvider';

const t = i18n.getFixedT(null, 'reader');

export interface Narration {
    /** True while the player is open, playing or paused. */
    isActive: boolean;
    isPlaying: boolean;
    startPlayback: () => void;
    stopPlayback: () => void;
    togglePlaying: () => void;
    skipBack: () => void;
    skipForward: () => void;
}

/** Reads the page aloud one sentence at a time, so that a pause resumes at the start of a sentence. */
export function useNarration(bridge: PageBridge, language: string | null): Narration {
    const { speech } = useServices();
    const rate = useSpeechRateStore((state) => state.rate);
    const [playback, dispatch] = useReducer(reducePlayback, null);
    const sentence = playback?.sentences[playback.sentenceIndex];
    const isPlaying = playback?.isPlaying ?? false;

    usePageEvent(bridge, 'sentencesListed', ({ sentences, currentBlockIndex }) => {
        if (sentences.length === 0) showToast({ message: t('listening.noText') });
        dispatch({ type: 'start', sentences, blockIndex: currentBlockIndex });
    });
    useSyncedCommand(bridge, { type: 'setSpokenBlock', blockIndex: sentence?.blockIndex ?? null });

    useEffect(() => {
        if (!sentence || !isPlaying) return;

        return speech.speakUtterance({
            text: sentence.text,
            language,
            rate,
            onDone: () => dispatch({ type: 'finishSentence' }),
            onError: () => {
                dispatch({ type: 'pause' });
                showToast({ message: t('listening.failed'), tone: 'error' });
            },
        });
    }, [speech, sentence, isPlaying, language, rate]);

    return {
        isActive: playback !== null,
        isPlaying,
        startPlayback: () => bridge.sendCommand({ type: 'listSentences' }),
        stopPlayback: () => dispatch({ type: 'stop' }),
        togglePlaying: () => dispatch({ type: isPlaying ? 'pause' : 'play' }),
        skipBack: () => dispatch({ type: 'skipBack' }),
        skipForward: () => dispatch({ type: 'skipForward' }),
    };
}
