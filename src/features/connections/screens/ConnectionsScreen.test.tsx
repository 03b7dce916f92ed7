import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { AssistantToken } from '@/api/generated/schema';
import { createDeferredResponse } from '@test/deferredResponse';
import { createErrorResponse, type FakeApi } from '@test/fakeApi';
import {
    createAccount,
    createSubscription,
    EXPIRED_SUBSCRIPTION,
    FREE_SUBSCRIPTION,
} from '@test/fixtures/account';
import { createBillingApi } from '@test/fixtures/billingApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const SECRET = 'inkfold_secret';
const MCP_URL = 'http://localhost/mcp';
const TOKEN: AssistantToken = {
    id: 'token-1',
    name: 'Laptop',
    lastUsedAt: null,
    createdAt: '2027-01-02T12:00:00.000Z',
};

async function renderConnections(
    tokens: AssistantToken[],
    subscription = createSubscription(),
): Promise<FakeApi> {
    const api = createBillingApi(subscription);
    api.setHandler('get', '/assistant-tokens', () => ({
        tokens,
        serverUrl: 'http://localhost',
        mcpUrl: MCP_URL,
    }));
    api.setHandler('post', '/assistant-tokens', () => ({ ...TOKEN, token: SECRET }));
    api.setHandler('delete', '/assistant-tokens/{id}', () => undefined);
    await renderApp({ api, route: { name: 'Connections' } });
    return api;
}

async function createToken(name: string): Promise<void> {
    await pressButton('Connect an assistant');
    await userEvent.paste(await screen.findByLabelText('Name'), name);
    await pressButton('Create token');
}

it('shows when a token was last used', async () => {
    await renderConnections([{ ...TOKEN, lastUsedAt: '2020-03-04T12:00:00' }]);

    expect(await screen.findByText('Last used: Mar 4, 2020')).toBeOnTheScreen();
});

it('copies the server URL', async () => {
    await renderConnections([]);

    await pressButton('Copy MCP server URL');

    expect(setStringAsync).toHaveBeenLastCalledWith(MCP_URL);
});

describe('creation', () => {
    it('copies the new token', async () => {
        await renderConnections([]);
        await createToken('Laptop');

        await pressButton('Copy token');

        expect(setStringAsync).toHaveBeenLastCalledWith(SECRET);
    });

    it('includes the new token in a client configuration', async () => {
        await renderConnections([]);
        await createToken('Laptop');
        await screen.findByText(SECRET);

        await pressButton(/Claude Code/);
        await pressButton('Copy configuration');

        expect(setStringAsync).toHaveBeenLastCalledWith(
            `claude mcp add --transport http inkfold ${MCP_URL} --header "Authorization: Bearer ${SECRET}"`,
        );
    });

    it('hides the new token after Done', async () => {
        await renderConnections([]);
        await createToken('Laptop');

        await pressButton('Done');

        expect(screen.queryByText(SECRET)).not.toBeOnTheScreen();
    });

    it('reports a failure that arrives after the sheet has closed', async () => {
        const api = await renderConnections([]);
        const { response, sendResponse } = createDeferredResponse();
        api.setHandler('post', '/assistant-tokens', () => response);
        await createToken('Laptop');
        await pressButton('Close');
        await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());

        await act(async () => sendResponse(createErrorResponse(500, 'internal_error')));

        expect(await screen.findByRole('alert')).toHaveTextContent(/went wrong on our side/);
    });

    it('refuses a blank name', async () => {
        await renderConnections([]);

        await createToken('  ');

        expect(await screen.findByRole('alert')).toHaveTextContent('Give this assistant a name.');
    });
});

describe('revocation', () => {
    it('acceptance check 12: revokes the token on the server and removes its row', async () => {
        const api = await renderConnections([TOKEN]);

        await pressButton('Revoke Laptop');
        await pressButton('Revoke access');

        await waitFor(() => expect(screen.queryByText('Laptop')).not.toBeOnTheScreen());
        expect(api.getRequests('delete', '/assistant-tokens/{id}')).toMatchObject([
            { params: { id: TOKEN.id } },
        ]);
    });

    it('needs no subscription', async () => {
        await renderConnections([TOKEN], EXPIRED_SUBSCRIPTION);

        await pressButton('Revoke Laptop');
        await pressButton('Revoke access');

        expect(await screen.findByText('Access revoked')).toBeOnTheScreen();
    });
});

describe('subscription gate', () => {
    it('resumes the gated action after a purchase', async () => {
        await renderConnections([], FREE_SUBSCRIPTION);
        await pressButton('Connect an assistant');

        await pressButton('Start 14-day free trial');

        expect(await screen.findByRole('button', { name: 'Create token' })).toBeOnTheScreen();
    });

    it('discards the gated action when Paywall is closed', async () => {
        await renderConnections([TOKEN], FREE_SUBSCRIPTION);
        await pressButton('Connect an assistant');
        await pressButton('Close');

        await pressButton('Subscribe');
        await pressButton('Start 14-day free trial');
        await screen.findByRole('heading', { name: 'Connections' });

        expect(screen.queryByRole('button', { name: 'Create token' })).not.toBeOnTheScreen();
    });

    it('replaces the sheet with Paywall when the server answers 402', async () => {
        const api = await renderConnections([]);
        api.setHandler('post', '/assistant-tokens', () => {
            api.setHandler('get', '/account', () =>
                createAccount({ subscription: EXPIRED_SUBSCRIPTION }),
            );
            return createErrorResponse(402, 'subscription_required');
        });

        await createToken('Laptop');

        expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
        await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
    });
});
