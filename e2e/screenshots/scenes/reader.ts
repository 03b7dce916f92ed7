import type { ItemDetail } from '@/api/generated/schema';

import { ARTICLES } from '../../support/sampleArticles';
import { createFallbackScenes, defineScenes } from '../defineScenes';
import {
    createAccountWithArticle,
    createAccountWithFailedItem,
    createAccountWithHighlight,
    createAccountWithLongText,
    LONG_TEXTS,
} from '../sceneAccounts';
import { editResponses, failRequests, openTab, tapButtons, type Step } from '../steps';

const ITEM_PATH = /^\/items\/[\da-f-]{36}$/;
const SUMMARY_HTML = `<p>An island votes on its tidal road, a year after <a href="${ARTICLES.apples.url}">the apple count</a>.</p>`;
const account = createAccountWithArticle;
const openHighlights = [openTab('Account'), tapButtons('Highlights')];
const selectParagraph: Step = (app) =>
    app.reader.getByText('The tower on Sallow Holm').selectText();

function openArticle(title = ARTICLES.clocks.title): Step {
    return async (app) => {
        await app.tapButton(title);
        await app.reader.getByRole('heading', { level: 1 }).waitFor();
    };
}

function scrollToElement(selector: string): Step {
    return (app) => app.reader.locator(selector).last().scrollIntoViewIfNeeded();
}

function tapElement(selector: string): Step {
    return (app) => app.reader.locator(selector).first().tap();
}

function editItem(changes: Partial<ItemDetail>): Step {
    return editResponses<ItemDetail>(ITEM_PATH, (item) => ({ ...item, ...changes }));
}

defineScenes('reader', [
    { name: 'article', account, steps: [openArticle()] },
    ...createFallbackScenes('article', ITEM_PATH, [tapButtons(ARTICLES.clocks.title)]),
    ...Object.entries(LONG_TEXTS).map(([script, { title }]) => ({
        name: `long-text-${script}`,
        account: createAccountWithLongText,
        steps: [openArticle(title)],
    })),
    { name: 'table', account, steps: [openArticle(), scrollToElement('table')] },
    {
        name: 'code',
        account: () => createAccountWithArticle(ARTICLES.buses),
        steps: [openArticle(ARTICLES.buses.title), scrollToElement('pre')],
    },
    {
        name: 'math',
        account: () => createAccountWithArticle(ARTICLES.milk),
        steps: [openArticle(ARTICLES.milk.title), scrollToElement('math[display=block]')],
    },
    { name: 'ending', account, steps: [openArticle(), scrollToElement('.ending')] },
    { name: 'footnote', account, steps: [openArticle(), tapElement('[role=doc-noteref]')] },
    { name: 'image', account, steps: [openArticle(), tapElement('img[src^="data:"]')] },
    {
        name: 'text-settings',
        account,
        steps: [openArticle(), tapButtons('Text settings')],
        text: 'Serif',
    },
    { name: 'menu', account, steps: [openArticle(), tapButtons('More')], text: 'Contents' },
    {
        name: 'contents',
        account,
        steps: [openArticle(), tapButtons('More', 'Contents')],
        text: 'The count',
    },
    { name: 'listening', account, steps: [openArticle(), tapButtons('Listen', 'Pause')] },
    {
        name: 'failed-item',
        account: createAccountWithFailedItem,
        steps: [tapButtons('Not found')],
        text: /^The page has moved/,
    },
    {
        name: 'processing',
        account,
        network: editItem({ status: 'processing', html: null }),
        steps: [tapButtons(ARTICLES.clocks.title)],
        text: /^Getting this ready/,
    },
    {
        name: 'summary',
        account,
        network: editItem({ isSummary: true, html: SUMMARY_HTML }),
        steps: [openArticle(), (app) => app.reader.getByText('This is only a summary').waitFor()],
    },
    {
        name: 'link',
        account,
        network: editItem({ html: SUMMARY_HTML.repeat(10) }),
        steps: [openArticle(), tapElement('.prose a')],
        text: 'Save to Inkfold',
    },
    {
        name: 'image-missing',
        account,
        network: failRequests(/^\/images\//),
        steps: [openArticle()],
    },
    {
        name: 'highlighted',
        account: createAccountWithHighlight,
        steps: [...openHighlights, tapButtons(/^The tower/), scrollToElement('mark')],
    },
    { name: 'selection', account, steps: [openArticle(), selectParagraph], text: 'Highlight' },
    { name: 'note', account, steps: [openArticle(), selectParagraph, tapButtons('Add note')] },
    {
        name: 'highlights',
        account: createAccountWithHighlight,
        steps: openHighlights,
        text: /^A good opening/,
    },
    {
        name: 'highlights-edit',
        account: createAccountWithHighlight,
        steps: [...openHighlights, tapButtons('Edit highlight')],
    },
    { name: 'highlights-empty', steps: openHighlights, text: 'No highlights yet' },
    ...createFallbackScenes('highlights', '/highlights/articles', openHighlights),
]);
