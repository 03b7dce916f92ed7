import type { Item, ItemPage } from '@/api/generated/schema';

import { SAMPLE_SITE_URL } from '../../support/addresses';
import { ARTICLES } from '../../support/sampleArticles';
import { createTextFile } from '../../support/sampleFiles';
import { createAccount } from '../../support/TestAccount';
import { createFallbackScenes, defineScenes } from '../defineScenes';
import {
    createAccountWithArchivedArticle,
    createAccountWithArticle,
    createAccountWithFailedItem,
    createAccountWithLongText,
    LONG_TEXTS,
} from '../sceneAccounts';
import {
    editResponses,
    enableAirplaneMode,
    failRequests,
    fillField,
    pickFile,
    scrollToText,
    selectOption,
    shareText,
    stallRequests,
    tapButtons,
    type Step,
} from '../steps';

const waitForItems = scrollToText(ARTICLES.clocks.title);
const openFileForm = [tapButtons('Add'), selectOption('File')];
const shareOffline = [waitForItems, enableAirplaneMode, shareText(`${SAMPLE_SITE_URL}/unsaved`)];
const failItemChanges = failRequests(/^\/items\/[\da-f-]{36}$/);
const ITEM_STATUSES: Partial<Item>[] = [
    { status: 'processing', state: 'inbox', minutes: 0 },
    { reservedIssueId: 'issue-1' },
    { isSummary: true },
    { isRead: true },
];

function searchLibrary(query: string): Step[] {
    return [tapButtons('Search'), fillField('Search your library', query)];
}

defineScenes('inbox', [
    { name: 'list', text: ARTICLES.clocks.title },
    { name: 'list-empty', account: createAccount, text: 'Deliver' },
    { name: 'list-long-text', account: createAccountWithLongText, text: LONG_TEXTS.latin.title },
    { name: 'list-cached-offline', steps: [waitForItems, enableAirplaneMode], text: /^Offline/ },
    {
        name: 'list-statuses',
        network: editResponses<ItemPage>('/items', (page) => ({
            ...page,
            items: page.items.map((item, index) => ({ ...item, ...ITEM_STATUSES[index] })),
        })),
        text: 'Sending',
    },
    ...createFallbackScenes('list', '/items', []),
    ...['Unread', 'Queued', 'Feeds', 'Newsletters', 'Files', 'Archived'].map((filter) => ({
        name: `filter-${filter.toLowerCase()}`,
        steps: [selectOption(filter)],
        text: /^\d+\smin$/,
    })),
    ...['Feeds', 'Newsletters', 'Files', 'Archived'].map((filter) => ({
        name: `filter-${filter.toLowerCase()}-empty`,
        account: createAccountWithArticle,
        steps: [selectOption(filter)],
        text: /^(No|Nothing) /,
    })),
    ...['Unread', 'Queued'].map((filter) => ({
        name: `filter-${filter.toLowerCase()}-empty`,
        account: createAccountWithArchivedArticle,
        steps: [selectOption(filter)],
        text: /^(All caught up|Nothing queued)$/,
    })),
    { name: 'failed-item', account: createAccountWithFailedItem, text: 'Not found' },
    {
        name: 'failed-item-menu',
        account: createAccountWithFailedItem,
        steps: [tapButtons(/^More actions/)],
        text: 'Retry',
    },
    { name: 'item-menu', steps: [tapButtons(/^More actions/)], text: 'Open original' },
    {
        name: 'item-delete',
        steps: [tapButtons(/^More actions/, 'Delete')],
        text: 'Delete this article?',
    },
    {
        name: 'undo-toast',
        account: createAccountWithArticle,
        steps: [tapButtons(/^More actions/, 'Archive')],
        text: 'Undo',
        isTransient: true,
    },
    {
        name: 'share-offline',
        steps: shareOffline,
        text: 'Will save when online',
        isTransient: true,
    },
    {
        name: 'share-error',
        network: failRequests('/items'),
        steps: [shareText(`${SAMPLE_SITE_URL}/unsaved`)],
        text: /^Not saved yet/,
        isTransient: true,
    },
    {
        name: 'pending-save-menu',
        steps: [...shareOffline, tapButtons('Waiting to save')],
        text: 'Don’t save',
    },
    {
        name: 'sync-error',
        network: failItemChanges,
        steps: [tapButtons(/^More actions/, 'Mark as read')],
        text: 'Review',
    },
    {
        name: 'sync-error-review',
        network: failItemChanges,
        steps: [tapButtons(/^More actions/, 'Mark as read', 'Review')],
        text: 'Discard changes',
    },
    { name: 'add-link', steps: [tapButtons('Add')], text: 'Save link' },
    {
        name: 'add-link-invalid',
        steps: [(app) => app.saveLink('two clocks')],
        text: /doesn’t look like/,
    },
    { name: 'add-file', steps: openFileForm, text: 'Choose a file' },
    {
        name: 'add-file-empty',
        steps: [...openFileForm, pickFile('Choose a file', createTextFile('Notes.txt', ''))],
        text: 'That file is empty.',
    },
    {
        name: 'add-file-uploading',
        // The stalled upload reaches the server when the page closes.
        account: createAccountWithArticle,
        network: stallRequests('/items/files'),
        steps: [...openFileForm, pickFile('Choose a file', createTextFile('Notes.txt', 'Tides'))],
        text: 'Uploading Notes.txt',
        isTransient: true,
    },
    { name: 'add-feed', steps: [tapButtons('Add'), selectOption('Feed')], text: 'Follow feed' },
    { name: 'search', steps: [tapButtons('Search')], text: 'Find anything you’ve saved' },
    { name: 'search-results', steps: searchLibrary('water'), text: 'water' },
    {
        name: 'search-long-text',
        account: createAccountWithLongText,
        steps: searchLibrary('winter'),
        text: 'winter',
    },
    { name: 'search-empty', steps: searchLibrary('zeppelin'), text: 'No matches' },
    ...createFallbackScenes('search', '/search', searchLibrary('zeppelin')),
]);
