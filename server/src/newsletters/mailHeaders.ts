import { simpleParser } from 'mailparser';
import { toSingleLine } from '../database/storableText.js';
import { parseWebUrl } from '../items/parseLink.js';

const MAX_HEADER_BYTES = 256 * 1024;
const MAX_ADDRESS_LENGTH = 254;

export interface MailHeaders {
    messageId: string | undefined;
    subject: string;
    senderAddress: string;
    senderName: string;
    unsubscribeUrl: string | undefined;
}

/** Parses only the header section, which is cheap enough for the server's own process. */
export async function parseMailHeaders(rawMessage: Buffer): Promise<MailHeaders> {
    const [section = ''] = rawMessage.toString('latin1', 0, MAX_HEADER_BYTES).split(/\n\r?\n/, 1);
    const {
        messageId,
        subject = '',
        from,
        headerLines,
    } = await simpleParser(Buffer.from(`${section}\n\n`, 'latin1'));
    const sender = from?.value[0];
    const senderAddress =
        toSingleLine(sender?.address ?? '', MAX_ADDRESS_LENGTH) || 'Unknown sender';
    const unsubscribeLine = headerLines.find(({ key }) => key === 'list-unsubscribe')?.line ?? '';
    const [, unsubscribeUrl = ''] = /<\s*(https?:[^<>]+)>/i.exec(unsubscribeLine) ?? [];
    return {
        messageId,
        subject,
        senderAddress,
        senderName: sender?.name || senderAddress,
        unsubscribeUrl: parseWebUrl(unsubscribeUrl.replace(/\s/g, '')) ?? undefined,
    };
}
