import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { MAX_TEXT_LENGTH } from '@/features/highlights/highlightActions';
import type { FakeApi } from '@test/fakeApi';
import { createHighlight, createHighlightApi, TEXT_RANGE } from '@test/fixtures/highlight';
import { createItem } from '@test/fixtures/item';
import { getRequestBodies } from '@test/fixtures/itemApi';
import { renderReader, type TestPage } from '@test/fixtures/readerPage';
import { pressButton } from '@test/userActions';

const ITEM = createItem();
const HIGHLIGHT = createHighlight({ itemId: ITEM.id });

async function renderSelection(text: string): Promise<{ api: FakeApi; page: TestPage }> {
    const { api, page } = await renderReader(ITEM, { api: createHighlightApi(ITEM) });
    await page.sendEvent({ type: 'selectionChanged', passage: { ...TEXT_RANGE, text } });
    return { api, page };
}

async function waitForMarks(page: TestPage, highlights: object[]): Promise<void> {
    await waitFor(() => expect(page.getLastCommand('setHighlights')).toMatchObject({ highlights }));
}

async function waitForSavedBodies(api: FakeApi, expectedBodies: object[]): Promise<void> {
    await waitFor(() =>
        expect(getRequestBodies(api, 'put', '/highlights/{id}')).toMatchObject(expectedBodies),
    );
}

async function renderOpenHighlight(): Promise<{ api: FakeApi; page: TestPage }> {
    const { api, page } = await renderReader(ITEM, { api: createHighlightApi(ITEM, [HIGHLIGHT]) });
    await waitForMarks(page, [{ id: HIGHLIGHT.id }]);
    await page.sendEvent({ type: 'highlightPressed', highlightId: HIGHLIGHT.id });
    return { api, page };
}

it('saves the selection as a highlight', async () => {
    const { api } = await renderSelection('High water');

    await pressButton('Highlight');

    await waitForSavedBodies(api, [{ ...TEXT_RANGE, itemId: ITEM.id, text: 'High water' }]);
});

it('marks a new highlight while the server is unreachable', async () => {
    const { api, page } = await renderSelection('High water');
    api.setReachable(false);

    await pressButton('Highlight');

    await waitForMarks(page, [{ range: TEXT_RANGE }]);
});

it('refuses a selection longer than MAX_TEXT_LENGTH', async () => {
    await renderSelection('a'.repeat(MAX_TEXT_LENGTH + 1));

    await pressButton('Highlight');

    expect(await screen.findByText(/too long for one highlight/)).toBeOnTheScreen();
});

it('adds a note to the selection', async () => {
    const { page } = await renderSelection('High water');

    await pressButton('Add note');
    await userEvent.paste(await screen.findByLabelText('Note'), 'Check');
    await pressButton('Done');

    await waitForMarks(page, [{ hasNote: true }]);
});

it('reuses the highlight that has the selected range', async () => {
    const api = createHighlightApi(ITEM, [{ ...HIGHLIGHT, note: 'Check' }]);
    const { page } = await renderReader(ITEM, { api });
    await waitForMarks(page, [{ id: HIGHLIGHT.id }]);
    await page.sendEvent({ type: 'selectionChanged', passage: HIGHLIGHT });

    await pressButton('Add note');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Check');
});

it('saves a typed note when the sheet is dismissed', async () => {
    const { api } = await renderOpenHighlight();
    await userEvent.paste(await screen.findByLabelText('Note'), 'Check');

    await pressButton('Close');

    await waitForSavedBodies(api, [{ note: 'Check' }]);
});

it('deletes a highlight', async () => {
    const { api } = await renderOpenHighlight();

    await pressButton('Delete');

    await waitFor(() =>
        expect(api.getRequests('delete', '/highlights/{id}')).toMatchObject([
            { params: { id: HIGHLIGHT.id } },
        ]),
    );
});

it('restores a deleted highlight on Undo', async () => {
    const { page } = await renderOpenHighlight();
    await pressButton('Delete');
    await waitForMarks(page, []);

    await pressButton('Undo');

    await waitForMarks(page, [{ id: HIGHLIGHT.id }]);
});
