import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeferredResponse } from '@test/deferredResponse';
import { createErrorResponse, type FakeApi } from '@test/fakeApi';
import { createAccount } from '@test/fixtures/account';
import { createKindle, createTablet } from '@test/fixtures/device';
import { createIssueApi, type IssueApiState } from '@test/fixtures/issueApi';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function renderDevices({ devices = [], ...state }: IssueApiState = {}): Promise<FakeApi> {
    const api = createIssueApi(state);
    api.setHandler('get', '/devices', () => ({ devices }));
    api.setHandler('post', '/devices', ({ body }) => {
        const device =
            body.kind === 'mailin' ? createKindle({ address: body.address }) : createTablet();
        devices = [device];
        return device;
    });
    api.setHandler('delete', '/devices/{id}', ({ params }) => {
        devices = devices.filter(({ id }) => id !== params.id);
        return undefined;
    });
    api.setHandler('post', '/devices/{id}/test', () => undefined);
    await renderApp({ api, route: { name: 'Devices' } });
    return api;
}

async function submitAddress(address: string): Promise<void> {
    await pressButton('Kindle');
    fireEvent.changeText(await screen.findByLabelText('E-reader’s address'), address);
    await pressButton('Continue');
}

async function submitPairingCode(code: string): Promise<void> {
    fireEvent.changeText(await screen.findByLabelText('One-time code'), code);
    await pressButton('Link reMarkable');
}

describe('mail-in device', () => {
    it('shows the sender address after the device address is saved', async () => {
        await renderDevices();

        await submitAddress('ana@kindle.com');

        expect(await screen.findByText(createAccount().senderAddress)).toBeOnTheScreen();
    });

    it('keeps a refused address in its field with the error', async () => {
        const api = await renderDevices();
        api.setHandler('post', '/devices', () =>
            createErrorResponse(400, 'invalid_device_address'),
        );

        await submitAddress('ana');

        expect(
            await screen.findByText(/doesn’t look like an e-reader’s address/),
        ).toBeOnTheScreen();
        expect(screen.getByDisplayValue('ana')).toBeOnTheScreen();
    });

    it('rejects a blank address', async () => {
        await renderDevices();

        await submitAddress(' ');

        expect(screen.getByRole('alert')).toHaveTextContent('Enter your e-reader’s address.');
    });

    it('returns to the address step on Back', async () => {
        await renderDevices();
        await submitAddress('ana@kindle.com');
        await screen.findByText('Step 2 of 3');

        await pressButton('Back');

        expect(await screen.findByDisplayValue('ana@kindle.com')).toBeOnTheScreen();
    });

    it.each([{ labels: ['Skip the test'] }, { labels: ['Send a test page', 'Done'] }])(
        'returns to Devices after $labels',
        async ({ labels }) => {
            await renderDevices();
            await submitAddress('ana@kindle.com');

            for (const label of labels) await pressButton(label);

            expect(getCurrentRouteName()).toBe('Devices');
        },
    );

    it('advances to the last step once the test page is sent', async () => {
        await renderDevices();
        await submitAddress('ana@kindle.com');

        await pressButton('Send a test page');

        expect(await screen.findByText(/on its way to ana@kindle.com/)).toBeOnTheScreen();
    });

    it('stays on the approval step when the test page fails', async () => {
        const api = await renderDevices();
        api.setHandler('post', '/devices/{id}/test', () =>
            createErrorResponse(500, 'mail_unavailable'),
        );
        await submitAddress('ana@kindle.com');

        await pressButton('Send a test page');

        await screen.findByText(/couldn’t send the e-mail/);
        expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
    });
});

describe('tablet', () => {
    it('replaces a revoked link with a new pairing code', async () => {
        const api = await renderDevices({ devices: [createTablet({ status: 'error' })] });

        await pressButton('Link again');
        await submitPairingCode('abcdefgh');

        expect(await screen.findByText('Linked')).toBeOnTheScreen();
        expect(api.getRequests('post', '/devices')[0]?.body).toEqual({
            kind: 'tablet',
            code: 'abcdefgh',
        });
    });

    it('rejects a blank pairing code', async () => {
        await renderDevices();

        await pressButton('reMarkable');
        await submitPairingCode(' ');

        expect(screen.getByRole('alert')).toHaveTextContent('Enter the 8-letter code.');
    });

    it('shows an error that arrives after Back as a toast', async () => {
        const { response, sendResponse } = createDeferredResponse();
        const api = await renderDevices();
        api.setHandler('post', '/devices', () => response);
        await pressButton('reMarkable');
        await submitPairingCode('abcdefgh');
        await pressButton('Back');
        await waitFor(() =>
            expect(
                screen.queryByText('Get your code', { includeHiddenElements: true }),
            ).not.toBeOnTheScreen(),
        );

        sendResponse(createErrorResponse(502, 'tablet_unavailable'));

        expect(await screen.findByText(/reMarkable isn’t answering/)).toBeOnTheScreen();
    });

    it('shows the error of a refused pairing code', async () => {
        const api = await renderDevices();
        api.setHandler('post', '/devices', () => createErrorResponse(400, 'invalid_pairing_code'));

        await pressButton('reMarkable');
        await submitPairingCode('rejected');

        expect(await screen.findByText(/That code didn’t work/)).toBeOnTheScreen();
    });
});

describe('without a subscription', () => {
    it('opens Paywall instead of a link screen', async () => {
        await renderDevices({ isEntitled: false });

        await pressButton('Kindle');

        await waitFor(() => expect(getCurrentRouteName()).toBe('Paywall'));
    });

    it('unlinks a device after a confirmation', async () => {
        await renderDevices({ devices: [createKindle()], isEntitled: false });

        await pressButton('Kindle');
        await pressButton('Unlink');
        await screen.findByText('Unlink your Kindle?');
        await pressButton('Unlink');

        expect(await screen.findByText('Where do you read?')).toBeOnTheScreen();
    });
});
