import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import * as feedsmith from 'feedsmith';
import { countOccurrences } from '../countOccurrences.js';
import { normalizeLabel } from '../createArticle.js';
import type { FetchedPage } from '../extractionTasks.js';
import { parseCharset } from '../parseCharset.js';
import { createEntry, resolveBaseUrl, resolveLink } from './createEntry.js';
import { convertToPlainText } from './feedText.js';
import { listFeedLinks } from './listFeedLinks.js';
import type { FeedDocument, FeedEntry, ParsedFeed } from './parsedFeed.js';
import { readFeedFields, type FeedFields } from './readFeedFields.js';

const ROOT_TAG_PATTERN = /<(\w+)/;
/** Matches a CDATA section, so that it is skipped, or a `<` that cannot start markup. */
const BARE_ANGLE_BRACKET_PATTERN = /<!\[CDATA\[.*?(?:\]\]>|$)|<(?![\p{L}_/!?])/gsu;

/** The document's own declaration outranks the header, which is often a web server's default. */
function decodeFeed({ bytes, contentType }: FetchedPage): string {
    return decodeBuffer(Buffer.from(bytes), {
        defaultEncoding: isUtf8(bytes) ? 'utf-8' : parseCharset(contentType),
    });
}

function escapeBareAngleBrackets(text: string): string {
    const isJson = text.trimStart().startsWith('{');
    return isJson
        ? text
        : text.replace(BARE_ANGLE_BRACKET_PATTERN, (match) => (match === '<' ? '&lt;' : match));
}

function parseAnyFormat(text: string): feedsmith.AnyFeed | null {
    try {
        // feedsmith's own detection takes an Atom feed for RSS if an entry quotes an <rss> tag.
        return ROOT_TAG_PATTERN.exec(text)?.[1] === 'feed'
            ? { format: 'atom', feed: feedsmith.parseAtomFeed(text) }
            : feedsmith.parseFeed(text);
    } catch {
        return null;
    }
}

/** A page that several entries link to, such as a changelog, is the full text of none of them. */
function keepBodiesOfSharedPages(entries: FeedEntry[]): FeedEntry[] {
    const pageUrls = entries.map(({ url }) => url?.split('#')[0]);
    const entryCounts = countOccurrences(pageUrls);
    return entries.map((entry, index) => ({
        ...entry,
        isSummary: entry.isSummary && entryCounts.get(pageUrls[index]) === 1,
    }));
}

function createFeed(fields: FeedFields, feedUrl: string): ParsedFeed {
    const baseUrl = resolveBaseUrl(fields.xmlBase, feedUrl);
    return {
        kind: fields.kind,
        title: normalizeLabel(convertToPlainText(fields.title)),
        siteUrl: resolveLink(fields.link, baseUrl),
        entries: keepBodiesOfSharedPages(
            fields.entries.map((entry) => createEntry(entry, fields, baseUrl)),
        ),
    };
}

/** Parses RSS, RDF, Atom or JSON Feed. */
export function parseFeed(page: FetchedPage): FeedDocument {
    const text = decodeFeed(page);
    const parsed = parseAnyFormat(escapeBareAngleBrackets(text));
    return parsed
        ? { feed: createFeed(readFeedFields(parsed), page.url), linkedFeedUrls: [] }
        : { feed: null, linkedFeedUrls: listFeedLinks(text, page.url) };
}
