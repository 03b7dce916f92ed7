import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { RESEND_DELAY_MS } from '@/features/auth/components/ResendButton';
import { getSession } from '@/features/auth/stores/sessionStore';
import { createErrorResponse, createFakeApi, type FakeApi } from '@test/fakeApi';
import { TEST_SESSION } from '@test/fixtures/account';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const EMAIL = 'ana@example.com';
const VALID_CODE = '402913';

async function renderCodeEntry(): Promise<FakeApi> {
    const api = createFakeApi();
    api.setHandler('post', '/auth/email/code', () => undefined);
    api.setHandler('post', '/auth/email/verify', ({ body }) =>
        body?.code === VALID_CODE ? TEST_SESSION : createErrorResponse(400, 'invalid_code'),
    );
    await renderApp({ api, session: null, route: { name: 'CodeEntry', params: { email: EMAIL } } });
    return api;
}

/** `userEvent.type` would blur the field after a successful sign-in has unmounted it. */
function typeCode(code: string): void {
    for (let length = 1; length <= code.length; length++) {
        fireEvent.changeText(screen.getByLabelText('Six-digit code'), code.slice(0, length));
    }
}

it('submits once, after the sixth digit', async () => {
    const api = await renderCodeEntry();

    typeCode(VALID_CODE);

    await waitFor(() => expect(getSession()).toEqual(TEST_SESSION));
    expect(api.getRequests('post', '/auth/email/verify')).toMatchObject([
        { body: { email: EMAIL, code: VALID_CODE, timezone: 'Europe/Lisbon' } },
    ]);
});

it('signs in with a code from the clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(`${VALID_CODE} is your Inkfold code`);
    await renderCodeEntry();

    await pressButton('Paste code');

    await waitFor(() => expect(getSession()).toEqual(TEST_SESSION));
});

it('clears an incorrect code and shows the error', async () => {
    await renderCodeEntry();

    typeCode('111111');

    expect(await screen.findByRole('alert')).toHaveTextContent(/code isn’t right/);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('retries the same code after a connection error', async () => {
    const api = await renderCodeEntry();
    api.setReachable(false);
    typeCode(VALID_CODE);
    await screen.findByRole('alert');
    api.setReachable(true);

    await pressButton('Retry');

    await waitFor(() => expect(getSession()).toEqual(TEST_SESSION));
});

it('offers no new code at first', async () => {
    jest.useFakeTimers();

    await renderCodeEntry();

    expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
});

it('offers a new code after RESEND_DELAY_MS', async () => {
    jest.useFakeTimers();
    await renderCodeEntry();

    await act(() => jest.advanceTimersByTimeAsync(RESEND_DELAY_MS));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

it('requests a new code without the delay after code=expired_code', async () => {
    const api = await renderCodeEntry();
    api.setHandler('post', '/auth/email/verify', () => createErrorResponse(400, 'expired_code'));
    typeCode(VALID_CODE);

    await pressButton('Send a new code');

    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
    expect(api.getRequests('post', '/auth/email/code')).toMatchObject([{ body: { email: EMAIL } }]);
});
