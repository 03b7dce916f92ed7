import { ARTICLES } from '../../support/sampleArticles';
import { createEmailAddress } from '../../support/TestAccount';
import { defineScenes } from '../defineScenes';
import { failRequests, fillField, shareText, tapButtons, type Step } from '../steps';

const openEmailForm = tapButtons('Continue with e-mail');
const submitEmail = tapButtons('Send code');
const fillNewAddress: Step = (app) => app.getField('E-mail address').fill(createEmailAddress());
const requestCode = [openEmailForm, fillNewAddress, submitEmail];

defineScenes('auth', [
    { name: 'welcome', account: null, text: 'Continue with e-mail' },
    {
        name: 'welcome-error',
        account: null,
        network: failRequests('/auth/google'),
        steps: [tapButtons('Continue with Google')],
        text: /Something went wrong/,
        isTransient: true,
    },
    {
        name: 'shared-link',
        account: null,
        steps: [shareText(ARTICLES.clocks.url)],
        text: 'Sign in to save this link',
    },
    { name: 'email', account: null, steps: [openEmailForm], text: 'Send code' },
    {
        name: 'email-invalid',
        account: null,
        steps: [openEmailForm, fillField('E-mail address', 'maren@'), submitEmail],
        text: /doesn’t look like/,
    },
    { name: 'code', account: null, steps: requestCode, text: 'Check your e-mail' },
    {
        name: 'code-wrong',
        account: null,
        steps: [...requestCode, fillField('Six-digit code', '000000')],
        text: /code isn’t right/,
    },
]);
