import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { ARTICLES } from '../support/sampleArticles';

const { apples, clocks } = ARTICLES;
const OFFLINE_BANNER = 'Offline. Showing what’s on this phone.';

/** The app writes its query cache to storage some time after a change. */
async function waitUntilPersisted(app: AppDriver, text: string): Promise<void> {
    await expect.poll(() => app.page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}

test('acceptance check 3: a link shared in airplane mode survives a restart and is saved on reconnect', async ({
    app,
    account,
}) => {
    await app.launchApp(account);
    await expect(app.getText('Three steps to your first issue')).toBeVisible();
    await app.enableAirplaneMode();

    await app.shareText(clocks.url);
    await expect(app.getText('Will save when online')).toBeVisible();
    await app.restartApp();
    await expect(app.getButton('Waiting to save')).toBeVisible();
    expect(await account.listItems()).toEqual([]);
    await app.disableAirplaneMode();

    await expect(app.getButton(clocks.title)).toBeVisible();
    expect(await account.listItems()).toMatchObject([{ origin: 'share' }]);
});

test('keeps a link while the server is unreachable and saves it once the server answers', async ({
    app,
    account,
    context,
}) => {
    await account.saveArticle(apples);
    await app.launchApp(account);
    await expect(app.getButton(apples.title)).toBeVisible();
    await context.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));

    await app.saveLink(clocks.url);
    await expect(app.getText(OFFLINE_BANNER)).toBeVisible();
    await expect(app.getButton('Waiting to save')).toBeVisible();
    await expect(app.getButton(apples.title)).toBeVisible();
    await context.unroute(`${API_URL}/**`);

    await expect(app.getButton(clocks.title)).toBeVisible();
    await expect(app.getText(OFFLINE_BANNER)).toBeHidden();
});

test('shows an opened article with its images after an offline restart', async ({
    app,
    account,
}) => {
    const leadImage = app.reader.getByAltText('A causeway curves across wet sand');
    await account.saveArticle(clocks);
    await app.launchApp(account);
    await app.tapButton(clocks.title);
    await expect(leadImage).toHaveAttribute('src', /^data:image\/(jpeg|png)/);
    await waitUntilPersisted(app, clocks.title);

    await app.enableAirplaneMode();
    await app.restartApp();
    await app.tapButton(clocks.title);

    await expect(app.reader.getByText('The tower on Sallow Holm')).toBeVisible();
    await expect(leadImage).toHaveAttribute('src', /^data:image\/(jpeg|png)/);
    await expect(leadImage).toHaveJSProperty('naturalWidth', 1200);
});
