import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { listSentMail, readSignInCode } from '../support/devServer';
import { test } from '../support/fixtures';
import { swipeElement } from '../support/gestures';
import { ARTICLES } from '../support/sampleArticles';
import { createEmailAddress } from '../support/TestAccount';

test('takes a new reader from sign-up to an issue on their Kindle', async ({ app }) => {
    const email = createEmailAddress();
    const kindleAddress = createEmailAddress('kindle.com');
    const articles = Object.values(ARTICLES);

    await test.step('sign up with a mailed code', async () => {
        await app.launchApp();
        await app.tapButton('Continue with e-mail');
        await app.getField('E-mail address').fill(email);
        await app.tapButton('Send code');
        await expect(app.getText('Check your e-mail')).toBeVisible();
        await app.getField('Six-digit code').fill(await readSignInCode(email));
        await expect(app.getText('Three steps to your first issue')).toBeVisible();
    });

    await test.step('save five pages', async () => {
        for (const { url, title } of articles) {
            await app.saveLink(url);
            await expect(app.getButton(title)).toContainText('Unread');
        }
    });

    await test.step('read one', async () => {
        await app.tapButton(ARTICLES.barge.title);
        await expect(app.reader.getByRole('heading', { level: 1 })).toHaveText(
            ARTICLES.barge.title,
        );
        await expect(app.screen.getByRole('tablist')).toBeHidden();
        await app.tapButton('Back');
    });

    await test.step('queue all five', async () => {
        for (const { title } of articles) {
            await swipeElement(app.getButton(title), 'right');
            await expect(app.getButton(title)).toContainText('Queued');
        }
    });

    await test.step('start the trial from the paywall', async () => {
        await app.openTab('Issue');
        await app.tapButton('Build & send');
        await app.tapButton('Start 14-day free trial');
        await expect(app.getText('Your free trial has started')).toBeVisible();
    });

    await test.step('link the Kindle', async () => {
        await app.tapButton('Link an e-reader');
        await app.tapButton('Kindle');
        await app.getField('E-reader’s address').fill(kindleAddress);
        await app.tapButton('Continue');
        await app.tapButton('Skip the test');
        await expect(app.getButton('Kindle')).toContainText('Linked');
        await app.tapButton('Back');
    });

    await test.step('build and send the issue', async () => {
        await app.tapButton('Build & send');
        await app.tapButton('Send issue');
        await expect(app.getButton('Issue 1')).toContainText('5 articles');
        await expect(app.getText(/\bSent\b/)).toBeVisible();
    });

    await test.step('find the EPUB in the SMTP sink', async () => {
        const sentMail = await listSentMail(kindleAddress);
        const attachments = await Promise.all(
            sentMail
                .flatMap((mail) => mail.attachmentPaths)
                .map((path) => readFile(path, 'latin1')),
        );
        expect(attachments).toEqual([expect.stringContaining('mimetypeapplication/epub+zip')]);
    });
});
