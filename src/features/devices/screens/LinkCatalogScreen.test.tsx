import { screen } from '@testing-library/react-native';

import type { Catalog } from '@/api/generated/schema';
import { createIssueApi } from '@test/fixtures/issueApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const LOGIN = { url: 'http://localhost/opds', username: 'k7m2x9qd', password: 'p4w8h3n6t2c9' };
const DISPLAYED_PASSWORD = 'p4w8-h3n6-t2c9';
const CREDENTIAL = {
    username: LOGIN.username,
    lastUsedAt: null,
    createdAt: '2027-01-09T07:00:00Z',
};

async function renderCatalog(credential: Catalog['credential']): Promise<void> {
    const api = createIssueApi();
    api.setHandler('get', '/catalog', () => ({ url: LOGIN.url, credential }));
    api.setHandler('post', '/catalog/credential', () => {
        credential = CREDENTIAL;
        return LOGIN;
    });
    api.setHandler('delete', '/catalog/credential', () => {
        credential = null;
        return undefined;
    });
    await renderApp({ api, route: { name: 'Devices' } });
    await pressButton('KOReader');
}

it('shows the password after creating it', async () => {
    await renderCatalog(null);

    await pressButton('Create a password');

    expect(await screen.findByText(DISPLAYED_PASSWORD)).toBeOnTheScreen();
});

it('omits the password when the screen is opened again', async () => {
    await renderCatalog(null);
    await pressButton('Create a password');
    await screen.findByText(DISPLAYED_PASSWORD);

    await pressButton('Back');
    await pressButton('KOReader');

    expect(await screen.findByText(LOGIN.username)).toBeOnTheScreen();
    expect(screen.queryByText(DISPLAYED_PASSWORD)).not.toBeOnTheScreen();
});

it('replaces the password after a confirmation', async () => {
    await renderCatalog(CREDENTIAL);

    await pressButton('Replace password');
    await pressButton('Replace');

    expect(await screen.findByText(DISPLAYED_PASSWORD)).toBeOnTheScreen();
});

it('revokes the password after a confirmation', async () => {
    await renderCatalog(CREDENTIAL);

    await pressButton('Revoke access');
    await pressButton('Revoke');

    expect(await screen.findByRole('button', { name: 'Create a password' })).toBeOnTheScreen();
});
