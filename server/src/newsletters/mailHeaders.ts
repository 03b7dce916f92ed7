import { simpleParser, type HeaderLines } from 'mailparser';
import { toSingleLine } from '../database/storableText.js';
import { parseWebUrl } from '../items/parseLink.js';

const MAX_HEADER_BYTES = 256 * 1024;
const MAX_ADDRESS_LENGTH = 254;

export interface UnsubscribeLink {
    unsubscribeUrl: string;
    hasOneClickUnsubscribe: boolean;
}

export interface MailHeaders {
    messageId: string | undefined;
    subject: string;
    senderAddress: string;
    senderName: string;
    unsubscribeLink: UnsubscribeLink | undefined;
}

function parseUnsubscribeLink(headerLines: HeaderLines): UnsubscribeLink | undefined {
    const line = headerLines.find(({ key }) => key === 'list-unsubscribe')?.line ?? '';
    const [, link = ''] = /<(https?:[^<>]+)>/i.exec(line.replace(/\s/g, '')) ?? [];
    const unsubscribeUrl = parseWebUrl(link);
    const hasOneClickUnsubscribe = headerLines.some(({ key }) => key === 'list-unsubscribe-post');
    return unsubscribeUrl ? { unsubscribeUrl, hasOneClickUnsubscribe } : undefined;
}

/** Parses only the header section, which is cheap enough for the server's own process. */
export async function parseMailHeaders(rawMessage: Uint8Array): Promise<MailHeaders> {
    const head = Buffer.from(rawMessage.subarray(0, MAX_HEADER_BYTES)).toString('latin1');
    const [section = ''] = head.split(/\n\r?\n/, 1);
    const {
        messageId,
        subject = '',
        from,
        headerLines,
    } = await simpleParser(Buffer.from(`${section}\n\n`, 'latin1'));
    const sender = from?.value[0];
    const senderAddress =
        toSingleLine(sender?.address ?? '', MAX_ADDRESS_LENGTH) || 'Unknown sender';
    return {
        messageId,
        subject,
        senderAddress,
        senderName: sender?.name || senderAddress,
        unsubscribeLink: parseUnsubscribeLink(headerLines),
    };
}
