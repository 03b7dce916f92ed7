export const account = {
    account: { title: 'Account' },
    timeZone: { title: 'Time zone' },
    deleteAccount: { title: 'Delete account' },
} as const;
