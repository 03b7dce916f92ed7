import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { FollowFeedForm } from '@/features/sources/components/FollowFeedForm';
import { SourcesScreen } from '@/features/sources/screens/SourcesScreen';
import { setFeedDraft } from '@/features/sources/stores/feedDraftStore';
import { createDeferredResponse } from '@test/deferredResponse';
import { createErrorResponse } from '@test/fakeApi';
import { createSource, createSourceApi } from '@test/fixtures/source';
import { renderScreen } from '@test/renderScreen';
import { createTestNetwork } from '@test/testServices';
import { pressButton } from '@test/userActions';

async function submitAddress(address: string): Promise<void> {
    await userEvent.paste(screen.getByLabelText('Site or feed address'), address);
    await pressButton('Follow feed');
}

beforeEach(() => setFeedDraft(''));

it('follows the typed address', async () => {
    const api = createSourceApi();
    await renderScreen(<FollowFeedForm onFollowed={jest.fn()} />, { api });

    await submitAddress('example.org');

    await screen.findByText('Following Field Notes');
    expect(api.getRequests('post', '/sources')[0]?.body).toEqual({ url: 'example.org' });
});

it('calls onFollowed once the server has confirmed', async () => {
    const onFollowed = jest.fn();
    await renderScreen(<FollowFeedForm onFollowed={onFollowed} />, { api: createSourceApi() });

    await submitAddress('example.org');

    await waitFor(() => expect(onFollowed).toHaveBeenCalledTimes(1));
});

it('rejects a blank address without a request', async () => {
    const api = createSourceApi();
    await renderScreen(<FollowFeedForm onFollowed={jest.fn()} />, { api });

    await submitAddress('  ');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the address of a site or a feed.');
    expect(api.getRequests('post', '/sources')).toEqual([]);
});

it.each([
    ['feed_not_found', 'We couldn’t find a feed at that address.'],
    ['already_followed', 'You already follow this feed.'],
    ['feed_too_large', 'That feed is too large. The limit is 20 MB.'],
] as const)('shows code=%s beside the unchanged address', async (code, expectedMessage) => {
    const api = createSourceApi();
    api.setHandler('post', '/sources', () => createErrorResponse(422, code));
    await renderScreen(<FollowFeedForm onFollowed={jest.fn()} />, { api });

    await submitAddress('example.org');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByDisplayValue('example.org')).toBeOnTheScreen();
});

it('disables the button while offline', async () => {
    const network = createTestNetwork({ isConnected: false });

    await renderScreen(<FollowFeedForm onFollowed={jest.fn()} />, { services: { network } });

    expect(screen.getByRole('button', { name: 'Needs connection' })).toBeDisabled();
});

describe('dismissed before the response', () => {
    async function submitAndDismiss(response: Promise<Response>): Promise<void> {
        const api = createSourceApi();
        api.setHandler('post', '/sources', () => response);
        await renderScreen(<SourcesScreen />, { api });
        await screen.findByText('Follow your first site');
        await pressButton('Follow a feed');
        await submitAddress('example.org');
        await pressButton('Close');
        await waitFor(() => expect(screen.queryByText('Follow feed')).not.toBeOnTheScreen());
    }

    it('shows the error as a toast', async () => {
        const { response, sendResponse } = createDeferredResponse();
        await submitAndDismiss(response);

        sendResponse(createErrorResponse(422, 'feed_not_found'));

        expect(await screen.findByText(/couldn’t find a feed/)).toBeOnTheScreen();
    });

    it('clears the draft after a success', async () => {
        const { response, sendResponse } = createDeferredResponse();
        await submitAndDismiss(response);

        sendResponse(Response.json(createSource()));
        await screen.findByText('Following Field Notes');
        await pressButton('Follow a feed');

        expect(await screen.findByLabelText('Site or feed address')).toHaveDisplayValue('');
    });
});
