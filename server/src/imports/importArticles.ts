import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database.js';
import type { ExportedItem } from '../exports/exportFormat.js';
import { listHighlights } from '../highlights/highlightQueries.js';
import { highlights } from '../highlights/highlightTables.js';
import { insertItems } from '../items/insertItems.js';
import { getOriginalFilePath } from '../items/itemFiles.js';
import type { ServerContext } from '../serverContext.js';
import { findOrCreateFolder } from '../sources/folderQueries.js';
import { writeDataFile } from '../storage/dataFiles.js';
import { catchResourceLimitError } from '../workers/processPool.js';
import { createImportedItem, type ImportedItem } from './createImportedItem.js';
import { findExistingItemIds, getIdentityKey } from './existingItems.js';
import { commitBatch } from './importBatches.js';
import { createFailedEntry, type ArticleEntry, type FailedEntry } from './importEntries.js';
import type { Import, ImportBatch } from './importTables.js';

interface PreparedArticle {
    kind: 'prepared';
    item: ImportedItem;
    highlights: ExportedItem['highlights'];
    originalBytes?: Buffer;
}

/** An exported original passes the same check as an upload. */
async function prepareArticle(
    { extractionPool }: ServerContext,
    userId: string,
    entry: ArticleEntry,
): Promise<PreparedArticle | FailedEntry> {
    const item = createImportedItem(userId, entry);
    const article: PreparedArticle = {
        kind: 'prepared',
        item,
        highlights: entry.exportedItem?.highlights ?? [],
    };
    if (!entry.originalFileBase64) return article;

    const originalBytes = Buffer.from(entry.originalFileBase64, 'base64');
    const format = await catchResourceLimitError(
        extractionPool.runTask('detectDocumentFormat', originalBytes),
    );
    return format?.ok
        ? { ...article, item: { ...item, fileFormat: format.value }, originalBytes }
        : createFailedEntry('invalid_entry', entry);
}

async function restoreHighlights(
    transaction: Database,
    itemId: string,
    { item: { userId }, highlights: exportedHighlights }: PreparedArticle,
): Promise<void> {
    if (exportedHighlights.length === 0) return;
    const existingHighlights = await listHighlights(transaction, userId, [itemId]);
    for (const exported of exportedHighlights) {
        const createdAt = new Date(exported.createdAt);
        const isPresent = existingHighlights.some(
            (existing) =>
                existing.text === exported.text &&
                existing.createdAt.getTime() === createdAt.getTime(),
        );
        if (!isPresent) {
            await transaction
                .insert(highlights)
                .values({ ...exported, id: randomUUID(), userId, itemId, createdAt });
        }
    }
}

/** Returns the number of items added. A duplicate gains the exported highlights and nothing else. */
async function insertNewArticles(
    { config }: ServerContext,
    transaction: Database,
    userId: string,
    articles: PreparedArticle[],
): Promise<number> {
    const itemIdsByKey = await findExistingItemIds(
        transaction,
        userId,
        articles.map(({ item }) => item),
    );
    const newItems: ImportedItem[] = [];
    for (const { item, originalBytes } of articles) {
        const key = getIdentityKey(item);
        if (itemIdsByKey.has(key)) continue;
        itemIdsByKey.set(key, item.id);
        newItems.push(item);
        if (originalBytes) {
            await writeDataFile(
                getOriginalFilePath(config, { fileFormat: null, ...item }),
                originalBytes,
            );
        }
    }
    await insertItems(transaction, newItems);

    for (const article of articles) {
        const itemId = itemIdsByKey.get(getIdentityKey(article.item));
        if (itemId) await restoreHighlights(transaction, itemId, article);
    }
    return newItems.length;
}

/** Imports a batch that needs no network: articles, folders, and entries that already failed. */
export async function importArticles(
    context: ServerContext,
    { userId }: Import,
    batch: ImportBatch,
): Promise<void> {
    const results: (PreparedArticle | FailedEntry)[] = [];
    for (const entry of batch.entries) {
        if (entry.kind === 'article') results.push(await prepareArticle(context, userId, entry));
        if (entry.kind === 'failure') results.push(entry);
        if (entry.kind === 'folder') await findOrCreateFolder(context.database, userId, entry.name);
    }
    const articles = results.filter((result) => result.kind === 'prepared');
    const failures = results.filter((result) => result.kind === 'failure');

    await commitBatch(context.database, userId, batch, async (transaction) => {
        const addedCount = await insertNewArticles(context, transaction, userId, articles);
        return { addedCount, skippedCount: articles.length - addedCount, failures };
    });
}
