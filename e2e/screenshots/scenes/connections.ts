import type { TestAccount } from '../../support/TestAccount';
import { createFallbackScenes, defineScenes } from '../defineScenes';
import { createAccountWithAssistant, createSubscriber } from '../sceneAccounts';
import { fillField, openTab, tapButtons } from '../steps';

const openConnections = [openTab('Account'), tapButtons('Connections')];
const openForm = [...openConnections, tapButtons('Connect an assistant')];

async function createExpiredAccountWithAssistant(): Promise<TestAccount> {
    const account = await createAccountWithAssistant();
    await account.setMonthlyPlan('expired');
    return account;
}

defineScenes('connections', [
    {
        name: 'list',
        account: createAccountWithAssistant,
        steps: openConnections,
        text: 'Not used yet',
    },
    {
        name: 'list-expired',
        account: createExpiredAccountWithAssistant,
        steps: openConnections,
        text: /without a subscription/,
    },
    { name: 'list-empty', steps: openConnections, text: 'Connect an assistant' },
    ...createFallbackScenes('list', '/assistant-tokens', openConnections),
    { name: 'create', steps: openForm, text: 'Create token' },
    {
        name: 'new-token',
        account: createSubscriber,
        steps: [...openForm, fillField('Name', 'Claude on my laptop'), tapButtons('Create token')],
        text: /^Copy the token/,
    },
    {
        name: 'setup',
        steps: [...openConnections, tapButtons('Claude Desktop')],
        text: 'Copy configuration',
    },
    {
        name: 'revoke',
        account: createAccountWithAssistant,
        steps: [...openConnections, tapButtons('Revoke')],
        text: 'Revoke access',
    },
]);
