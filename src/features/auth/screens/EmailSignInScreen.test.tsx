import { screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse, createFakeApi, type FakeApi } from '@test/fakeApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function submitEmail(api: FakeApi, email: string): Promise<void> {
    await renderApp({ api, session: null, route: { name: 'EmailSignIn' } });
    await userEvent.paste(screen.getByLabelText('E-mail address'), email);
    await pressButton('Send code');
}

it('requests a code for the trimmed address', async () => {
    const api = createFakeApi();
    api.setHandler('post', '/auth/email/code', () => undefined);

    await submitEmail(api, ' ana@example.com ');

    expect(await screen.findByText(/we sent to ana@example.com/)).toBeOnTheScreen();
    expect(api.getRequests('post', '/auth/email/code')[0]?.body).toEqual({
        email: 'ana@example.com',
    });
});

it.each([
    ['invalid_request', 400, /doesn’t look like an e-mail address/],
    ['too_many_codes', 429, /too many codes/],
    ['mail_unavailable', 503, /couldn’t send the e-mail/],
] as const)('shows code=%s beside the field', async (code, status, expectedMessage) => {
    const api = createFakeApi();
    api.setHandler('post', '/auth/email/code', () => createErrorResponse(status, code));

    await submitEmail(api, 'ana@example');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});
