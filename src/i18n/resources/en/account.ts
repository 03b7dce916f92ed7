export const account = {
    account: {
        title: 'Account',
        sections: { delivery: 'Delivery', library: 'Your library', general: 'General' },
        devices: 'Devices',
        noDevices: 'Link your e-reader',
        failedDevice: '{{name}} needs attention',
        connections: 'Connections',
        assistantCount_zero: 'Connect an AI assistant',
        assistantCount_one: '{{count}} assistant',
        assistantCount_other: '{{count}} assistants',
        highlights: 'Highlights',
        importExport: 'Import and export',
    },
    address: {
        title: 'Newsletter address',
        copyLabel: 'newsletter address',
        message: 'Subscribe with it or forward mail to it, and it arrives in your inbox.',
        replaceHint: 'If you’re getting spam',
        replace: 'Replace address',
        confirmTitle: 'Replace your address?',
        confirmMessage:
            'Mail to the current address stops arriving at once, so you’ll need to give your newsletters the new one. Everything you’ve received stays.',
        confirm: 'Get a new address',
        replaced: 'Your new address is ready',
    },
    appearance: {
        title: 'Appearance',
        descriptions: {
            system: 'Follows your phone',
            paper: 'Warm and light',
            dark: 'Easy on the eyes at night',
        },
    },
    timeZone: {
        title: 'Time zone',
        search: 'Search for a city or country',
        hint: 'Your schedule follows this time zone.',
        phoneZone: 'This phone',
        noMatchTitle: 'No time zone found',
        noMatchMessage: 'Try the name of your country or of a large city near you.',
        changed: 'Time zone set to {{city}}',
    },
    signOut: {
        label: 'Sign out',
        title: 'Sign out?',
        confirm: 'Sign out of this phone',
        confirmPending: 'Sign out anyway',
        message:
            'Your library stays in your account. Articles downloaded to this phone are removed.',
        pendingMessage_one:
            'One link hasn’t been saved to your account yet. It will wait on this phone until you sign in here again.',
        pendingMessage_other:
            '{{count}} links haven’t been saved to your account yet. They will wait on this phone until you sign in here again.',
    },
    deleteAccount: {
        title: 'Delete account',
        message: 'This permanently deletes {{email}} and everything in it.',
        consequencesLabel: 'What’s deleted',
        consequences: {
            library: {
                title: 'Your library',
                subtitle: 'Articles, files, highlights and past issues',
            },
            sources: {
                title: 'Your sources',
                subtitle: 'Feeds, folders and your newsletter address',
            },
            links: {
                title: 'Devices and assistants',
                subtitle: 'Unlinked, and your schedule stops',
            },
        },
        billingTitle: 'Billing is cancelled separately',
        billingMessage:
            'Deleting your account doesn’t stop a subscription. Cancel it in {{store}} first, or you’ll keep being charged.',
        noBillingMessage:
            'Subscriptions are cancelled separately, in the App Store or Google Play. This account has none that renews.',
        cancelSubscription: 'Cancel subscription',
        export: 'Keep a copy first',
        submit: 'Delete my account',
        confirmTitle: 'Delete everything?',
        confirmMessage: 'Your account and library will be gone for good. This can’t be undone.',
        confirm: 'Delete forever',
        deleted: 'Your account has been deleted',
    },
} as const;
