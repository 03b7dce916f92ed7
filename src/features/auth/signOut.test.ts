import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/features/auth/signOut';
import { createFakeApi, type FakeApi } from '@test/fakeApi';
import { TEST_SESSION } from '@test/fixtures/account';
import { renderApp } from '@test/renderApp';
import { createTestNetwork, type TestNetwork } from '@test/testServices';

const EXPECTED_AUTHORIZATIONS = [`Bearer ${TEST_SESSION.token}`];

let api: FakeApi;
let network: TestNetwork;

function listRevokedAuthorizations(): (string | null)[] {
    return api
        .getRequests('delete', '/auth/session')
        .map(({ headers }) => headers.get('Authorization'));
}

describe('after an offline sign-out', () => {
    beforeEach(async () => {
        api = createFakeApi();
        api.setHandler('delete', '/auth/session', () => undefined);
        network = createTestNetwork({ isConnected: false });
        const { services } = await renderApp({ api, services: { network } });
        await act(() => signOut(services));
    });

    it('revokes the token on reconnection', async () => {
        act(() => network.setConnected(true));

        await waitFor(() => expect(listRevokedAuthorizations()).toEqual(EXPECTED_AUTHORIZATIONS));
    });

    it('revokes only that token at the next launch of another account', async () => {
        screen.unmount();

        await renderApp({ api, session: { token: 'other-token', userId: 'user-2' } });

        await waitFor(() => expect(listRevokedAuthorizations()).toEqual(EXPECTED_AUTHORIZATIONS));
    });
});
