import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { nativeSpeech } from '@/services/speech/nativeSpeech';
import type { Utterance } from '@/services/speech/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const ANDROID_MAX_INPUT_LENGTH = 4_000;
const speakMock = jest.mocked(speak);

function createUtterance(overrides: Partial<Utterance> = {}): Utterance {
    return {
        text: 'Hello.',
        language: null,
        rate: 1,
        onDone: jest.fn(),
        onError: jest.fn(),
        ...overrides,
    };
}

beforeEach(() => jest.resetAllMocks());

it.each([
    ['words', 'tide '.repeat(2_000)],
    ['surrogate pairs without spaces', '𠮷'.repeat(5_000)],
])("speaks a long text of %s in chunks within Android's limit", (_name, text) => {
    speakMock.mockImplementation((_chunk, options) => options?.onDone?.());

    nativeSpeech.speakUtterance(createUtterance({ text }));

    const chunks = speakMock.mock.calls.map(([chunk]) => chunk);
    expect(chunks.join('')).toBe(text);
    expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThan(ANDROID_MAX_INPUT_LENGTH);
});

it('calls onDone once, after the last chunk', () => {
    const utterance = createUtterance({ text: 'tide '.repeat(2_000) });
    speakMock.mockImplementation((_chunk, options) => options?.onDone?.());

    nativeSpeech.speakUtterance(utterance);

    expect(utterance.onDone).toHaveBeenCalledTimes(1);
});

it('passes the region of a language tag only on iOS', () => {
    nativeSpeech.speakUtterance(createUtterance({ language: 'pt-BR' }));

    expect(speakMock.mock.lastCall?.[1]?.language).toBe(Platform.OS === 'ios' ? 'pt-BR' : 'pt');
});

it('stops the engine on cancellation', () => {
    const cancelUtterance = nativeSpeech.speakUtterance(createUtterance());

    cancelUtterance();

    expect(stop).toHaveBeenCalledTimes(1);
});

it('ignores a completion that arrives after cancellation', () => {
    const utterance = createUtterance();
    const cancelUtterance = nativeSpeech.speakUtterance(utterance);
    cancelUtterance();

    speakMock.mock.lastCall?.[1]?.onDone?.();

    expect(utterance.onDone).not.toHaveBeenCalled();
});

it('forwards an engine error', () => {
    const utterance = createUtterance();
    speakMock.mockImplementation((_chunk, options) => options?.onError?.(new Error('No engine')));

    nativeSpeech.speakUtterance(utterance);

    expect(utterance.onError).toHaveBeenCalledTimes(1);
});
