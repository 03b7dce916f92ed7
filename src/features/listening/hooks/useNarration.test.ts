import { act, screen, waitFor } from '@testing-library/react-native';

import { useSpeechRateStore } from '@/features/listening/stores/speechRateStore';
import type { Speech, Utterance } from '@/services/speech/speech';
import { createItem } from '@test/fixtures/item';
import { renderReader, type TestPage } from '@test/fixtures/readerPage';
import { pressButton } from '@test/userActions';

const SENTENCES = ['Un.', 'Deux.', 'Trois.'].map((text, blockIndex) => ({ blockIndex, text }));

let currentUtterance: Utterance | undefined;

const speech: Speech = {
    speakUtterance(utterance) {
        currentUtterance = utterance;
        return () => {
            currentUtterance = undefined;
        };
    },
};

async function startListening(sentences = SENTENCES): Promise<TestPage> {
    const { page } = await renderReader(createItem({ language: 'fr' }), { services: { speech } });
    await page.sendEvent({ type: 'sentencesListed', sentences, currentBlockIndex: 1 });
    return page;
}

beforeEach(() => useSpeechRateStore.setState({ rate: 1 }));

it('sends listSentences on Listen', async () => {
    const { page } = await renderReader(createItem());

    await pressButton('Listen');

    expect(page.getLastCommand('listSentences')).toBeDefined();
});

it("speaks the current paragraph in the article's language", async () => {
    await startListening();

    expect(currentUtterance).toMatchObject({ text: 'Deux.', language: 'fr' });
});

it('marks the next paragraph when an utterance ends', async () => {
    const page = await startListening();

    act(() => currentUtterance?.onDone());

    expect(page.getLastCommand('setSpokenBlock')).toMatchObject({ blockIndex: 2 });
});

it('cancels the utterance on Pause', async () => {
    await startListening();

    await pressButton('Pause');

    expect(currentUtterance).toBeUndefined();
});

it('repeats the paused sentence on Play', async () => {
    await startListening();
    await pressButton('Pause');

    await pressButton('Play');

    expect(currentUtterance?.text).toBe('Deux.');
});

it('applies a new rate to the current sentence', async () => {
    await startListening();

    await pressButton('Speed: 1×');

    expect(currentUtterance).toMatchObject({ text: 'Deux.', rate: 1.25 });
});

it('cancels the utterance when the reader closes', async () => {
    await startListening();

    await pressButton('Back');

    await waitFor(() => expect(currentUtterance).toBeUndefined());
});

it('reports an error of the speech engine', async () => {
    await startListening();

    act(() => currentUtterance?.onError());

    expect(await screen.findByText(/Couldn’t read aloud/)).toBeOnTheScreen();
});

it('reports an article without sentences', async () => {
    await startListening([]);

    expect(await screen.findByText(/no text to read aloud/)).toBeOnTheScreen();
});
