import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Billing, PurchaseResult } from '@/services/billing/billing';
import { createErrorResponse, type FakeApi } from '@test/fakeApi';
import { EXPIRED_SUBSCRIPTION, FREE_SUBSCRIPTION } from '@test/fixtures/account';
import { createBillingApi } from '@test/fixtures/billingApi';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

import {
    approvePendingPurchase,
    createFakeBilling,
    setNextPurchaseOutcome,
} from '../../../../dev/billing.fake';

const TRIAL_LABEL = 'Start 14-day free trial';

async function renderPaywall(api: FakeApi, overrides: Partial<Billing> = {}): Promise<void> {
    const billing = { ...createFakeBilling(), ...overrides };
    await renderApp({ api, services: { billing }, route: { name: 'Paywall' } });
}

function createPurchasedResult(
    finish: () => Promise<void> = async () => undefined,
): PurchaseResult {
    return {
        status: 'purchased',
        transactions: [{ store: 'apple', purchaseToken: 'token-1', finish }],
    };
}

function waitUntilClosed(): Promise<void> {
    return waitFor(() => expect(getCurrentRouteName()).toBe('Inbox'));
}

describe('offer', () => {
    it('preselects the annual plan and shows its saving', async () => {
        await renderPaywall(createBillingApi(FREE_SUBSCRIPTION));

        expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
            /\$39.99 a year.*Save 33%/,
        );
    });

    it('offers no trial to an account that has had one', async () => {
        await renderPaywall(createBillingApi(EXPIRED_SUBSCRIPTION));

        expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeEnabled();
    });

    it('offers no second purchase while the subscription is suspended', async () => {
        await renderPaywall(createBillingApi({ ...EXPIRED_SUBSCRIPTION, isSuspended: true }));

        expect(await screen.findByRole('button', { name: 'Manage subscription' })).toBeEnabled();
        expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();
    });

    it('loads the prices again on Retry', async () => {
        const getProducts = jest
            .fn(createFakeBilling().getProducts)
            .mockRejectedValueOnce(new Error('The store is disconnected'));
        await renderPaywall(createBillingApi(FREE_SUBSCRIPTION), { getProducts });

        await pressButton('Retry');

        expect(await screen.findByRole('button', { name: TRIAL_LABEL })).toBeEnabled();
    });

    it.each([
        ['Terms', 'http://localhost/terms'],
        ['Privacy', 'http://localhost/privacy'],
    ])('opens the configured URL of %s', async (label, expectedUrl) => {
        await renderPaywall(createBillingApi(FREE_SUBSCRIPTION));

        await pressButton(label);

        expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
    });
});

describe('purchase', () => {
    it('submits the purchase of the selected plan', async () => {
        const api = createBillingApi(FREE_SUBSCRIPTION);
        await renderPaywall(api);

        await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
        await pressButton(TRIAL_LABEL);
        await waitUntilClosed();

        expect(api.getRequests('post', '/purchases')).toMatchObject([
            { body: { purchaseToken: expect.stringContaining(':trial:monthly:') } },
        ]);
    });

    it.each([
        ['pending', /waiting for approval/],
        ['cancelled', /haven’t been charged/],
        ['refused', /declined the purchase/],
        ['expired', /subscription has expired/],
    ] as const)('explains outcome=%s', async (outcome, expectedMessage) => {
        setNextPurchaseOutcome(outcome);
        await renderPaywall(createBillingApi(FREE_SUBSCRIPTION, EXPIRED_SUBSCRIPTION));

        await pressButton(TRIAL_LABEL);

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });

    it('closes when a pending purchase is approved', async () => {
        setNextPurchaseOutcome('pending');
        await renderPaywall(createBillingApi(FREE_SUBSCRIPTION));
        await pressButton(TRIAL_LABEL);
        await screen.findByText(/waiting for approval/);

        await act(approvePendingPurchase);

        await waitUntilClosed();
    });

    it('closes after restoring a purchase', async () => {
        await renderPaywall(createBillingApi(FREE_SUBSCRIPTION), {
            restore: async () => createPurchasedResult(),
        });
        await screen.findByRole('button', { name: TRIAL_LABEL });

        await pressButton('Restore purchases');

        await waitUntilClosed();
    });
});

describe('verification', () => {
    it('finishes a verified transaction', async () => {
        const finish = jest.fn(async () => undefined);
        await renderPaywall(createBillingApi(FREE_SUBSCRIPTION), {
            purchase: async () => createPurchasedResult(finish),
        });

        await pressButton(TRIAL_LABEL);
        await waitUntilClosed();

        expect(finish).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['store_unavailable', 503, /couldn’t confirm it yet/],
        ['purchase_owned_by_other_account', 409, /another Inkfold account/],
    ] as const)(
        'leaves the transaction unfinished after code=%s',
        async (code, status, expectedMessage) => {
            const finish = jest.fn(async () => undefined);
            const api = createBillingApi(FREE_SUBSCRIPTION);
            api.setHandler('post', '/purchases', () => createErrorResponse(status, code));
            await renderPaywall(api, { purchase: async () => createPurchasedResult(finish) });

            await pressButton(TRIAL_LABEL);
            await screen.findByText(expectedMessage);

            expect(finish).not.toHaveBeenCalled();
        },
    );

    it('completes an interrupted purchase at the next launch', async () => {
        const failingApi = createBillingApi(FREE_SUBSCRIPTION);
        failingApi.setHandler('post', '/purchases', () =>
            createErrorResponse(500, 'internal_error'),
        );
        await renderPaywall(failingApi);
        await pressButton(TRIAL_LABEL);
        await screen.findByText(/couldn’t confirm it yet/);
        screen.unmount();

        await renderApp({ api: createBillingApi(FREE_SUBSCRIPTION), route: { name: 'Account' } });

        expect(await screen.findByRole('heading', { name: 'Monthly plan' })).toBeOnTheScreen();
    });
});
