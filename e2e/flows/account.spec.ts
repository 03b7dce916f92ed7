import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { readSignInCode } from '../support/devServer';
import { test } from '../support/fixtures';
import { ARTICLES } from '../support/sampleArticles';
import { createAccount } from '../support/TestAccount';

const { apples, clocks } = ARTICLES;

async function getSaveLinkStatus(token: string, url: string): Promise<number> {
    const response = await fetch(`${API_URL}/items`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ url }),
    });
    return response.status;
}

test('acceptance check 12: a revoked assistant token gets 401 and adds no item', async ({
    app,
    account,
}) => {
    await account.setMonthlyPlan('active');
    await app.launchApp(account);
    await app.openTab('Account');
    await app.tapButton('Connections');
    await app.tapButton('Connect an assistant');
    await app.getField('Name').fill('Laptop');
    await app.tapButton('Create token');
    await app.tapButton('Copy token');
    await expect(app.getText('Copied')).toBeVisible();
    const token = await app.readClipboard();
    await app.tapButton('Done');
    expect(await getSaveLinkStatus(token, clocks.url)).toBe(201);

    await app.tapButton('Revoke Laptop');
    await app.tapButton('Revoke access');

    await expect(app.getText('Access revoked')).toBeVisible();
    expect(await getSaveLinkStatus(token, apples.url)).toBe(401);
    expect(await account.listItems()).toMatchObject([{ url: clocks.url }]);
});

test('restores an exported library in a new account', async ({ app, account, page }, testInfo) => {
    const exportPath = testInfo.outputPath('library.zip');
    await account.saveArticle(clocks, { queue: true });
    await account.saveArticle(apples);
    await app.launchApp(account);
    await app.openTab('Account');
    await app.tapButton('Import and export');
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        app.tapButton('Whole library'),
    ]);
    await download.saveAs(exportPath);

    await app.launchApp(await createAccount());
    await expect(app.getText('Three steps to your first issue')).toBeVisible();
    await app.openTab('Account');
    await app.tapButton('Import and export');
    await app.pickFile('Choose a file', exportPath);

    await expect(app.screen.getByLabel('2 added')).toBeVisible();
    await app.tapButton('Go to Inbox');
    await expect(app.getButton(clocks.title)).toContainText('Queued');
    await expect(app.getButton(apples.title)).toContainText('Unread');
});

test('ends the session on sign-out', async ({ app, account }) => {
    await app.launchApp(account);
    await app.openTab('Account');

    await app.tapButton('Sign out');
    await app.tapButton('Sign out of this phone');

    await expect(app.getButton('Continue with e-mail')).toBeVisible();
    await expect(account.listItems()).rejects.toThrow('status=401');
});

test('keeps a pending save through a 401 and sends it after the next sign-in', async ({
    app,
    account,
}) => {
    await app.launchApp(account);
    await app.enableAirplaneMode();
    await app.shareText(apples.url);
    await app.getText('Will save when online').first().waitFor();
    await account.api.DELETE('/auth/session');
    await app.disableAirplaneMode();

    await app.tapButton('Continue with e-mail');
    await app.getField('E-mail address').fill(account.email);
    await app.tapButton('Send code');
    await app.getField('Six-digit code').waitFor();
    await app.getField('Six-digit code').fill(await readSignInCode(account.email));

    await expect(app.getButton(apples.title)).toBeVisible();
});

test('leaves no item behind when the account is deleted', async ({ app, account }) => {
    await account.saveArticle(clocks);
    await app.launchApp(account);
    await app.openTab('Account');

    await app.tapButton('Delete account');
    await app.tapButton('Delete my account');
    await app.tapButton('Delete forever');

    await expect(app.getButton('Continue with e-mail')).toBeVisible();
    const recreatedAccount = await createAccount(account.email);
    expect(await recreatedAccount.listItems()).toEqual([]);
});
