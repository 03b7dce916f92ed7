export const auth = {
    welcome: {
        title: 'Everything you save,\nin one fine issue',
        message: 'Articles, newsletters and feeds, typeset and sent to your e\u2011reader.',
        continueWith: {
            google: 'Continue with Google',
            email: 'Continue with e-mail',
        },
        footnote: 'Saving and reading are always free.',
    },
    emailSignIn: {
        title: 'Sign in',
        heading: 'What’s your e-mail?',
        message:
            'We’ll send you a six-digit code. If you’re new here, it also creates your account.',
        linkHeading: 'Confirm your e-mail',
        linkMessage:
            'Just this once, we’ll send a six-digit code to check that the address is yours.',
        label: 'E-mail address',
        placeholder: 'you@example.com',
        invalidEmail: 'That doesn’t look like an e-mail address.',
        submit: 'Send code',
    },
    codeEntry: {
        title: 'Sign in',
        heading: 'Check your e-mail',
        message: 'Enter the code we sent to\n{{email}}',
        label: 'Six-digit code',
        paste: 'Paste code',
        nothingToPaste: 'Copy the code from the e-mail first.',
        verifying: 'Signing you in…',
        hint: 'The code works for 10\u00A0minutes.\nNothing there? Look in your spam folder.',
        resend: 'Send a new code',
        resendIn: 'Send a new code in {{seconds}}\u00A0s',
        resent: 'New code sent',
    },
} as const;
