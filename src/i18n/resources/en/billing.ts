export const billing = {
    paywall: {
        title: 'Your own magazine,\nevery week',
        benefits: {
            typesetting: 'Typeset for Kindle and reMarkable',
            schedule: 'Sent on your schedule',
            assistants: 'Let your AI assistant fill the inbox',
        },
        plans: 'Plans',
        plansUnavailable: 'We couldn’t load the prices from the store.',
        startTrial: {
            day: 'Start {{count}}-day free trial',
            week: 'Start {{count}}-week free trial',
            month: 'Start {{count}}-month free trial',
            year: 'Start {{count}}-year free trial',
        },
        subscribe: 'Subscribe',
        trialTerms: 'Then {{price}}. Renews until you cancel.',
        terms: '{{price}}. Renews until you cancel.',
        trialStarted: 'Your free trial has started',
        subscribed: 'Your subscription is active',
    },
    periods: { monthly: 'Monthly', annual: 'Annual' },
    price: { monthly: '{{displayPrice}} a month', annual: '{{displayPrice}} a year' },
    savings: 'Save {{percent}}%',
    stores: { apple: 'the App Store', google: 'Google Play' },
    subscription: 'Subscription',
    restore: 'Restore purchases',
    restored: 'Your subscription is restored',
    manage: { title: 'Manage subscription', description: 'Opens {{store}}' },
    legal: { terms: 'Terms', privacy: 'Privacy' },
    outcomes: {
        pending:
            'Your purchase is waiting for approval. It takes effect as soon as the store confirms it.',
        cancelled: 'Cancelled. You haven’t been charged.',
        refused: 'The store declined the purchase. Check your payment method and try again.',
        storeUnavailable: 'The store isn’t answering. Please try again in a moment.',
        alreadyOwned:
            'Your store account already has this subscription. Restore purchases to use it here.',
        notOwned: 'The store account on this phone has no Inkfold subscription.',
        expired: 'The store says that this subscription has expired.',
        unverified:
            'The store has your purchase, but we couldn’t confirm it yet. We’ll finish up when you next open Inkfold.',
        suspended:
            'Your subscription is on hold. Resume it or update your payment method in the store.',
        upcoming:
            'You’ve already had a free trial, so your subscription starts with its first payment.',
    },
    planCard: {
        titles: {
            none: 'Free plan',
            trial: 'Free trial',
            monthly: 'Monthly plan',
            annual: 'Annual plan',
            complimentary: 'Complimentary plan',
        },
        statuses: {
            free: { label: 'Current', detail: 'Save and read as much as you like' },
            trial: {
                label: 'Active',
                detail: 'Ends on {{date}}, then your {{period}} plan starts',
            },
            renewing: { label: 'Active', detail: 'Renews on {{date}}' },
            complimentary: { label: 'Active', detail: 'On us until {{date}}' },
            ending: { label: 'Not renewing', detail: 'Ends on {{date}}' },
            grace: {
                label: 'Payment due',
                detail: 'Your last payment failed. Issues keep coming until {{date}}.',
            },
            suspended: { label: 'On hold', detail: 'Paused, or waiting for a payment' },
            upcoming: {
                label: 'Starts soon',
                detail: 'Your first payment is on {{date}}',
            },
            expired: { label: 'Expired', detail: 'Ended on {{date}}' },
        },
        freeHint:
            'Subscribe to build issues, send them to your e\u2011reader and connect an assistant.',
        actions: {
            subscribe: 'Subscribe',
            switchToAnnual: 'Switch to annual',
            updatePayment: 'Update payment method',
            resume: 'Resume subscription',
        },
    },
    switchToAnnual: {
        title: 'Switch to annual?',
        message:
            'Your year starts today, and the store credits what’s left of this month. Renews until you cancel.',
        trialMessage:
            'Your year starts today and replaces the free trial, so the store charges you now. Renews until you cancel.',
        confirm: 'Switch for {{price}}',
        switched: 'You’re on the annual plan',
    },
} as const;
