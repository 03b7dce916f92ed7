import { createFallbackScenes, defineScenes } from '../defineScenes';
import { createAccountWithLongText, createSubscriber } from '../sceneAccounts';
import { openTab, scrollToText, tapButtons, type Step } from '../steps';

const openSchedule = [openTab('Issue'), tapButtons('Schedule')];
const toggleMonday: Step = (app) => app.screen.getByRole('checkbox', { name: 'Monday' }).tap();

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
    ...createFallbackScenes('form', '/schedule', openSchedule),
    {
        name: 'discard',
        steps: [...openSchedule, toggleMonday, tapButtons('Back')],
        text: 'Keep editing',
    },
]);
