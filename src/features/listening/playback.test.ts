import { reducePlayback, type Playback } from '@/features/listening/playback';

const SENTENCES = [0, 0, 2, 2, 3].map((blockIndex) => ({ blockIndex, text: 'Sentence.' }));

function createPlayback(sentenceIndex: number): Playback {
    return { sentences: SENTENCES, sentenceIndex, isPlaying: true };
}

it('starts at the next spoken block when blockIndex has no sentence', () => {
    expect(reducePlayback(null, { type: 'start', sentences: SENTENCES, blockIndex: 1 })).toEqual(
        createPlayback(2),
    );
});

it('starts at index 0 when blockIndex is past the last sentence', () => {
    expect(reducePlayback(null, { type: 'start', sentences: SENTENCES, blockIndex: 9 })).toEqual(
        createPlayback(0),
    );
});

it('skips forward to the next paragraph', () => {
    expect(reducePlayback(createPlayback(0), { type: 'skipForward' })).toEqual(createPlayback(2));
});

it.each([
    [3, 2],
    [2, 0],
    [0, 0],
])('skips back from sentence %i to the paragraph start at %i', (sentenceIndex, expectedIndex) => {
    expect(reducePlayback(createPlayback(sentenceIndex), { type: 'skipBack' })).toEqual(
        createPlayback(expectedIndex),
    );
});

it('closes after the last sentence', () => {
    expect(reducePlayback(createPlayback(4), { type: 'finishSentence' })).toBeNull();
});
