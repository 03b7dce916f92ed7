import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { swipeElement } from '../support/gestures';
import { ARTICLES } from '../support/sampleArticles';

const { clocks } = ARTICLES;
const HOUR_MS = 3_600_000;

test('reopens an article at the reading position after a restart', async ({ app, account }) => {
    const heading = app.reader.getByRole('heading', { name: 'The case for concrete' });
    const itemId = await account.saveArticle(clocks);
    await app.launchApp(account);
    await app.tapButton(clocks.title);
    await expect(heading).toBeVisible();
    await heading.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect.poll(async () => (await account.getItem(itemId)).readPosition).toBeGreaterThan(0);

    await app.restartApp();
    await app.tapButton(clocks.title);

    await expect(heading).toBeInViewport();
});

test('lists a highlighted passage on the Highlights screen', async ({ app, account }) => {
    await account.saveArticle(clocks);
    await app.launchApp(account);
    await app.tapButton(clocks.title);

    await app.reader.getByText('The tower on Sallow Holm').selectText();
    await app.tapButton('Highlight');

    await expect(app.reader.locator('mark').first()).toContainText('The tower on Sallow Holm');
    await app.restartApp();
    await app.openTab('Account');
    await app.tapButton('Highlights');
    await expect(app.getText(/^The tower on Sallow Holm/)).toBeVisible();
});

test('ignores the second tap of a double tap on Highlight', async ({ app, account, page }) => {
    await page.clock.install();
    await account.saveArticle(clocks);
    await app.launchApp(account);
    await app.tapButton(clocks.title);
    await app.reader.getByText('The tower on Sallow Holm').selectText();
    await app.getButton('Highlight').hover();

    // With the clock paused, no time passes between the two taps.
    await page.clock.pauseAt(Date.now() + HOUR_MS);
    // Queue replaces Highlight at the same position.
    await app.getButton('Highlight').dblclick();

    await expect(app.reader.locator('mark').first()).toBeVisible();
    await expect(app.getButton('Queue for next issue')).toBeVisible();
});

test('pages through the cover, contents, divider and article of an issue', async ({
    app,
    account,
}) => {
    const pages = app.page.getByTitle('Reader');
    await account.setMonthlyPlan('active');
    await account.saveArticle(clocks, { queue: true });
    await account.buildIssue();
    await app.launchApp(account);
    await app.openTab('Issue');
    await app.tapButton('Past issues');
    await app.tapButton('Issue 1');
    await expect(app.getText(/^1 of \d+$/)).toBeVisible();

    for (const name of ['Contents', 'The Outland Review', clocks.title]) {
        await swipeElement(pages, 'left');

        await expect(app.reader.getByRole('heading', { name, level: 1 })).toBeInViewport({
            ratio: 1,
        });
    }
    await expect(app.getText(/^4 of \d+$/)).toBeVisible();
});
