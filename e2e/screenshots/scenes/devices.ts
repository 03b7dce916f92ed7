import { createFallbackScenes, defineScenes } from '../defineScenes';
import { createAccountWithRevokedTablet, createSubscriber } from '../sceneAccounts';
import { fillField, openTab, scrollToText, tapButtons, type Step } from '../steps';

const account = createSubscriber;
const openDevices = [openTab('Account'), tapButtons('Devices')];
const openTabletForm = [...openDevices, tapButtons('reMarkable')];
const openCatalog = [...openDevices, tapButtons('KOReader')];

function submitAddress(address: string): Step[] {
    return [
        ...openDevices,
        tapButtons('Kindle'),
        fillField('E-reader’s address', address),
        tapButtons('Continue'),
    ];
}

defineScenes('devices', [
    { name: 'list', steps: openDevices, text: 'Linked' },
    { name: 'list-empty', account, steps: openDevices, text: 'Where do you read?' },
    {
        name: 'list-revoked',
        account: createAccountWithRevokedTablet,
        steps: openDevices,
        text: 'Link again',
    },
    ...createFallbackScenes('list', '/devices', openDevices),
    { name: 'menu', steps: [...openDevices, tapButtons('Kindle')], text: 'Unlink' },
    {
        name: 'unlink',
        steps: [...openDevices, tapButtons('Kindle', 'Unlink')],
        text: 'Unlink your Kindle?',
    },
    {
        name: 'kindle-address',
        account,
        steps: [...openDevices, tapButtons('Kindle')],
        text: 'Continue',
    },
    {
        name: 'kindle-address-invalid',
        account,
        steps: submitAddress('maren'),
        text: /doesn’t look like/,
    },
    {
        name: 'kindle-approval',
        account,
        steps: submitAddress('maren@kindle.com'),
        text: 'Skip the test',
    },
    {
        name: 'pocketbook-approval',
        account,
        steps: submitAddress('maren@pbsync.com'),
        text: 'Skip the test',
    },
    {
        name: 'kindle-confirmation',
        account,
        steps: [...submitAddress('maren@kindle.com'), tapButtons('Send a test page')],
        text: 'Check your Kindle',
    },
    { name: 'tablet', account, steps: openTabletForm, text: 'Link reMarkable' },
    {
        name: 'tablet-refused',
        account,
        steps: [
            ...openTabletForm,
            fillField('One-time code', 'rejected'),
            tapButtons('Link reMarkable'),
        ],
        text: /code didn’t work/,
    },
    { name: 'catalog', steps: openCatalog, text: 'Create a password' },
    {
        name: 'catalog-login',
        account,
        steps: [...openCatalog, tapButtons('Create a password')],
        text: 'Username',
    },
    {
        name: 'catalog-reopened',
        account,
        steps: [
            ...openCatalog,
            tapButtons('Create a password'),
            scrollToText('Username'),
            tapButtons('Back', 'KOReader'),
        ],
        text: /^The password was shown/,
    },
    {
        name: 'catalog-replace',
        account,
        steps: [...openCatalog, tapButtons('Create a password', 'Replace password')],
        text: 'Replace the password?',
    },
    {
        name: 'catalog-revoke',
        account,
        steps: [...openCatalog, tapButtons('Create a password', 'Revoke access')],
        text: 'Revoke access?',
    },
]);
