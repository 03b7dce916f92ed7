import { expect } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { sendNewsletter } from '../support/devServer';
import { test } from '../support/fixtures';
import { ARTICLES } from '../support/sampleArticles';
import { fetchSampleFile } from '../support/sampleFiles';

const { apples, clocks } = ARTICLES;

/** The list recycles its rows, so their DOM order is not their order on the screen. */
function getTopRowText(app: AppDriver): Promise<string> {
    return app.getButton('Unread').evaluateAll((rows) => {
        rows.sort(
            (first, second) =>
                first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        );
        return rows[0]?.textContent ?? '';
    });
}

test('acceptance check 1: mail to the copied address becomes a newsletter item and source', async ({
    app,
    account,
}) => {
    await app.launchApp(account);
    await app.tapButton('Copy newsletter address');
    await expect(app.getText('Copied')).toBeVisible();

    await sendNewsletter({
        to: await app.readClipboard(),
        from: 'Tide Tables <editor@tides.test>',
        subject: 'Spring tides',
        html: '<p>The road closes early this week.</p>',
    });

    await expect(app.getButton('Spring tides')).toBeVisible({ timeout: 120_000 });
    await app.selectOption('Newsletters');
    await expect(app.getButton('Spring tides')).toBeVisible();
    await app.openTab('Sources');
    await expect(app.getButton(/^Tide Tables · Newsletter/)).toBeVisible();
});

test('acceptance check 2: sharing a saved URL with a utm parameter moves its item to the top', async ({
    app,
    account,
}) => {
    await account.saveArticle(clocks);
    await account.saveArticle(apples);
    await app.launchApp(account);
    await expect.poll(() => getTopRowText(app)).toContain(apples.title);

    await app.shareText(`${clocks.url}?utm_source=newsletter`);

    await expect.poll(() => getTopRowText(app)).toContain(clocks.title);
    expect(await account.listItems()).toHaveLength(2);
});

test('opens an uploaded Word document in the reader', async ({ app, account }) => {
    await app.launchApp(account);

    await app.tapButton('Add');
    await app.selectOption('File');
    await app.pickFile('Choose a file', await fetchSampleFile('tool-library.docx'));
    await app.tapButton('Unread');

    await expect(app.reader.getByRole('main')).toContainText('tool library');
});

test('refuses text that is not a URL and keeps it in the field', async ({ app, account }) => {
    await app.launchApp(account);

    await app.saveLink('two clocks');

    await expect(app.getText('That doesn’t look like a web address.')).toBeVisible();
    await expect(app.getField('Web address')).toHaveValue('two clocks');
    expect(await account.listItems()).toEqual([]);
});

test('keeps the link of a dead site and names the cause', async ({ app, account, deadSiteUrl }) => {
    await app.launchApp(account);

    await app.saveLink(deadSiteUrl);
    await app.tapButton('Site unreachable');

    await expect(app.getText(/The site isn’t answering right now/)).toBeVisible();
    await expect(app.getButton('Retry')).toBeEnabled();
    expect(await account.listItems()).toMatchObject([{ url: deadSiteUrl }]);
});
