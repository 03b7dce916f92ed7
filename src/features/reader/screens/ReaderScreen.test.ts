import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { saveLink } from '@/features/items/saveLink';
import { waitForPendingOperations } from '@/features/offline/stores/operationStore';
import { useTextSettingsStore } from '@/features/reader/stores/textSettingsStore';
import { navigationRef } from '@/navigation/navigationRef';
import { createItem } from '@test/fixtures/item';
import { createItemApi, getRequestBodies } from '@test/fixtures/itemApi';
import { renderReader } from '@test/fixtures/readerPage';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

beforeEach(() => useTextSettingsStore.setState({}, true));

describe('reading position', () => {
    it('restores the readPosition of the item', async () => {
        const { page } = await renderReader(createItem({ readPosition: 12.5 }));

        expect(page.getLastCommand('restorePosition')).toMatchObject({ position: 12.5 });
    });

    it('restores the position again after the page reloads', async () => {
        const { page } = await renderReader(createItem({ readPosition: 12.5 }));

        await page.loadDocument();

        expect(page.getLastCommand('restorePosition')).toMatchObject({ position: 12.5 });
    });

    it('saves the latest location when the screen closes', async () => {
        const { api, page } = await renderReader(createItem());
        await page.sendLocation({ position: 3, progress: 0.1 });
        await page.sendLocation({ position: 7.5, progress: 0.4 });

        await pressButton('Back');

        await waitFor(() =>
            expect(getRequestBodies(api, 'patch', '/items/{id}').at(-1)).toEqual({
                readPosition: 7.5,
                readProgress: 0.4,
            }),
        );
    });

    it('marks an article that fits on the screen as read', async () => {
        const { api, page } = await renderReader(createItem());
        await page.sendLocation({ progress: 1, hasMoved: false });

        await pressButton('Back');

        await waitFor(() =>
            expect(getRequestBodies(api, 'patch', '/items/{id}')).toMatchObject([{ isRead: true }]),
        );
    });

    it('does not save a pending location after the item is marked as unread', async () => {
        const { api, page } = await renderReader(createItem({ isRead: true }));
        await page.sendLocation({ position: 40, progress: 0.95 });
        await pressButton('More');

        await pressButton('Mark as unread');
        await waitFor(() => expect(page.getHtml()).toBeUndefined());
        await act(() => waitForPendingOperations());

        expect(getRequestBodies(api, 'patch', '/items/{id}').at(-1)).toMatchObject({
            isRead: false,
        });
    });

    it('shows the minutes left', async () => {
        const { page } = await renderReader(createItem({ minutes: 18 }));

        await page.sendLocation({ progress: 0.5 });

        expect(screen.getByText('9 min left')).toBeOnTheScreen();
    });
});

describe('controls', () => {
    it('hides the controls on a forward drag', async () => {
        const { page } = await renderReader(createItem());

        await page.sendEvent({ type: 'controlsRequested', isVisible: false });

        expect(screen.queryByRole('button', { name: 'Listen' })).not.toBeOnTheScreen();
    });

    it('shows hidden controls on a background press', async () => {
        const { page } = await renderReader(createItem());
        await page.sendEvent({ type: 'controlsRequested', isVisible: false });

        await page.sendEvent({ type: 'backgroundPressed' });

        expect(screen.getByRole('button', { name: 'Listen' })).toBeOnTheScreen();
    });

    it('hides the toast of the previous screen', async () => {
        const item = createItem();
        await renderApp({ api: createItemApi([item]) });
        await act(() => saveLink('https://example.org/tides'));
        await screen.findByText('Saved');

        await act(async () => navigationRef.navigate('Reader', { itemId: item.id }));

        expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
    });

    it('queues the item', async () => {
        const { api } = await renderReader(createItem());

        await pressButton('Queue for next issue');

        await waitFor(() =>
            expect(getRequestBodies(api, 'patch', '/items/{id}')).toEqual([{ state: 'queued' }]),
        );
    });

    it('archives the item', async () => {
        const { api } = await renderReader(createItem());

        await pressButton('Archive');

        await waitFor(() =>
            expect(getRequestBodies(api, 'patch', '/items/{id}')).toEqual([{ state: 'archived' }]),
        );
    });

    it('closes after archiving the item', async () => {
        await renderReader(createItem());

        await pressButton('Archive');

        expect(getCurrentRouteName()).toBe('Inbox');
    });

    it('applies a text setting without replacing the document', async () => {
        const { page } = await renderReader(createItem());
        const initialHtml = page.getHtml();

        await pressButton('Text settings');
        await userEvent.press(await screen.findByRole('radio', { name: 'Sans' }));

        expect(page.getLastCommand('setAppearance')).toMatchObject({
            appearance: { typeface: 'sans' },
        });
        expect(page.getHtml()).toBe(initialHtml);
    });

    it('goes to a heading from the contents sheet', async () => {
        const { page } = await renderReader(createItem());
        await page.loadDocument([{ blockIndex: 6, level: 2, title: 'Spring tides' }]);

        await pressButton('More');
        await pressButton('Contents');
        await pressButton('Spring tides');

        expect(page.getLastCommand('goToBlock')).toMatchObject({ blockIndex: 6 });
    });

    it('closes an open overlay instead of the screen on a back action', async () => {
        const { page } = await renderReader(createItem());
        await page.sendEvent({ type: 'overlayToggled', isOpen: true });

        await act(async () => navigationRef.goBack());

        expect(page.getLastCommand('closeOverlay')).toBeDefined();
        expect(getCurrentRouteName()).toBe('Reader');
    });
});
