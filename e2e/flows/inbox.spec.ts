import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';
import { swipeElement } from '../support/gestures';
import { ARTICLES } from '../support/sampleArticles';

const { apples, barge, buses, clocks, milk } = ARTICLES;
const SMALL_VIEWPORT = { width: 320, height: 568 };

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

test('returns a scrolled inbox to its first row when a link is added', async ({
    app,
    account,
    page,
}) => {
    for (const article of [apples, barge, buses, milk]) await account.saveArticle(article);
    await page.setViewportSize(SMALL_VIEWPORT);
    await app.launchApp(account);
    await app.getButton(apples.title).scrollIntoViewIfNeeded();

    await app.saveLink(clocks.url);

    await expect(app.getButton(clocks.title)).toBeInViewport({ ratio: 1 });
});

test('keeps the scroll position while an article is open', async ({ app, account, page }) => {
    for (const article of Object.values(ARTICLES)) await account.saveArticle(article);
    await page.setViewportSize(SMALL_VIEWPORT);
    await app.launchApp(account);
    await app.tapButton(clocks.title);
    await expect(app.reader.getByRole('heading', { level: 1 })).toBeVisible();

    await app.tapButton('Back');

    await app.getButton('Add').tap({ trial: true });
    await expect(app.getButton(clocks.title)).toBeInViewport();
});

test('keeps Retry above the tab bar on a small phone', async ({ app, account, page }) => {
    await account.saveArticle(clocks, { queue: true });
    await page.setViewportSize(SMALL_VIEWPORT);
    await page.route(`${API_URL}/items?filter=all`, (route) => route.fulfill({ status: 500 }));

    await app.launchApp(account);

    const getBounds = (element: Element): DOMRect => element.getBoundingClientRect();
    const retryBounds = await app.getButton('Retry').evaluate(getBounds);
    const tabBounds = await page.getByRole('tab', { name: 'Inbox' }).evaluate(getBounds);
    expect(retryBounds.bottom).toBeLessThan(tabBounds.top - 16);
});
