import type { Delivery, Issue, IssuePage } from '@/api/generated/schema';

import { ARTICLES } from '../../support/sampleArticles';
import { createAccount } from '../../support/TestAccount';
import { createFallbackScenes, defineScenes } from '../defineScenes';
import {
    createAccountWithArticle,
    createAccountWithFailedItem,
    createAccountWithLongText,
    createAccountWithRevokedTablet,
} from '../sceneAccounts';
import {
    editResponses,
    enableAirplaneMode,
    openTab,
    scrollToText,
    tapButtons,
    type Step,
} from '../steps';

const openQueue = openTab('Issue');
const openPreview = [openQueue, tapButtons(/^Preview Issue/)];
const openTargets = [openQueue, tapButtons('Build & send')];
const openHistory = [openQueue, tapButtons('Past issues')];
const openIssue = [...openHistory, tapButtons('Issue 2')];

function goToPage(pageNumber: number): Step {
    return async (app) => {
        for (let currentNumber = 1; currentNumber < pageNumber; currentNumber++) {
            await app.getText(new RegExp(`^${currentNumber} of`)).waitFor();
            await app.reader.owner().tap({ position: { x: 380, y: 500 } });
        }
        await app.getText(new RegExp(`^${pageNumber} of`)).waitFor();
    };
}

function editNewestIssue(status: Issue['status'], deliveryChanges: Partial<Delivery>): Step {
    const editIssue = (issue: Issue): Issue => ({
        ...issue,
        status,
        deliveries: issue.deliveries.map((delivery) => ({ ...delivery, ...deliveryChanges })),
    });
    return editResponses<IssuePage>('/issues', (page) => ({
        ...page,
        issues: page.issues.map((issue, index) => (index === 0 ? editIssue(issue) : issue)),
    }));
}

defineScenes('issues', [
    { name: 'queue', steps: [openQueue], text: 'Build & send' },
    { name: 'queue-empty', account: createAccount, steps: [openQueue], text: 'Choose articles' },
    {
        name: 'queue-long-text',
        account: createAccountWithLongText,
        steps: [openQueue],
        text: 'Build & send',
    },
    {
        name: 'queue-cached-offline',
        steps: [openQueue, scrollToText('Preview'), enableAirplaneMode],
        text: 'Needs connection',
    },
    {
        name: 'queue-failed-item',
        account: createAccountWithFailedItem,
        steps: [openQueue],
        text: /couldn’t be loaded$/,
    },
    {
        name: 'queue-menu',
        steps: [openQueue, tapButtons(ARTICLES.buses.title)],
        text: 'Remove from issue',
    },
    ...createFallbackScenes('queue', '/queue', [openQueue]),
    { name: 'preview', steps: openPreview },
    { name: 'preview-long-text', account: createAccountWithLongText, steps: openPreview },
    {
        name: 'preview-omitted',
        account: createAccountWithFailedItem,
        steps: [...openPreview, scrollToText(/^These stay in your queue/)],
    },
    { name: 'targets', steps: openTargets, text: 'Send issue' },
    {
        name: 'targets-empty',
        account: createAccountWithArticle,
        steps: openTargets,
        text: 'Build issue',
    },
    {
        name: 'targets-offline',
        steps: [...openTargets, scrollToText('Send issue'), enableAirplaneMode],
        text: 'Needs connection',
    },
    { name: 'history', steps: openHistory, text: 'Issue 2' },
    { name: 'history-empty', account: createAccount, steps: openHistory, text: 'No issues yet' },
    {
        name: 'history-building',
        network: editNewestIssue('building', { status: 'pending' }),
        steps: openHistory,
        text: /^Typesetting/,
    },
    {
        name: 'history-build-failed',
        network: editNewestIssue('failed', { status: 'failed', error: 'build_failed' }),
        steps: openHistory,
        text: 'See queue',
    },
    {
        name: 'history-delivery-failed',
        network: editNewestIssue('ready', { status: 'failed', error: 'internal_error' }),
        steps: openHistory,
        text: 'Send again',
    },
    {
        name: 'history-retrying',
        account: createAccountWithRevokedTablet,
        steps: openHistory,
        text: 'Link again',
    },
    {
        name: 'history-menu',
        steps: [...openHistory, tapButtons('More options for Issue 2')],
        text: 'Share EPUB',
    },
    ...createFallbackScenes('history', '/issues', openHistory),
    ...['cover', 'contents', 'divider', 'article'].map((name, index) => ({
        name: `reader-${name}`,
        steps: [...openIssue, goToPage(index + 1)],
    })),
    {
        name: 'reader-outline',
        steps: [...openIssue, goToPage(1), tapButtons('Contents')],
        text: 'Cover',
    },
    ...createFallbackScenes('reader', /^\/issues\/.+\/content$/, openIssue),
]);
