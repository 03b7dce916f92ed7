export const auth = {
    welcome: { title: 'Welcome' },
    emailSignIn: { title: 'Sign in' },
    codeEntry: { title: 'Enter your code' },
} as const;
