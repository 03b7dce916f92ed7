import { act, screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { waitUntilAborted } from '@test/fakeApi';
import { createHighlight, createHighlightApi, TEXT_RANGE } from '@test/fixtures/highlight';
import { createItem } from '@test/fixtures/item';
import { createTestPage, renderReader } from '@test/fixtures/readerPage';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const ITEM = createItem();
const HIGHLIGHT = createHighlight({ itemId: ITEM.id });
const ROUTE = { name: 'Highlights' } as const;

it('explains how to highlight when the list is empty', async () => {
    await renderApp({ api: createHighlightApi(ITEM), route: ROUTE });

    expect(await screen.findByText('No highlights yet')).toBeOnTheScreen();
});

it('opens the reader at a pressed highlight without waiting for another request', async () => {
    const api = createHighlightApi(ITEM, [HIGHLIGHT]);
    const page = createTestPage();
    api.setHandler('get', '/highlights', waitUntilAborted);
    await renderApp({ api, route: ROUTE, services: { HtmlView: page.HtmlView } });

    await userEvent.press(await screen.findByText(HIGHLIGHT.text));
    await page.loadDocument();

    expect(page.getLastCommand('restoreRange')).toMatchObject({ range: TEXT_RANGE });
});

it("shares an article's highlights as Markdown", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderApp({ api: createHighlightApi(ITEM, [HIGHLIGHT]), route: ROUTE });

    await pressButton(/Share highlights/);

    expect(share).toHaveBeenCalledWith({
        title: ITEM.title,
        message: expect.stringContaining(`> ${HIGHLIGHT.text}`),
    });
});

it('lists a highlight that has not reached the server', async () => {
    const { api, page } = await renderReader(ITEM, { api: createHighlightApi(ITEM) });
    api.setReachable(false);
    await page.sendEvent({ type: 'selectionChanged', passage: HIGHLIGHT });
    await pressButton('Highlight');

    await act(async () => navigationRef.navigate('Highlights'));

    expect(await screen.findByText(HIGHLIGHT.text)).toBeOnTheScreen();
});
