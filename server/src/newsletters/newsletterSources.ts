import { getOnlyRow, type Database } from '../database/database.js';
import { toSingleLine } from '../database/storableText.js';
import { attachItems } from '../sources/detachedItems.js';
import { MAX_SOURCE_TITLE_LENGTH, sources, type Source } from '../sources/sourceTables.js';
import type { UnsubscribeLink } from './mailHeaders.js';

interface Newsletter {
    sourceKey: string;
    sourceTitle: string;
    unsubscribeLink?: UnsubscribeLink;
}

/** An existing source keeps its title, which the user may have changed. */
export async function findOrCreateNewsletterSource(
    transaction: Database,
    userId: string,
    { sourceKey: url, sourceTitle, unsubscribeLink }: Newsletter,
): Promise<Source> {
    const title = toSingleLine(sourceTitle, MAX_SOURCE_TITLE_LENGTH);
    const rows = await transaction
        .insert(sources)
        .values({ userId, kind: 'newsletter', url, title, ...unsubscribeLink })
        .onConflictDoUpdate({
            target: [sources.userId, sources.url],
            set: { url, ...unsubscribeLink },
        })
        .returning();
    const source = getOnlyRow(rows);
    await attachItems(transaction, source);
    return source;
}
