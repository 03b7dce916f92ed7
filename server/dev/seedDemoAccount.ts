import { setTimeout } from 'node:timers/promises';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import { findOrCreateUser } from '../src/accounts/accountQueries.js';
import { users, type User } from '../src/accounts/accountTables.js';
import { deleteAccount } from '../src/accounts/deleteAccount.js';
import { linkDevice } from '../src/devices/linkDevice.js';
import { createIssue } from '../src/issues/createIssue.js';
import { items } from '../src/items/itemTables.js';
import { saveFile } from '../src/items/saveFile.js';
import { saveLink } from '../src/items/saveLink.js';
import { updateItem } from '../src/items/updateItem.js';
import { createSmtpTransport } from '../src/mail/mailTransport.js';
import { findSchedule, saveSchedule } from '../src/schedules/scheduleQueries.js';
import type { ServerContext } from '../src/serverContext.js';
import { findOrCreateFolder } from '../src/sources/folderQueries.js';
import { followFeed } from '../src/sources/followFeed.js';
import type { RunningServer } from '../src/startServer.js';
import { submitPurchase } from '../src/subscriptions/purchaseUpdates.js';
import { DEMO_EMAIL } from './demoAccount.js';
import { createFakePurchaseToken } from './fakes/purchaseVerifiers.fake.js';
import { SAMPLE_FILES } from './sampleSite/sampleFiles.js';
import { createSampleNewsletters } from './sampleSite/sampleNewsletters.js';
import { SAMPLE_PUBLICATIONS } from './sampleSite/samplePublications.js';

const POLL_INTERVAL_MS = 200;
const PAST_ISSUE_PATHS = [
    ['/outland/dark-valley', '/idle-loop/inherited-code'],
    ['/porchlight/late-swimmer', '/orbit/cloud-weight'],
];
const QUEUED_PATHS = ['/outland/lost-apples', '/idle-loop/bus-bunching', '/outland/two-clocks'];
/** Saved last, so that they head the inbox in reverse order. */
const NEWEST_PATHS = ['/porchlight/no-numbers', '/orbit/swifts', '/outland/two-clocks'];
const PARTLY_READ_PATH = '/porchlight/book-barge';

async function waitUntilIdle({ database }: ServerContext, user: User): Promise<void> {
    const isBusy = or(eq(items.status, 'processing'), isNotNull(items.reservedIssueId));
    while (await database.$count(items, and(eq(items.userId, user.id), isBusy))) {
        await setTimeout(POLL_INTERVAL_MS);
    }
}

/** Returns the ids of the feeds' folders. */
async function followSampleFeeds(
    context: ServerContext,
    user: User,
    siteUrl: string,
): Promise<string[]> {
    const folderIds = new Set<string>();
    for (const { feedPath, folderName } of SAMPLE_PUBLICATIONS) {
        if (!feedPath) continue;
        const folder = await findOrCreateFolder(context.database, user.id, folderName);
        await followFeed(context, user.id, { url: siteUrl + feedPath, folderId: folder.id });
        folderIds.add(folder.id);
    }
    return [...folderIds];
}

async function addFilesAndNewsletters(
    { context, smtpPort }: RunningServer,
    user: User,
): Promise<void> {
    for (const file of SAMPLE_FILES) {
        await saveFile(context, user.id, file.fileName, file.createBytes());
    }
    const inboundTransport = createSmtpTransport(`smtp://127.0.0.1:${smtpPort}`);
    for (const newsletter of await createSampleNewsletters()) {
        await inboundTransport.sendMail({ ...newsletter, to: user.forwardingAddress });
    }
}

async function subscribeAndLinkDevices(context: ServerContext, user: User): Promise<void> {
    const purchaseToken = createFakePurchaseToken(user.id, 'active', 'monthly');
    await submitPurchase(context, user.id, { store: 'apple', purchaseToken });
    await linkDevice(context, user.id, { kind: 'mailin', address: 'demo-reader@kindle.com' });
    await linkDevice(context, user.id, { kind: 'tablet', code: 'democode' });
}

async function addReadingHistory(
    context: ServerContext,
    user: User,
    siteUrl: string,
): Promise<void> {
    const { database } = context;
    const saveArticle = (path: string, queue: boolean): ReturnType<typeof saveLink> =>
        saveLink(database, user.id, { url: siteUrl + path, origin: 'link', queue });

    for (const paths of PAST_ISSUE_PATHS) {
        for (const path of paths) await saveArticle(path, true);
        await waitUntilIdle(context, user);
        await createIssue(database, user.id, { trigger: 'manual' });
    }
    for (const path of QUEUED_PATHS) await saveArticle(path, true);
    const { item } = await saveArticle(PARTLY_READ_PATH, false);
    await updateItem(database, user.id, item.id, { readProgress: 0.4, readPosition: 5 });
    for (const path of NEWEST_PATHS) await saveArticle(path, false);
    await waitUntilIdle(context, user);
}

/** Fills the demo account through the real pipeline, unless an earlier start has done so. */
export async function seedDemoAccount(server: RunningServer, siteUrl: string): Promise<void> {
    const { context } = server;
    const { config, database } = context;
    const profile = {
        email: DEMO_EMAIL,
        authProvider: 'google',
        timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    } as const;

    // The schedule is saved last, so an account without one is left from an interrupted start.
    const [previousUser] = await database.select().from(users).where(eq(users.email, DEMO_EMAIL));
    if (previousUser && (await findSchedule(database, previousUser.id))) return;
    if (previousUser) await deleteAccount(context, previousUser.id);

    const user = await findOrCreateUser(database, profile, config.mailDomain);
    await subscribeAndLinkDevices(context, user);
    const folderIds = await followSampleFeeds(context, user, siteUrl);
    await addFilesAndNewsletters(server, user);
    await addReadingHistory(context, user, siteUrl);
    await saveSchedule(database, user.id, {
        weekdays: [6],
        time: '07:00',
        maxMinutes: 30,
        folderIds,
        includeUnfiled: true,
        enabled: true,
    });
}
