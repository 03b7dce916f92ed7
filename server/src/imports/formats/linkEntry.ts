import { parseLink, parseWebUrl } from '../../items/parseLink.js';
import { createFailedEntry, type ArticleEntry, type ImportEntry } from '../importEntries.js';

/** Returns the entry for an exported link, which fails if its `url` is not a web address. */
export function createLinkEntry(link: Omit<ArticleEntry, 'kind'>): ImportEntry {
    const url = link.url && (parseWebUrl(link.url.trim()) ?? parseLink(link.url));
    return url ? { ...link, kind: 'article', url } : createFailedEntry('invalid_url', link);
}
