export const share = {
    saved: 'Saved',
    willSaveWhenOnline: 'Will save when online',
    discarded: 'Link not saved',
    willRetry: 'Not saved yet. Inkfold will keep trying.',
    queue: 'Queue',
    queued: 'Queued for your next issue',
    noLink: 'There’s no link to save in what you shared.',
    signedOut: {
        title: 'Sign in to save this link',
        message: 'It’s kept on this phone and will be in your inbox as soon as you sign in.',
        continue: 'Continue',
    },
} as const;
