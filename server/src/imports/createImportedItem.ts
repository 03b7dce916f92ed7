import { randomUUID } from 'node:crypto';
import type { ExportedItem } from '../exports/exportFormat.js';
import { normalizeItemLabels, type NewItem } from '../items/insertItems.js';
import { getSiteHost } from '../items/parseLink.js';
import { formatUrlAsTitle } from '../items/saveLink.js';
import { READ_PROGRESS_THRESHOLD } from '../items/updateItem.js';
import { computeSha256 } from '../security/secrets.js';
import type { ArticleEntry } from './importEntries.js';

export type ImportedItem = NewItem & { id: string; url: string | null; savedAt: Date };

/** Pocket repeats the address as the title of a page that it never fetched. */
function getTitle({ title, url }: ArticleEntry): string {
    return url && (title.trim() === '' || title === url) ? formatUrlAsTitle(url) : title;
}

function restoreColumns(item: ExportedItem): Partial<Omit<ImportedItem, 'id'>> {
    const { origin, language, isSummary, state, isRead, readPosition } = item;
    return {
        origin,
        language,
        isSummary,
        state,
        isRead,
        readPosition,
        pendingSourceHash: item.sourceUrl && computeSha256(item.sourceUrl),
        queuePosition: state === 'queued' ? (item.queuePosition ?? 0) : null,
        publishedAt: item.publishedAt ? new Date(item.publishedAt) : null,
    };
}

/** The item is deferred, so opening it processes it ahead of the other imported items. */
export function createImportedItem(userId: string, entry: ArticleEntry): ImportedItem {
    const { url, exportedItem } = entry;
    const readProgress = Math.min(Math.max(entry.readProgress ?? 0, 0), 1);
    const hasContent = Boolean(entry.html || entry.originalFileBase64);
    return {
        id: randomUUID(),
        userId,
        origin: 'import',
        url,
        ...normalizeItemLabels({
            title: getTitle(entry),
            author: entry.author,
            sourceTitle: exportedItem?.sourceTitle ?? (url && getSiteHost(url)),
        }),
        savedAt: new Date(Math.min(entry.savedAtMs ?? Infinity, Date.now())),
        state: entry.isArchived ? 'archived' : 'inbox',
        status: entry.isArchived && !hasContent ? 'ready' : 'processing',
        isDeferred: true,
        readProgress,
        isRead: readProgress >= READ_PROGRESS_THRESHOLD,
        suppliedHtml: entry.html,
        ...(exportedItem && restoreColumns(exportedItem)),
    };
}
