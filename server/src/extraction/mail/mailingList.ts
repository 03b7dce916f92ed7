import type { ParsedMail } from 'mailparser';
import { parseWebUrl } from '../../articles/safeValues.js';

/** Returns the identifier in `List-Id`, without its description (RFC 2919). */
export function getListId(mail: ParsedMail): string | null {
    const value = getRawHeader(mail, 'list-id');
    return (/<([^<>]+)>/.exec(value)?.[1] ?? value).trim() || null;
}

/** Returns the HTTPS URL in `List-Post`, where some services give the post's own page. */
export function getListPostUrl(mail: ParsedMail): string | null {
    const [, url = ''] = /<(https:[^<>]+)>/.exec(getRawHeader(mail, 'list-post')) ?? [];
    return parseWebUrl(url)?.href ?? null;
}

function getRawHeader(mail: ParsedMail, name: string): string {
    const header = mail.headerLines.find(({ key }) => key === name);
    return header?.line.slice(header.line.indexOf(':') + 1) ?? '';
}
