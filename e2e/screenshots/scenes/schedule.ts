import { callControlRoute } from '../../support/devServer';
import type { TestAccount } from '../../support/TestAccount';
import { createFallbackScenes, defineScenes } from '../defineScenes';
import { createAccountWithLongText, createSubscriber } from '../sceneAccounts';
import { openTab, scrollToText, tapButtons, type Step } from '../steps';

const openSchedule = [openTab('Issue'), tapButtons('Schedule')];

function toggleWeekday(name: string): Step {
    return (app) => app.screen.getByRole('checkbox', { name }).tap();
}

async function createAccountWithSkippedRun(status: 'active' | 'expired'): Promise<TestAccount> {
    const account = await createSubscriber();
    await account.api.PUT('/schedule', {
        body: {
            enabled: true,
            weekdays: [1, 2, 3, 4, 5],
            time: '06:30',
            maxMinutes: 45,
            folderIds: [],
        },
    });
    await account.setMonthlyPlan(status);
    await callControlRoute('POST', '/schedule/run', account.session.token);
    return account;
}

defineScenes('schedule', [
    { name: 'form', steps: openSchedule, text: /^Next:/ },
    {
        name: 'form-new',
        account: createSubscriber,
        steps: openSchedule,
        text: 'Send automatically',
    },
    {
        name: 'form-long-text',
        account: createAccountWithLongText,
        steps: [...openSchedule, scrollToText('Unfiled')],
    },
    {
        name: 'form-no-weekday',
        steps: [...openSchedule, toggleWeekday('Saturday')],
        text: 'Choose at least one day.',
    },
    {
        name: 'form-skipped',
        account: () => createAccountWithSkippedRun('active'),
        steps: openSchedule,
        text: 'Skipped: nothing to send',
    },
    {
        name: 'form-paused',
        account: () => createAccountWithSkippedRun('expired'),
        steps: openSchedule,
        text: 'Renew',
    },
    {
        name: 'summary',
        account: () => createAccountWithSkippedRun('active'),
        steps: [openTab('Issue')],
        text: /^Mon to Fri/,
    },
    ...createFallbackScenes('form', '/schedule', openSchedule),
    {
        name: 'discard',
        steps: [...openSchedule, toggleWeekday('Monday'), tapButtons('Back')],
        text: 'Keep editing',
    },
]);
