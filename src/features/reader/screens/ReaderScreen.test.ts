import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useTextSettingsStore } from '@/features/reader/stores/textSettingsStore';
import { navigationRef } from '@/navigation/navigationRef';
import { createItem } from '@test/fixtures/item';
import { getRequestBodies } from '@test/fixtures/itemApi';
import { renderReader } from '@test/fixtures/readerPage';
import { getCurrentRouteName } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const LINK_URL = 'https://example.org/tides';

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

    it('queues the item', async () => {
        const { api } = await renderReader(createItem());

        await pressButton('Queue for next issue');

        await waitFor(() =>
            expect(getRequestBodies(api, 'patch', '/items/{id}')).toEqual([{ state: 'queued' }]),
        );
    });

    it('closes after archiving the item', async () => {
        const { api } = await renderReader(createItem());

        await pressButton('Archive');

        await waitFor(() =>
            expect(getRequestBodies(api, 'patch', '/items/{id}')).toEqual([{ state: 'archived' }]),
        );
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

describe('links and images', () => {
    it('saves a pressed link', async () => {
        const { api, page } = await renderReader(createItem());
        await page.sendEvent({ type: 'linkPressed', url: LINK_URL, text: 'Tides' });

        await pressButton('Save to Inkfold');

        await screen.findByText('Saved');
        expect(getRequestBodies(api, 'post', '/items')).toMatchObject([{ url: LINK_URL }]);
    });

    it('opens a pressed link in the browser', async () => {
        const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
        const { page } = await renderReader(createItem());
        await page.sendEvent({ type: 'linkPressed', url: LINK_URL, text: 'Tides' });

        await pressButton('Open in browser');

        await waitFor(() => expect(openUrl).toHaveBeenCalledWith(LINK_URL));
    });

    it('answers an image request with a data URI', async () => {
        const { page } = await renderReader(createItem());

        await page.sendEvent({ type: 'imageRequested', source: '/images/figure.jpg' });

        await waitFor(() =>
            expect(page.getLastCommand('setImage')).toMatchObject({
                dataUri: `data:image/jpeg;base64,${btoa('image')}`,
            }),
        );
    });

    it('caches the images that the page has not requested', async () => {
        const { services } = await renderReader(createItem({ state: 'archived' }));

        await waitFor(async () =>
            expect(await services.fileCache.readText('figure.jpg')).toBe('image'),
        );
    });
});
