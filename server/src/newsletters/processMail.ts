import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { eq, inArray } from 'drizzle-orm';
import { completeItem } from '../items/completeItem.js';
import { deleteOrphanedFiles } from '../items/deleteOrphanedFiles.js';
import { failItem } from '../items/failItem.js';
import { getRawMailPath } from '../items/itemFiles.js';
import { items, type Item } from '../items/itemTables.js';
import type { ServerContext } from '../serverContext.js';
import { writeDataFile } from '../storage/dataFiles.js';
import { enqueueDirectoryDeletion } from '../storage/directoryDeletion.js';
import { isResourceLimitError } from '../workers/processPool.js';
import { insertMailItems, type ParsedMessage } from './insertMailItems.js';
import { parseMailHeaders } from './mailHeaders.js';
import { inboundMails } from './newsletterTables.js';
import { getSpoolFilePath } from './storeMail.js';

/** A shutdown also kills worker processes, so the first error does not implicate the mail. */
const MAX_EXTRACTION_ATTEMPT_COUNT = 3;

/** On the last attempt, a mail that cannot be split counts as one message. */
async function splitMessages(
    { extractionPool, logger }: ServerContext,
    rawMail: Uint8Array,
    attemptNumber: number,
): Promise<Uint8Array[]> {
    try {
        return await extractionPool.runTask('splitMail', rawMail);
    } catch (error) {
        if (attemptNumber < MAX_EXTRACTION_ATTEMPT_COUNT) throw error;
        logger.error({ error, attemptNumber }, 'Mail splitting failed');
        return [rawMail];
    }
}

async function runExtraction(
    { extractionPool, logger }: ServerContext,
    rawMessage: Uint8Array,
    attemptNumber: number,
): Promise<ParsedMessage['extraction']> {
    try {
        return await extractionPool.runTask('extractMail', rawMessage);
    } catch (error) {
        if (attemptNumber < MAX_EXTRACTION_ATTEMPT_COUNT) throw error;
        logger.error({ error, attemptNumber }, 'Mail extraction failed');
        return { ok: false, cause: isResourceLimitError(error) ? 'too_large' : 'internal_error' };
    }
}

async function parseMessages(
    context: ServerContext,
    rawMail: Uint8Array,
    attemptNumber: number,
): Promise<ParsedMessage[]> {
    const messages: ParsedMessage[] = [];
    for (const rawMessage of await splitMessages(context, rawMail, attemptNumber)) {
        messages.push({
            rawMessage,
            headers: await parseMailHeaders(rawMessage),
            extraction: await runExtraction(context, rawMessage, attemptNumber),
        });
    }
    return messages;
}

/** The raw message is kept in the item's directory, so deleting the item deletes it. */
async function storeItemContent(
    context: ServerContext,
    item: Item,
    { rawMessage, extraction }: ParsedMessage,
): Promise<void> {
    try {
        await writeDataFile(getRawMailPath(context.config, item), rawMessage);
        if (extraction.ok) await completeItem(context, item, extraction.value.article);
        else await failItem(context, item, extraction.cause);
    } finally {
        await deleteOrphanedFiles(context, item);
    }
}

/** Turns a stored message into one item per newsletter in it. */
export async function processMail(
    context: ServerContext,
    mailId: string,
    attemptNumber: number,
): Promise<void> {
    const { config, database } = context;
    const [mail] = await database.select().from(inboundMails).where(eq(inboundMails.id, mailId));
    if (!mail || mail.isProcessed) return;

    const spoolFilePath = getSpoolFilePath(config, mail);
    const messages = await parseMessages(context, await readFile(spoolFilePath), attemptNumber);
    const itemIds = mail.itemIds ?? (await insertMailItems(database, mail, messages));
    for (const item of await database.select().from(items).where(inArray(items.id, itemIds))) {
        const message = messages[itemIds.indexOf(item.id)];
        if (message) await storeItemContent(context, item, message);
    }
    await database.transaction(async (transaction) => {
        await transaction
            .update(inboundMails)
            .set({ isProcessed: true })
            .where(eq(inboundMails.id, mailId));
        await enqueueDirectoryDeletion(transaction, config, path.dirname(spoolFilePath));
    });
}
