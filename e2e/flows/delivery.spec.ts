import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { callControlRoute, listSentMail, readBody } from '../support/devServer';
import { test } from '../support/fixtures';
import { ARTICLES } from '../support/sampleArticles';
import { createEmailAddress, type TestAccount } from '../support/TestAccount';
import { allowNotifications } from './allowNotifications';

async function sendIssue(app: AppDriver): Promise<void> {
    await app.openTab('Issue');
    await app.tapButton('Build & send');
    await app.tapButton('Send issue');
}

async function addRevokedTablet(account: TestAccount): Promise<void> {
    await account.api.POST('/devices', { body: { kind: 'tablet', code: 'abcdefgh' } });
    await account.revokeTabletLink();
}

/** Starts each retry as soon as the previous attempt has failed. */
async function runRetries(account: TestAccount, retryCount: number): Promise<void> {
    for (let attempts = 1; attempts <= retryCount; attempts++) {
        const waitingDelivery = { attempts, nextAttemptAt: expect.any(String) };
        await expect
            .poll(() => readBody(account.api.GET('/issues')))
            .toMatchObject({ issues: [{ deliveries: [waitingDelivery] }] });
        await callControlRoute('POST', '/deliveries/retry', account.session.token);
    }
}

test.beforeEach(async ({ account }) => {
    await account.setMonthlyPlan('active');
    await account.saveArticle(ARTICLES.clocks, { queue: true });
});

test('delivers an issue to a reMarkable that was linked with a one-time code', async ({
    app,
    account,
}) => {
    await app.launchApp(account);
    await app.openTab('Account');
    await app.tapButton('Devices');
    await app.tapButton('reMarkable');
    await app.getField('One-time code').fill('abcdefgh');
    await app.tapButton('Link reMarkable');
    await expect(app.getButton('reMarkable')).toContainText('Linked');
    await app.tapButton('Back');

    await sendIssue(app);

    await expect(app.getText(/\bSent\b/)).toBeVisible();
    expect(await account.listTabletDocuments()).toMatchObject([
        { title: expect.stringContaining('Inkfold 1') },
    ]);
});

test('acceptance check 8: a Kindle is sent an EPUB with a cover, contents and a divider', async ({
    app,
    account,
}) => {
    const address = createEmailAddress('kindle.com');
    await account.api.POST('/devices', { body: { kind: 'mailin', address } });
    await app.launchApp(account);

    await sendIssue(app);

    await expect(app.getButton('Issue 1')).toContainText('Sent');
    const [epubPath = ''] = (await listSentMail(address)).flatMap((mail) => mail.attachmentPaths);
    // A ZIP archive stores the names of its entries uncompressed.
    const entryNames = (await readFile(epubPath, 'latin1')).match(/[\w-]+\.xhtml/g);
    expect(entryNames).toEqual(
        expect.arrayContaining(['cover.xhtml', 'contents.xhtml', 'section-1.xhtml']),
    );
});

test('acceptance check 9: a revoked tablet link fails after 3 retries, with a push and a device error', async ({
    app,
    account,
}) => {
    await addRevokedTablet(account);
    await app.launchApp(account);
    await sendIssue(app);
    await allowNotifications(app);

    await runRetries(account, 3);

    await expect(app.getText(/^Issue 1 didn’t reach your reMarkable/)).toBeVisible();
    await expect(app.getButton('Issue 1')).toContainText('Failed');
    await app.tapButton('Back');
    await app.openTab('Account');
    await app.tapButton('Devices');
    await expect(app.getButton('reMarkable')).toContainText('Error');
});

test('sends a retrying delivery once its tablet is linked again', async ({ app, account }) => {
    await addRevokedTablet(account);
    await app.launchApp(account);
    await sendIssue(app);

    await app.tapButton('Link again');
    await app.getField('One-time code').fill('ijklmnop');
    await app.tapButton('Link reMarkable');

    await expect(app.getButton('Issue 1')).toContainText('Sent');
});
