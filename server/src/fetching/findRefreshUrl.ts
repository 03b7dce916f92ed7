import { DomUtils, parseDocument } from 'htmlparser2';
import { parseWebUrl } from '../items/parseLink.js';
import type { FetchedResource } from './urlFetcher.js';

/** A page that only redirects is short, so parsing it is cheap enough for the server's process. */
const MAX_PARSED_BYTES = 16_384;
/** A longer delay is a session timeout or a periodic reload. */
const MAX_REDIRECT_DELAY_SECONDS = 5;
const REFRESH_URL_PATTERN = /url\s*=\s*['"]?([^'"]+)/i;

/** Returns the target of the page's `<meta http-equiv="refresh">`, or null if it has none. */
export function findRefreshUrl({
    bytes,
    url,
}: Pick<FetchedResource, 'bytes' | 'url'>): string | null {
    const element = DomUtils.findOne(
        ({ name, attribs }) =>
            name === 'meta' && attribs['http-equiv']?.toLowerCase() === 'refresh',
        parseDocument(bytes.toString('utf8', 0, MAX_PARSED_BYTES)),
    );
    const content = element?.attribs.content ?? '';
    if (Number.parseFloat(content) > MAX_REDIRECT_DELAY_SECONDS) return null;
    const target = REFRESH_URL_PATTERN.exec(content)?.[1];
    return target ? parseWebUrl(target, url) : null;
}
