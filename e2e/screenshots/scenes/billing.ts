import type { Account, Subscription } from '@/api/generated/schema';

import { createAccount } from '../../support/TestAccount';
import { defineScenes } from '../defineScenes';
import { createSubscriber } from '../sceneAccounts';
import {
    editResponses,
    enableAirplaneMode,
    openTab,
    selectOption,
    tapButtons,
    type Step,
} from '../steps';

const openAccount = openTab('Account');
const openPaywall = [openAccount, tapButtons('Subscribe')];

function purchaseWithOutcome(outcome: string): Step[] {
    const closeSheet: Step = (app) => app.getButton('Close').tap({ position: { x: 10, y: 10 } });
    return [
        tapButtons('Dev menu'),
        selectOption(outcome),
        closeSheet,
        ...openPaywall,
        tapButtons(/^Start .* free trial/),
    ];
}

function editSubscription(changes: Partial<Subscription>): Step {
    return editResponses<Account>('/account', (account) => ({
        ...account,
        subscription: { ...account.subscription, ...changes },
    }));
}

defineScenes('billing', [
    { name: 'paywall', account: createAccount, steps: openPaywall, text: /^Start .* free trial/ },
    {
        name: 'paywall-expired',
        account: () => createSubscriber('expired'),
        steps: openPaywall,
        text: 'Annual',
    },
    {
        name: 'paywall-pending',
        account: createAccount,
        steps: purchaseWithOutcome('pending'),
        text: /waiting for approval/,
    },
    {
        name: 'paywall-refused',
        account: createAccount,
        steps: purchaseWithOutcome('refused'),
        text: /^The store declined/,
    },
    {
        name: 'paywall-cancelled',
        account: createAccount,
        steps: purchaseWithOutcome('cancelled'),
        text: /haven’t been charged/,
    },
    {
        name: 'paywall-offline',
        account: createAccount,
        steps: [...openPaywall, enableAirplaneMode],
        text: 'Needs connection',
    },
    {
        name: 'paywall-suspended',
        network: editSubscription({ isEntitled: false, isSuspended: true }),
        steps: [openAccount, tapButtons('Connections', 'Connect an assistant')],
        text: /^Your subscription is on hold/,
    },
    {
        name: 'plan-ending',
        network: editSubscription({ willRenew: false }),
        steps: [openAccount],
        text: 'Not renewing',
    },
    { name: 'plan-free', account: createAccount, steps: [openAccount], text: 'Free plan' },
    {
        name: 'plan-trial',
        account: () => createSubscriber('trial'),
        steps: [openAccount],
        text: 'Free trial',
    },
    {
        name: 'plan-grace',
        account: () => createSubscriber('grace'),
        steps: [openAccount],
        text: 'Payment due',
    },
    {
        name: 'plan-expired',
        account: () => createSubscriber('expired'),
        steps: [openAccount],
        text: 'Expired',
    },
    {
        name: 'switch-to-annual',
        steps: [openAccount, tapButtons('Switch to annual')],
        text: /^Switch for/,
    },
]);
