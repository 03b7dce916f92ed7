import path from 'node:path';
import type { ServerConfig } from '../config/serverConfig.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { computeSha256 } from '../security/secrets.js';
import type { ServerContext } from '../serverContext.js';
import { getUserDirectory, writeDataFile } from '../storage/dataFiles.js';
import { parseMailHeaders } from './mailHeaders.js';
import { inboundMails, type InboundMail } from './newsletterTables.js';

/** Where a raw message waits until its items exist. It is alone in its directory. */
export function getSpoolFilePath(
    config: ServerConfig,
    { userId, messageKey }: InboundMail,
): string {
    return path.join(getUserDirectory(config, userId), 'spool', messageKey, 'message.eml');
}

/** mailparser finds no header in mail that starts with a byte order mark or ends lines with CR. */
function normalizeMessage(receivedMessage: Buffer): Buffer {
    const text = receivedMessage.toString('latin1');
    return Buffer.from(text.replace(/^\xEF\xBB\xBF/, '').replace(/\r(?!\r?\n)/g, '\n'), 'latin1');
}

/** Resolves once the message is on disk and its job is committed, or if it is a duplicate. */
export async function storeMail(
    { config, database }: ServerContext,
    userId: string,
    receivedMessage: Buffer,
): Promise<void> {
    const rawMessage = normalizeMessage(receivedMessage);
    const { messageId, subject } = await parseMailHeaders(rawMessage);
    // Some senders give every message the same Message-ID.
    const messageKey = computeSha256(messageId ? messageId + subject : rawMessage);
    await database.transaction(async (transaction) => {
        const [mail] = await transaction
            .insert(inboundMails)
            .values({ userId, messageKey })
            .onConflictDoNothing()
            .returning();
        if (!mail) return;
        await writeDataFile(getSpoolFilePath(config, mail), rawMessage);
        await enqueueJob(transaction, 'processMail', mail.id);
    });
}
