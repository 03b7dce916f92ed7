import { expect } from '@playwright/test';

import { readBody } from '../support/devServer';
import { test } from '../support/fixtures';
import { ARTICLES } from '../support/sampleArticles';

test.beforeEach(({ account }) => account.setMonthlyPlan('active'));

test('shows the next run of a saved schedule', async ({ app, account }) => {
    await app.launchApp(account);
    await app.openTab('Issue');
    await app.tapButton('Schedule');

    await app.screen.getByRole('switch', { name: 'Send automatically' }).tap();
    await app.screen.getByRole('checkbox', { name: 'Wednesday' }).tap();
    await app.screen.getByRole('checkbox', { name: 'Saturday', checked: true }).tap();
    await app.getField('Time').fill('18:30');
    await app.tapButton('Save schedule');

    await expect(app.getText(/^Next issue: Wednesday, .+ at 6:30\sPM$/)).toBeVisible();
    expect(await readBody(account.api.GET('/schedule'))).toMatchObject({
        enabled: true,
        weekdays: [3],
        time: '18:30',
    });
});

test('delivers an issue to a reMarkable that was linked with a one-time code', async ({
    app,
    account,
}) => {
    await account.saveArticle(ARTICLES.clocks, { queue: true });
    await app.launchApp(account);
    await app.openTab('Account');
    await app.tapButton('Devices');
    await app.tapButton('reMarkable');
    await app.getField('One-time code').fill('abcdefgh');
    await app.tapButton('Link reMarkable');
    await expect(app.getButton('reMarkable')).toContainText('Linked');
    await app.tapButton('Back');

    await app.openTab('Issue');
    await app.tapButton('Build & send');
    await app.tapButton('Send issue');

    await expect(app.getText(/\bSent\b/)).toBeVisible();
    expect(await account.listTabletDocuments()).toMatchObject([
        { title: expect.stringContaining('Inkfold 1') },
    ]);
});
