import { expect } from '@playwright/test';

import { SAMPLE_SITE_URL } from '../support/addresses';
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
