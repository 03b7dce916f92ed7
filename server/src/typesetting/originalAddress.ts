import { sanitizeLinkUrl } from '../articles/safeValues.js';
import type { IssueArticle } from './issueContent.js';
import { truncateText } from './normalizeLabels.js';

const MAX_PRINTED_LENGTH = 180;

export interface OriginalAddress {
    href: string;
    text: string;
}

/** Returns the address printed at the end of `article`, or null if it has no usable one. */
export function getOriginalAddress({ url }: IssueArticle): OriginalAddress | null {
    const href = url && sanitizeLinkUrl(url);
    return href ? { href, text: truncateText(href, MAX_PRINTED_LENGTH) } : null;
}
