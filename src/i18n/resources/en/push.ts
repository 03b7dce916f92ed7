export const push = {
    channel: {
        name: 'Deliveries',
        description: 'Issues that are ready, skipped or didn’t reach your e-reader',
    },
    prompt: {
        title: 'Never miss an issue',
        message:
            'Get a notification if one doesn’t reach your e-reader, or there’s nothing to send.',
        accept: 'Notify me',
        decline: 'Not now',
        enabled: 'Notifications are on',
    },
} as const;
