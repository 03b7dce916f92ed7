import { readFile } from 'node:fs/promises';
import { and, arrayContains, eq } from 'drizzle-orm';
import type { ExtractedArticle, ExtractionResult } from '../extraction/extractionTasks.js';
import { inboundMails } from '../newsletters/newsletterTables.js';
import type { ServerContext } from '../serverContext.js';
import { getOriginalFilePath, getRawMailPath } from './itemFiles.js';
import type { Item } from './itemTables.js';

/** Returns null for a newsletter that was imported, which has no raw message. */
async function extractRawMail(
    { config, database, extractionPool }: ServerContext,
    item: Item,
): Promise<ExtractionResult<ExtractedArticle> | null> {
    const [mail] = await database
        .select()
        .from(inboundMails)
        .where(
            and(
                eq(inboundMails.userId, item.userId),
                arrayContains(inboundMails.itemIds, [item.id]),
            ),
        );
    if (!mail?.itemIds) return null;

    const rawMail = await readFile(getRawMailPath(config, item));
    // In files that version 1.0 wrote, a forwarded attachment is still inside its enclosing mail.
    const messages = await extractionPool.runTask('splitMail', rawMail);
    const rawMessage = messages[mail.itemIds.indexOf(item.id)] ?? rawMail;
    const result = await extractionPool.runTask('extractMail', rawMessage);
    return result.ok ? { ok: true, value: result.value.article } : result;
}

/** Extracts the item's uploaded file, supplied HTML or raw mail. Returns null if it has none. */
export async function extractStoredContent(
    context: ServerContext,
    item: Item,
    suppliedHtml: string | null,
): Promise<ExtractionResult<ExtractedArticle> | null> {
    const { config, extractionPool } = context;
    if (item.fileFormat) {
        const bytes = await readFile(getOriginalFilePath(config, item));
        return extractionPool.runTask('extractDocument', { bytes, format: item.fileFormat });
    }
    if (suppliedHtml) {
        const fragment = { html: suppliedHtml, baseUrl: item.url, title: item.title };
        return extractionPool.runTask('extractFragment', fragment);
    }
    return item.origin === 'newsletter' ? extractRawMail(context, item) : null;
}
