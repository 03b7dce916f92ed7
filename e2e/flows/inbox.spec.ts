import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { swipeElement } from '../support/gestures';
import { ARTICLES } from '../support/sampleArticles';

const { apples, clocks } = ARTICLES;

test('queues an item on a right swipe', async ({ app, account }) => {
    const itemId = await account.saveArticle(clocks);
    await app.launchApp(account);

    await swipeElement(app.getButton(clocks.title), 'right');

    await expect(app.getButton(clocks.title)).toContainText('Queued');
    await expect.poll(() => account.getItem(itemId)).toMatchObject({ state: 'queued' });
});

test('unqueues a queued item on a right swipe', async ({ app, account }) => {
    const itemId = await account.saveArticle(clocks, { queue: true });
    await app.launchApp(account);

    await swipeElement(app.getButton(clocks.title), 'right');

    await expect(app.getButton(clocks.title)).not.toContainText('Queued');
    await expect.poll(() => account.getItem(itemId)).toMatchObject({ state: 'inbox' });
});

test('archives an item on a left swipe', async ({ app, account }) => {
    const itemId = await account.saveArticle(clocks);
    await app.launchApp(account);

    await swipeElement(app.getButton(clocks.title), 'left');

    await expect(app.getText('Your inbox is clear')).toBeVisible();
    await expect.poll(() => account.getItem(itemId)).toMatchObject({ state: 'archived' });
});

test('returns an archived item to the queue on Undo', async ({ app, account }) => {
    const itemId = await account.saveArticle(clocks, { queue: true });
    await app.launchApp(account);
    await swipeElement(app.getButton(clocks.title), 'left');

    await app.tapButton('Undo');

    await expect(app.getButton(clocks.title)).toContainText('Queued');
    await expect.poll(() => account.getItem(itemId)).toMatchObject({ state: 'queued' });
});

test('finds an article by a word of its body', async ({ app, account }) => {
    await account.saveArticle(clocks);
    await account.saveArticle(apples);
    await app.launchApp(account);

    await app.tapButton('Search');
    await app.getField('Search your library').fill('tarmac');

    await expect(app.getButton('tarmac')).toContainText(clocks.title);
    await expect(app.getButton(apples.title)).toBeHidden();
});
