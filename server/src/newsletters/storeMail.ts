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

/** Resolves once the message is on disk and its job is committed, or if it is a duplicate. */
export async function storeMail(
    { config, database }: ServerContext,
    userId: string,
    rawMessage: Buffer,
): Promise<void> {
    const { messageId } = await parseMailHeaders(rawMessage);
    const messageKey = computeSha256(messageId || rawMessage);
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
