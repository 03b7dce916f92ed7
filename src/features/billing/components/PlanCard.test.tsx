import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Subscription } from '@/api/generated/schema';
import { PlanCard } from '@/features/billing/components/PlanCard';
import {
    createSubscription,
    EXPIRED_SUBSCRIPTION,
    FREE_SUBSCRIPTION,
} from '@test/fixtures/account';
import { createBillingApi } from '@test/fixtures/billingApi';
import { renderApp } from '@test/renderApp';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

const ANNUAL_SUBSCRIPTION = createSubscription({ plan: 'annual', billingPeriod: 'annual' });

interface StatusCase {
    status: string;
    overrides: Partial<Subscription>;
    expectedDetail: RegExp;
    expectedAction?: string;
}

const STATUS_CASES: StatusCase[] = [
    {
        status: 'free',
        overrides: FREE_SUBSCRIPTION,
        expectedDetail: /Save and read/,
        expectedAction: 'Subscribe',
    },
    {
        status: 'trial',
        overrides: { plan: 'trial', status: 'trial', billingPeriod: 'annual' },
        expectedDetail: /Ends on February 2.*then your annual plan starts/,
    },
    {
        status: 'monthly',
        overrides: {},
        expectedDetail: /Renews on February 2/,
        expectedAction: 'Switch to annual',
    },
    { status: 'annual', overrides: ANNUAL_SUBSCRIPTION, expectedDetail: /Renews on February 2/ },
    {
        status: 'complimentary',
        overrides: { plan: 'complimentary', store: null, billingPeriod: null, willRenew: false },
        expectedDetail: /On us until February 2/,
    },
    {
        status: 'ending',
        overrides: { willRenew: false },
        expectedDetail: /Ends on February 2/,
        expectedAction: 'Resume subscription',
    },
    {
        status: 'grace',
        overrides: { status: 'grace' },
        expectedDetail: /last payment failed/,
        expectedAction: 'Update payment method',
    },
    {
        status: 'suspended',
        overrides: { ...EXPIRED_SUBSCRIPTION, isSuspended: true },
        expectedDetail: /waiting for a payment/,
        expectedAction: 'Resume subscription',
    },
    {
        status: 'upcoming',
        overrides: { ...EXPIRED_SUBSCRIPTION, accessStartsAt: '2027-02-02T12:00:00.000Z' },
        expectedDetail: /first payment is on February 2/,
    },
    {
        status: 'expired',
        overrides: EXPIRED_SUBSCRIPTION,
        expectedDetail: /Ended on February 2/,
        expectedAction: 'Subscribe',
    },
];

it.each(STATUS_CASES)(
    'shows the detail and the action of status=$status',
    async ({ overrides, expectedDetail, expectedAction }) => {
        await renderScreen(<PlanCard subscription={createSubscription(overrides)} />);

        expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
        expect(screen.queryByRole('button')?.props.accessibilityLabel).toBe(expectedAction);
    },
);

it('opens the store that bills the subscription', async () => {
    await renderScreen(
        <PlanCard subscription={createSubscription({ status: 'grace', store: 'google' })} />,
    );

    await pressButton('Update payment method');

    expect(Linking.openURL).toHaveBeenCalledWith(
        'https://play.google.com/store/account/subscriptions',
    );
});

describe('switch to annual', () => {
    async function switchToAnnual(verifiedSubscription: Subscription): Promise<void> {
        const api = createBillingApi(createSubscription(), verifiedSubscription);
        await renderApp({ api, route: { name: 'Account' } });
        await pressButton('Switch to annual');
        await pressButton('Switch for $39.99 a year');
    }

    it('acceptance check 11: shows the annual plan after the store confirms the switch', async () => {
        await switchToAnnual(ANNUAL_SUBSCRIPTION);

        expect(await screen.findByRole('heading', { name: 'Annual plan' })).toBeOnTheScreen();
    });

    it('reports the switch as pending while the verified plan is still monthly', async () => {
        await switchToAnnual(createSubscription());

        expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
    });
});
