import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createSubscription } from '@test/fixtures/account';
import { createIssueApi } from '@test/fixtures/issueApi';
import { createItem } from '@test/fixtures/item';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

it('acceptance check 10: saves a link after Build & send has opened Paywall', async () => {
    const url = 'https://example.org/essay';
    const api = createIssueApi({
        queuedItems: [createItem({ state: 'queued' })],
        isEntitled: false,
    });
    api.setHandler('post', '/items', () => createItem({ url }));
    await renderApp({ api, route: { name: 'Issue' } });
    await pressButton('Build & send');
    await screen.findByRole('heading', { name: /Your own magazine/ });
    await pressButton('Close');

    await userEvent.press(await screen.findByRole('tab', { name: 'Inbox' }));
    await pressButton('Add');
    await userEvent.paste(await screen.findByLabelText('Web address'), url);
    await pressButton('Save link');

    await waitFor(() =>
        expect(api.getRequests('post', '/items')).toMatchObject([{ body: { url } }]),
    );
});

it('continues Build & send after a purchase', async () => {
    const api = createIssueApi({
        queuedItems: [createItem({ state: 'queued' })],
        isEntitled: false,
    });
    api.setHandler('post', '/purchases', () => createSubscription());
    await renderApp({ api, route: { name: 'Issue' } });
    await pressButton('Build & send');

    await pressButton('Subscribe');

    expect(await screen.findByRole('heading', { name: 'Where should it go?' })).toBeOnTheScreen();
});
