import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { ARTICLES } from '../support/sampleArticles';

test('acceptance check 10: after expiry, Build & send opens the paywall and saving still works', async ({
    app,
    account,
}) => {
    await account.setMonthlyPlan('expired');
    await account.saveArticle(ARTICLES.clocks, { queue: true });
    await app.launchApp(account);
    await app.openTab('Issue');

    await app.tapButton('Build & send');

    await expect(app.screen.getByRole('radiogroup', { name: 'Plans' })).toBeVisible();

    await app.tapButton('Close');
    await app.openTab('Inbox');
    await app.saveLink(ARTICLES.apples.url);

    await expect(app.getButton(ARTICLES.apples.title)).toBeVisible();
});

test('acceptance check 11: a monthly plan shows as annual after the store confirms the switch', async ({
    app,
    account,
}) => {
    await account.setMonthlyPlan('active');
    await app.launchApp(account);
    await app.openTab('Account');

    await app.tapButton('Switch to annual');
    await app.tapButton('Switch for $39.99 a year');

    await expect(app.getText('Annual plan')).toBeVisible();
});
