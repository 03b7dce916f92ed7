import { screen } from '@testing-library/react-native';

import { createSubscription } from '@test/fixtures/account';
import { createIssueApi } from '@test/fixtures/issueApi';
import { createItem } from '@test/fixtures/item';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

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
