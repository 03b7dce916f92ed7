import { expect } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { callControlRoute, readBody, sendNewsletter } from '../support/devServer';
import { test } from '../support/fixtures';
import type { TestAccount } from '../support/TestAccount';
import { allowNotifications } from './allowNotifications';

const WORDS_PER_MINUTE = 230;

async function openSchedule(app: AppDriver, account: TestAccount): Promise<void> {
    await app.launchApp(account);
    await app.openTab('Issue');
    await app.tapButton('Schedule');
}

/** Keeps the default limit of 60 minutes. */
async function enableSchedule(app: AppDriver): Promise<void> {
    await app.screen.getByRole('switch', { name: 'Send automatically' }).tap();
    await app.tapButton('Save schedule');
    await allowNotifications(app);
}

async function runSchedule(account: TestAccount): Promise<void> {
    await callControlRoute('POST', '/schedule/run', account.session.token);
}

async function queueNewsletters(
    account: TestAccount,
    itemCount: number,
    minutes: number,
): Promise<void> {
    const { forwardingAddress } = await readBody(account.api.GET('/account'));
    for (let itemNumber = 1; itemNumber <= itemCount; itemNumber++) {
        await sendNewsletter({
            to: forwardingAddress,
            from: 'Long Letters <editor@letters.test>',
            subject: `Letter ${itemNumber}`,
            html: `<p>${'word '.repeat(WORDS_PER_MINUTE)}</p>`.repeat(minutes),
        });
    }
    await expect.poll(() => account.listItems()).toMatchObject(Array(itemCount).fill({ minutes }));
    for (const { id } of await account.listItems()) {
        await account.api.PATCH('/items/{id}', {
            params: { path: { id } },
            body: { state: 'queued' },
        });
    }
}

test.beforeEach(({ account }) => account.setMonthlyPlan('active'));

test('shows the next run of a saved schedule', async ({ app, account }) => {
    await openSchedule(app, account);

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

for (const width of [320, 360]) {
    test(`keeps each weekday 44 points wide and unclipped at width=${width}`, async ({
        app,
        account,
    }) => {
        await app.page.setViewportSize({ width, height: 640 });

        await openSchedule(app, account);

        const weekdays = app.screen.getByRole('checkbox', { name: /day$/ });
        await expect(weekdays).toHaveCount(7);
        for (const weekday of await weekdays.all()) {
            await expect(weekday).toBeInViewport({ ratio: 1 });
            expect(await weekday.evaluate(({ clientWidth }) => clientWidth)).toBeGreaterThanOrEqual(
                44,
            );
        }
    });
}

test('acceptance check 6: a 60-minute schedule takes 3 of 5 queued 20-minute items', async ({
    app,
    account,
}) => {
    await queueNewsletters(account, 5, 20);
    await openSchedule(app, account);
    await enableSchedule(app);
    await app.tapButton('Back');

    await runSchedule(account);

    await expect(app.getText(/^2\sarticles · 40\smin$/)).toBeVisible();
    await app.tapButton('Past issues');
    await expect(app.getButton('Issue 1')).toContainText('3 articles · 60 min');
});

test('acceptance check 7: a run without items creates no issue and pushes "Nothing to send"', async ({
    app,
    account,
}) => {
    await openSchedule(app, account);
    await enableSchedule(app);

    await runSchedule(account);

    await expect(app.getText(/^Nothing to send/)).toBeVisible();
    await expect(app.getText('Skipped: nothing to send')).toBeVisible();
    expect(await readBody(account.api.GET('/issues'))).toMatchObject({ issues: [] });
});
