import { eq } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import type { Database } from '../database/database.js';
import type { ExtractedMail } from '../extraction/extractionTasks.js';
import { insertItems, type NewItem } from '../items/insertItems.js';
import type { ItemFailureCause } from '../items/itemTables.js';
import type { MailHeaders } from './mailHeaders.js';
import { findOrCreateNewsletterSource } from './newsletterSources.js';
import { inboundMails, type InboundMail } from './newsletterTables.js';

/** A received message, or one of the messages that it forwards as attachments. */
export interface ParsedMessage {
    rawMessage: Uint8Array;
    headers: MailHeaders;
    extraction: { ok: true; value: ExtractedMail } | { ok: false; cause: ItemFailureCause };
}

/** A message that cannot be extracted is labelled from its headers. */
async function prepareItem(
    transaction: Database,
    userId: string,
    { headers, extraction }: ParsedMessage,
): Promise<NewItem> {
    const extracted = extraction.ok ? extraction.value : null;
    const source = await findOrCreateNewsletterSource(transaction, userId, {
        sourceKey: extracted?.sourceKey ?? headers.senderAddress.toLowerCase(),
        sourceTitle: extracted?.sourceTitle ?? headers.senderName,
        unsubscribeLink: headers.unsubscribeLink,
    });
    return {
        userId,
        sourceId: source.id,
        sourceTitle: source.title,
        origin: 'newsletter',
        title: extracted?.article.title ?? headers.subject,
        url: extracted?.webUrl,
        state: source.muted ? 'archived' : 'inbox',
        isDeferred: source.muted,
    };
}

/** Returns the ids of the new items, in the order of `messages`. */
export function insertMailItems(
    database: Database,
    { id, userId }: InboundMail,
    messages: ParsedMessage[],
): Promise<string[]> {
    return runWithUserLock(database, userId, async (transaction) => {
        const newItems: NewItem[] = [];
        for (const message of messages) {
            newItems.push(await prepareItem(transaction, userId, message));
        }
        const itemIds = (await insertItems(transaction, newItems)).map((item) => item.id);
        await transaction.update(inboundMails).set({ itemIds }).where(eq(inboundMails.id, id));
        return itemIds;
    });
}
