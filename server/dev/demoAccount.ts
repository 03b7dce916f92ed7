/** The address that the fake Google and Apple sign-ins report. */
export const DEMO_EMAIL = 'demo@inkfold.test';
