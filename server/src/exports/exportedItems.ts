import path from 'node:path';
import { desc, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { feeds } from '../feeds/feedTables.js';
import { listHighlights } from '../highlights/highlightQueries.js';
import type { Highlight } from '../highlights/highlightTables.js';
import { getOriginalFilePath } from '../items/itemFiles.js';
import { itemContents, items, type Item } from '../items/itemTables.js';
import type { ServerContext } from '../serverContext.js';
import { sources } from '../sources/sourceTables.js';
import type { ExportedItem } from './exportFormat.js';

const PAGE_SIZE = 250;
const NEWEST_FIRST = [desc(items.savedAt), desc(items.id)];

const hasText = sql<boolean>`(
    ${itemContents.html} is not null
    or ${itemContents.suppliedHtml} is not null
    or (${items.origin} = 'newsletter' and ${items.status} = 'ready')
)`;
const sourceUrl = sql<string | null>`coalesce(${feeds.url}, ${sources.url})`;

/** An item as it is stored and as the export describes it. */
export interface LibraryItem {
    item: Item;
    exported: ExportedItem;
}

export async function listItemIds(database: Database, userId: string): Promise<string[]> {
    const rows = await database
        .select({ id: items.id })
        .from(items)
        .where(eq(items.userId, userId))
        .orderBy(...NEWEST_FIRST);
    return rows.map(({ id }) => id);
}

function describeItem(
    { config }: ServerContext,
    { item, hasText, sourceUrl }: { item: Item; hasText: boolean; sourceUrl: string | null },
    highlights: Highlight[],
): ExportedItem {
    const directory = `articles/${item.id}`;
    return {
        title: item.title,
        url: item.url,
        author: item.author,
        sourceTitle: item.sourceTitle,
        sourceUrl,
        origin: item.origin,
        language: item.language,
        isSummary: item.isSummary,
        state: item.state,
        queuePosition: item.queuePosition,
        isRead: item.isRead,
        readProgress: item.readProgress,
        readPosition: item.readPosition,
        publishedAt: item.publishedAt?.toISOString() ?? null,
        savedAt: item.savedAt.toISOString(),
        articlePath: hasText ? `${directory}/article.html` : null,
        originalPath:
            item.fileFormat && `${directory}/${path.basename(getOriginalFilePath(config, item))}`,
        highlights: highlights.map(({ id, userId, itemId, createdAt, ...content }) => ({
            ...content,
            createdAt: createdAt.toISOString(),
        })),
    };
}

/** Yields the items a page at a time, without their text. One deleted meanwhile is left out. */
export async function* readLibraryItems(
    context: ServerContext,
    userId: string,
    itemIds: string[],
): AsyncGenerator<LibraryItem> {
    for (let offset = 0; offset < itemIds.length; offset += PAGE_SIZE) {
        const pageIds = itemIds.slice(offset, offset + PAGE_SIZE);
        const rows = await context.database
            .select({ item: items, hasText, sourceUrl })
            .from(items)
            .innerJoin(itemContents, eq(itemContents.itemId, items.id))
            .leftJoin(sources, eq(sources.id, items.sourceId))
            .leftJoin(feeds, eq(feeds.id, sources.feedId))
            .where(inArray(items.id, pageIds))
            .orderBy(...NEWEST_FIRST);
        const pageHighlights = await listHighlights(context.database, userId, pageIds);

        for (const row of rows) {
            const highlights = pageHighlights.filter(({ itemId }) => itemId === row.item.id);
            yield { item: row.item, exported: describeItem(context, row, highlights) };
        }
    }
}
