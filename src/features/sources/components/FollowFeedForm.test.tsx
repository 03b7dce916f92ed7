import { screen, userEvent } from '@testing-library/react-native';

import { FollowFeedForm } from '@/features/sources/components/FollowFeedForm';
import { setFeedDraft } from '@/features/sources/stores/feedDraftStore';
import { createErrorResponse } from '@test/fakeApi';
import { createSourceApi } from '@test/fixtures/source';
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
    const onFollowed = jest.fn();
    await renderScreen(<FollowFeedForm onFollowed={onFollowed} />, { api });

    await submitAddress('example.org');

    expect(await screen.findByText('Following Field Notes')).toBeOnTheScreen();
    expect(api.getRequests('post', '/sources')[0]?.body).toEqual({ url: 'example.org' });
    expect(onFollowed).toHaveBeenCalledTimes(1);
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

    expect(screen.getByRole('button', { name: 'Follow feed' })).toBeDisabled();
});
