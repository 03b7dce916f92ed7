import path from 'node:path';
import { z } from 'zod';
import { getUser } from '../accounts/accountQueries.js';
import type { ServerContext } from '../serverContext.js';
import { DeviceError, type DeviceFailureCause } from './deviceError.js';
import type { Device } from './deviceTables.js';

const SMTP_FIRST_PERMANENT_FAILURE_CODE = 500;
const SMTP_SIZE_EXCEEDED_CODE = 552;

/** The properties of a Nodemailer error that the relay's reply caused. */
const smtpReplySchema = z.object({ command: z.string(), responseCode: z.number() });

interface EpubMessage {
    /** Determines the `Message-ID`, by which a recipient can discard a repeated message. */
    messageKey: string;
    /** Kindle shows it as the title. */
    fileName: string;
    /** A file at `path` is streamed; encoding `content` takes several times its size in memory. */
    source: { path: string } | { content: Buffer };
}

function getFailureCause(error: unknown): DeviceFailureCause {
    const { data: reply } = smtpReplySchema.safeParse(error);
    if (!reply || reply.responseCode < SMTP_FIRST_PERMANENT_FAILURE_CODE) return 'mail_unavailable';
    if (reply.command === 'RCPT TO') return 'address_rejected';
    return reply.responseCode === SMTP_SIZE_EXCEEDED_CODE ? 'too_large' : 'mail_unavailable';
}

/** Mails an EPUB from the user's own sender address. */
export async function mailEpub(
    { config, database, mailTransport }: ServerContext,
    { id, userId, address }: Device,
    { messageKey, fileName, source }: EpubMessage,
): Promise<void> {
    if (!address) throw new Error(`Device id=${id} has no address`);
    const { senderAddress } = await getUser(database, userId);
    const title = path.parse(fileName).name;
    try {
        await mailTransport.sendMail({
            messageId: `<${messageKey}@${config.mailDomain}>`,
            from: { name: 'Inkfold', address: senderAddress },
            to: address,
            subject: title,
            text: `${title} is attached.`,
            attachments: [{ ...source, filename: fileName, contentType: 'application/epub+zip' }],
        });
    } catch (error) {
        throw new DeviceError(
            getFailureCause(error),
            `The relay did not accept fileName=${fileName}`,
            { cause: error },
        );
    }
}
