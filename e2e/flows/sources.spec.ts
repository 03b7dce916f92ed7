import { expect } from '@playwright/test';

import { SAMPLE_SITE_URL } from '../support/addresses';
import { readBody } from '../support/devServer';
import { test } from '../support/fixtures';
import { ARTICLES } from '../support/sampleArticles';
import { OPML_FILE } from '../support/sampleFiles';

test('follows the feed of a site address and lists its posts in the inbox', async ({
    app,
    account,
}) => {
    await app.launchApp(account);
    await app.openTab('Sources');

    await app.tapButton('Follow a feed');
    await app.getField('Site or feed address').fill(`${SAMPLE_SITE_URL}/orbit`);
    await app.tapButton('Follow feed');

    await expect(app.getButton('Mute Everyday Orbit')).toBeVisible();
    await app.openTab('Inbox');
    await expect(app.getButton(ARTICLES.milk.title)).toContainText('Everyday Orbit');
});

test('acceptance check 4: an OPML import creates 2 folders and reports 9 added and 1 failed', async ({
    app,
    account,
}) => {
    await app.launchApp(account);
    await app.openTab('Sources');

    await app.pickFile('Import OPML', OPML_FILE);

    await expect(app.screen.getByLabel('9 added')).toBeVisible();
    await expect(app.screen.getByLabel('1 failed')).toBeVisible();
    await app.tapButton('Go to Sources');
    await expect(app.getButton(/^Options for folder/)).toHaveCount(2);
});

test('acceptance check 5: a post of a muted feed arrives archived and not in the inbox', async ({
    app,
    account,
    request,
}) => {
    const title = 'Ferry timetable changes';
    const editionUrl = `${SAMPLE_SITE_URL}/editions/${account.session.userId}`;
    const { id } = await readBody(
        account.api.POST('/sources', { body: { url: `${editionUrl}/feed.xml` } }),
    );
    await app.launchApp(account);
    await app.openTab('Sources');
    await app.tapButton('Mute Late Edition');
    await expect
        .poll(() => readBody(account.api.GET('/sources')))
        .toMatchObject({ sources: [{ muted: true }] });

    await request.post(`${editionUrl}/posts`, { data: { title } });
    await account.api.POST('/sources/{id}/retry', { params: { path: { id } } });

    await app.openTab('Inbox');
    await app.selectOption('Archived');
    await expect(app.getButton(title)).toBeVisible();
    expect(await account.listItems()).toEqual([]);
});
