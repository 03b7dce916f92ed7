import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession, startSession } from '@/features/auth/stores/sessionStore';
import { TEST_SESSION } from '@test/fixtures/account';
import { createItemApi, getRequestBodies, type ItemApi } from '@test/fixtures/itemApi';
import { findRow } from '@test/itemRows';
import { renderApp } from '@test/renderApp';
import { createTestNetwork } from '@test/testServices';
import { pressButton } from '@test/userActions';

import { simulateShare } from '../../../../dev/shareIntent.fake';

const url = 'https://example.org/a';
const expectedBody = { url, origin: 'share', queue: false };

let api: ItemApi;

beforeEach(() => {
    api = createItemApi();
});

async function shareText(text: string): Promise<void> {
    await act(async () => simulateShare(text));
}

describe('ShareReceiver', () => {
    it('saves the link in shared text', async () => {
        await renderApp({ api });

        await shareText(`Headline ${url}`);

        expect(await screen.findByText('Saved')).toBeOnTheScreen();
        await waitFor(() =>
            expect(getRequestBodies(api, 'post', '/items')).toEqual([expectedBody]),
        );
    });

    it('reports shared text that has no link', async () => {
        await renderApp({ api });

        await shareText('Just a thought');

        expect(await screen.findByText(/There’s no link/)).toBeOnTheScreen();
    });

    it('acceptance check 3: saves a link that is shared offline after reconnecting', async () => {
        const network = createTestNetwork({ isConnected: false });
        await renderApp({ api, services: { network } });
        await shareText(url);
        await screen.findByText('Will save when online');

        act(() => network.setConnected(true));

        expect(await findRow(url, 'Unread')).toBeOnTheScreen();
    });

    it('treats an unreachable server as no network', async () => {
        await renderApp({ api });
        await screen.findByText('Three steps to your first issue');
        api.setReachable(false);

        await shareText(url);

        expect(await screen.findByText('Will save when online')).toBeOnTheScreen();
    });

    it('sends one request for a link that is shared and queued offline', async () => {
        const network = createTestNetwork({ isConnected: false });
        await renderApp({ api, services: { network } });
        await shareText(url);

        await pressButton('Queue');
        act(() => network.setConnected(true));

        await findRow(url, 'Queued');
        expect(getRequestBodies(api, 'post', '/items')).toEqual([{ ...expectedBody, queue: true }]);
    });

    it('saves a share that arrives at cold start exactly once', async () => {
        simulateShare(url);

        await renderApp({ api });

        await findRow(url, 'Unread');
        expect(getRequestBodies(api, 'post', '/items')).toEqual([expectedBody]);
    });

    it('saves a signed-out share exactly once, after a restart and sign-in', async () => {
        simulateShare(url);
        await renderApp({ api, session: null });
        await screen.findByText('Sign in to save this link');
        screen.unmount();
        await renderApp({ api, session: null });

        act(() => startSession(TEST_SESSION));
        await findRow(url, 'Unread');
        act(() => endSession());
        act(() => startSession(TEST_SESSION));

        await findRow(url, 'Unread');
        expect(getRequestBodies(api, 'post', '/items')).toEqual([expectedBody]);
    });
});
