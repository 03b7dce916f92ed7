import { act, screen, waitFor } from '@testing-library/react-native';

import { getSession } from '@/features/auth/stores/sessionStore';
import { saveLink } from '@/features/items/saveLink';
import { readStoredOperations } from '@/features/offline/operationStorage';
import { createErrorResponse } from '@test/fakeApi';
import { TEST_SESSION } from '@test/fixtures/account';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const route = { name: 'DeleteAccount' } as const;

async function confirmDeletion(): Promise<void> {
    await pressButton('Delete my account');
    await pressButton('Delete forever');
}

it('states that a renewing subscription is cancelled in its store', async () => {
    await renderApp({ route });

    expect(await screen.findByText(/Cancel it in the App Store/)).toBeOnTheScreen();
});

it('exports the library without leaving the screen', async () => {
    const { api, services } = await renderApp({ route });
    api.setHandler('get', '/exports/library', () => new Response('content'));

    await pressButton(/^Whole library/);

    await waitFor(() => expect(services.fileTransfer.shareFile).toHaveBeenCalledTimes(1));
});

it('ends the session after the deletion', async () => {
    const { api } = await renderApp({ route });
    api.setHandler('delete', '/account', () => undefined);

    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(getSession()).toBeNull();
});

it('deletes the pending saves of the account', async () => {
    const { api } = await renderApp({ route });
    api.setHandler('delete', '/account', () => undefined);
    api.setHandler('post', '/items', () => createErrorResponse(500, 'internal_error'));
    await act(() => saveLink('https://example.org/essay'));

    await confirmDeletion();
    await screen.findByText('Your account has been deleted');

    expect((await readStoredOperations(TEST_SESSION.userId)).operations).toEqual([]);
});

it('keeps the session when the deletion fails', async () => {
    const { api } = await renderApp({ route });
    api.setHandler('delete', '/account', () => createErrorResponse(500, 'internal_error'));

    await confirmDeletion();

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(getSession()).toEqual(TEST_SESSION);
});
