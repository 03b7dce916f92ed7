import { createFallbackScenes, defineScenes } from '../defineScenes';
import { createAccountWithLongText } from '../sceneAccounts';
import { fillField, openTab, scrollToText, tapButtons } from '../steps';

const openAccount = openTab('Account');
const openTimeZones = [openAccount, tapButtons('Time zone')];

defineScenes('account', [
    { name: 'overview', steps: [openAccount], text: 'Monthly plan' },
    {
        name: 'overview-end',
        steps: [openAccount, scrollToText('Appearance'), scrollToText('Privacy')],
    },
    {
        name: 'overview-long-text',
        account: createAccountWithLongText,
        steps: [openAccount],
        text: 'Monthly plan',
    },
    ...createFallbackScenes('overview', '/account', [openAccount]),
    {
        name: 'address',
        steps: [openAccount, tapButtons('Newsletter address')],
        text: 'Replace address',
    },
    {
        name: 'address-replace',
        steps: [openAccount, tapButtons('Newsletter address', 'Replace address')],
        text: 'Get a new address',
    },
    { name: 'appearance', steps: [openAccount, tapButtons('Appearance')], text: 'Warm and light' },
    { name: 'time-zone', steps: openTimeZones, text: /This phone/ },
    {
        name: 'time-zone-empty',
        steps: [...openTimeZones, fillField('Search for a city or country', 'Sallow Holm')],
        text: 'No time zone found',
    },
    { name: 'sign-out', steps: [openAccount, tapButtons('Sign out')], text: 'Sign out?' },
    {
        name: 'delete',
        steps: [openAccount, tapButtons('Delete account')],
        text: 'Delete my account',
    },
    {
        name: 'delete-confirm',
        steps: [openAccount, tapButtons('Delete account', 'Delete my account')],
        text: 'Delete forever',
    },
]);
