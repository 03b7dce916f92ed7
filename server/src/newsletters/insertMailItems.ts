import { eq } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import type { Database } from '../database/database.js';
import type { ExtractedMail } from '../extraction/extractionTasks.js';
import { insertItems, type NewItem } from '../items/insertItems.js';
import type { ItemFailureCause } from '../items/itemTables.js';
import type { MailHeaders } from './mailHeaders.js';
import { findOrCreateNewsletterSource } from './newsletterSources.js';
import { inboundMails, type InboundMail } from './newsletterTables.js';

export type MailExtraction =
    { ok: true; value: ExtractedMail[] } | { ok: false; cause: ItemFailureCause };

type ItemDraft = Pick<ExtractedMail, 'sourceKey' | 'sourceTitle'> &
    Pick<NewItem, 'title' | 'url' | 'status' | 'failureCause'>;

/** Mail that cannot be extracted becomes a failed item, so that the user sees that it arrived. */
function listItemDrafts(extraction: MailExtraction, headers: MailHeaders): ItemDraft[] {
    if (extraction.ok) {
        return extraction.value.map(({ article, sourceKey, sourceTitle, webUrl }) => ({
            sourceKey,
            sourceTitle,
            title: article.title ?? '',
            url: webUrl,
        }));
    }
    return [
        {
            sourceKey: headers.senderAddress.toLowerCase(),
            sourceTitle: headers.senderName,
            title: headers.subject,
            status: 'failed',
            failureCause: extraction.cause,
        },
    ];
}

/** Returns the ids of the mail's items, in the order of the extracted newsletters. */
export function insertMailItems(
    database: Database,
    mail: InboundMail,
    extraction: MailExtraction,
    headers: MailHeaders,
): Promise<string[]> {
    const { userId } = mail;
    const { unsubscribeLink } = headers;
    return runWithUserLock(database, userId, async (transaction) => {
        const newItems: NewItem[] = [];
        for (const { sourceKey, sourceTitle, ...draft } of listItemDrafts(extraction, headers)) {
            const newsletter = { sourceKey, sourceTitle, unsubscribeLink };
            const source = await findOrCreateNewsletterSource(transaction, userId, newsletter);
            newItems.push({
                ...draft,
                userId,
                sourceId: source.id,
                sourceTitle: source.title,
                origin: 'newsletter',
                state: source.muted ? 'archived' : 'inbox',
                isDeferred: source.muted,
            });
        }
        const itemIds = (await insertItems(transaction, newItems)).map(({ id }) => id);
        await transaction.update(inboundMails).set({ itemIds }).where(eq(inboundMails.id, mail.id));
        return itemIds;
    });
}
