import type { SourceList } from '@/api/generated/schema';

import { SAMPLE_SITE_URL } from '../../support/addresses';
import { ARTICLES } from '../../support/sampleArticles';
import { createAccount } from '../../support/TestAccount';
import { createFallbackScenes, defineScenes } from '../defineScenes';
import { createAccountWithLongText, LONG_TEXTS } from '../sceneAccounts';
import { editResponses, fillField, openTab, scrollToText, tapButtons } from '../steps';

const openSources = openTab('Sources');
const editSources = [
    openSources,
    scrollToText('Everyday Orbit'),
    tapButtons('More', 'Edit sources'),
];
const openSourceMenu = [...editSources, tapButtons('Options for Everyday Orbit')];
const openFolderMenu = [openSources, tapButtons('Options for folder Long reads')];

const flagAndMuteSources = editResponses<SourceList>('/sources', ({ sources }) => ({
    sources: sources.map((source) =>
        source.kind === 'rss'
            ? {
                  ...source,
                  isFlagged: true,
                  failureCause: 'timed_out',
                  failingSince: source.lastFetchedAt,
              }
            : { ...source, muted: source.kind === 'json' },
    ),
}));

/** The search field appears only above a long list. */
const repeatSources = editResponses<SourceList>('/sources', ({ sources }) => ({
    sources: sources.flatMap((source) =>
        ['Daily', 'Weekly', 'Monthly', 'Quarterly'].map((edition) => ({
            ...source,
            id: `${source.id}:${edition}`,
            title: `${source.title} ${edition}`,
        })),
    ),
}));

defineScenes('sources', [
    { name: 'list', steps: [openSources], text: 'Everyday Orbit' },
    { name: 'list-empty', account: createAccount, steps: [openSources], text: 'Import OPML' },
    {
        name: 'list-long-text',
        account: createAccountWithLongText,
        steps: [openSources],
        text: LONG_TEXTS.latin.source,
    },
    {
        name: 'list-flagged',
        network: flagAndMuteSources,
        steps: [openSources],
        text: /^Not answering/,
    },
    ...createFallbackScenes('list', '/sources', [openSources]),
    {
        name: 'search',
        network: repeatSources,
        steps: [openSources, fillField('Find a source', 'weekly')],
        text: 'Everyday Orbit Weekly',
    },
    {
        name: 'search-empty',
        network: repeatSources,
        steps: [openSources, fillField('Find a source', 'zebra')],
        text: 'No source matches',
    },
    { name: 'menu', steps: [openSources, tapButtons('More')], text: 'Export OPML' },
    { name: 'edit', steps: editSources, text: 'Done' },
    { name: 'follow', steps: [openSources, tapButtons('Follow a feed')], text: 'Follow feed' },
    {
        name: 'follow-error',
        steps: [
            openSources,
            tapButtons('Follow a feed'),
            fillField('Site or feed address', `${SAMPLE_SITE_URL}/orbit`),
            tapButtons('Follow feed'),
        ],
        text: 'You already follow this feed.',
    },
    { name: 'source-menu', steps: openSourceMenu, text: 'Unfollow' },
    {
        name: 'source-rename',
        steps: [...openSourceMenu, tapButtons('Rename')],
        text: 'Rename source',
    },
    {
        name: 'source-move',
        steps: [
            ...openSourceMenu,
            tapButtons('Move to folder'),
            (app) => app.screen.getByRole('radio').first().waitFor(),
        ],
    },
    {
        name: 'source-unfollow',
        steps: [...openSourceMenu, tapButtons('Unfollow')],
        text: 'Unfollow Everyday Orbit?',
    },
    {
        name: 'source-items',
        steps: [openSources, tapButtons('Everyday Orbit')],
        text: ARTICLES.milk.title,
    },
    { name: 'folder-new', steps: [openSources, tapButtons('New folder')], text: 'Create folder' },
    { name: 'folder-menu', steps: openFolderMenu, text: 'Delete folder' },
    {
        name: 'folder-rename',
        steps: [...openFolderMenu, tapButtons('Rename folder')],
        text: 'Save',
    },
    {
        name: 'folder-delete',
        steps: [...openFolderMenu, tapButtons('Delete folder')],
        text: 'Delete Long reads?',
    },
]);
