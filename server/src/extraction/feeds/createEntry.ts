import { decodeHTMLStrict, escapeUTF8 } from 'entities';
import { parseWebUrl } from '../../articles/safeValues.js';
import { normalizeLabel } from '../createArticle.js';
import { convertToHtml, convertToPlainText, stripTags } from './feedText.js';
import type { FeedEntry } from './parsedFeed.js';
import { parseFeedDate } from './parseFeedDate.js';
import type { EntryFields, FeedFields } from './readFeedFields.js';

const MAX_DERIVED_TITLE_LENGTH = 80;
const ENDING_HTML_LENGTH = 1000;
const TRUNCATION_PATTERNS = [
    /(?:…|\.\.\.)$/,
    // WordPress may add "The post … appeared first on …" after its marker.
    /\[(?:…|\.\.\.)\](?: The post .*)?$/,
    /\b(?:Read [Mm]ore|(?:Continue|Keep) [Rr]eading|Read the (?:rest|full))\b.{0,100}$/,
];

/** Applies an `xml:base` value, which may itself be relative, to the enclosing base URL. */
export function resolveBaseUrl(xmlBase: string | undefined, parentBaseUrl: string): string {
    return resolveLink(xmlBase, parentBaseUrl) ?? parentBaseUrl;
}

export function resolveLink(link: string | undefined, baseUrl: string): string | null {
    return link ? (parseWebUrl(link, baseUrl)?.href ?? null) : null;
}

function isTruncated(html: string): boolean {
    const ending = stripTags(html.slice(-ENDING_HTML_LENGTH));
    return TRUNCATION_PATTERNS.some((pattern) => pattern.test(ending));
}

function deriveTitle(html: string): string {
    const text = stripTags(html);
    if (text.length <= MAX_DERIVED_TITLE_LENGTH) return text;
    return `${text.slice(0, MAX_DERIVED_TITLE_LENGTH).replace(/ \S*$/, '')}…`;
}

export function createEntry(fields: EntryFields, feed: FeedFields, feedBaseUrl: string): FeedEntry {
    const baseUrl = resolveBaseUrl(fields.xmlBase, feedBaseUrl);
    const url = resolveLink(fields.link, baseUrl);
    const content = convertToHtml(fields.content);
    const body = content || convertToHtml(fields.summary);
    // Without a <base> element, the body's relative URLs resolve against the entry's link.
    const needsBase = !url || feed.xmlBase || fields.xmlBase || fields.bodyXmlBase;
    const baseElement = needsBase
        ? `<base href="${escapeUTF8(resolveBaseUrl(fields.bodyXmlBase, baseUrl))}">`
        : '';
    return {
        guid: fields.guid ?? null,
        url,
        title: normalizeLabel(convertToPlainText(fields.title)) ?? deriveTitle(body),
        author: normalizeLabel(decodeHTMLStrict(fields.author ?? '')),
        publishedAt: parseFeedDate(fields.date),
        html: body ? `<html lang="${escapeUTF8(feed.language ?? '')}">${baseElement}${body}` : null,
        isSummary: url !== null && body !== '' && (!content || isTruncated(content)),
    };
}
