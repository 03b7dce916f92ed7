import { unescape } from 'node:querystring';
import { runWithUserLock } from '../accounts/accountQueries.js';
import { getOnlyRow, type Database } from '../database/database.js';
import { ApiError } from '../http/apiError.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { moveItemToTop } from './duplicates.js';
import { insertItems } from './insertItems.js';
import type { Item } from './itemTables.js';
import { findItemIdByUrl } from './itemUrls.js';
import { getSiteHost, parseLink } from './parseLink.js';
import { updateItem } from './updateItem.js';

interface SaveLinkInput {
    url: string;
    origin: 'link' | 'share' | 'assistant';
    queue: boolean;
}

/** The title of a link until its page supplies one. */
export function formatUrlAsTitle(url: string): string {
    return `${getSiteHost(url)}${unescape(new URL(url).pathname).replace(/\/$/, '')}`;
}

async function insertLink(
    transaction: Database,
    userId: string,
    url: string,
    origin: Item['origin'],
): Promise<Item> {
    const item = getOnlyRow(
        await insertItems(transaction, [
            { userId, url, origin, title: formatUrlAsTitle(url), sourceTitle: getSiteHost(url) },
        ]),
    );
    await enqueueJob(transaction, 'processItem', item.id);
    return item;
}

export async function saveLink(
    database: Database,
    userId: string,
    input: SaveLinkInput,
): Promise<{ item: Item; isDuplicate: boolean }> {
    const url = parseLink(input.url);
    if (!url) {
        throw new ApiError(
            'invalid_url',
            `No http or https address in url=${JSON.stringify(input.url.slice(0, 200))}`,
        );
    }

    return runWithUserLock(database, userId, async (transaction) => {
        const existingItemId = await findItemIdByUrl(transaction, userId, url);
        const item = existingItemId
            ? await moveItemToTop(transaction, userId, existingItemId)
            : await insertLink(transaction, userId, url, input.origin);
        return {
            item: input.queue
                ? await updateItem(transaction, userId, item.id, { state: 'queued' })
                : item,
            isDuplicate: existingItemId !== undefined,
        };
    });
}
