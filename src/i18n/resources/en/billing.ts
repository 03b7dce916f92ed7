export const billing = {
    paywall: { title: 'Your own magazine, every week' },
} as const;
