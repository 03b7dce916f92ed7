import { decodeHTMLStrict } from 'entities';
import { createFailedEntry, type ImportEntry } from '../importEntries.js';
import type { ImportFile } from '../importFiles.js';
import { readMarkup, readMarkupEvents, type MarkupAttributes } from './markupEvents.js';

const FEED_TYPE_PATTERN = /^(?:rss|atom|json)/i;
const EMBEDDED_TAG_PATTERN = /<(?!opml|outline)[a-z]+ [\w-]+="[^<>]*>/gi;

/** Some readers copy a description's HTML into its attribute, where a quote would end the tag. */
function escapeEmbeddedQuotes(opml: string): string {
    return opml.replace(EMBEDDED_TAG_PATTERN, (tag) => tag.replaceAll('"', '&quot;'));
}

/** Readers that store a feed's title as HTML export it escaped twice. */
function getOutlineTitle({ text, title }: MarkupAttributes): string | null {
    return decodeHTMLStrict(text?.trim() || title?.trim() || '') || null;
}

/** Returns undefined for a group or a note, and an empty string for a feed without an address. */
function getFeedUrl({ xmlurl, url, htmlurl, type = '' }: MarkupAttributes): string | undefined {
    return FEED_TYPE_PATTERN.test(type) ? xmlurl || url || htmlurl || '' : xmlurl;
}

function getFolderName(ancestors: MarkupAttributes[]): string | null {
    const groups = ancestors.filter((ancestor) => !ancestor.xmlurl);
    return groups.map(getOutlineTitle).filter(Boolean).join(' / ') || null;
}

export async function* readOpml(file: ImportFile): AsyncGenerator<ImportEntry> {
    const openOutlines: MarkupAttributes[] = [];
    let lastOpenedOutline: MarkupAttributes | undefined;

    for await (const event of readMarkupEvents(escapeEmbeddedQuotes(await readMarkup(file)))) {
        if (event.type === 'open' && event.name === 'outline') {
            openOutlines.push(event.attributes);
            lastOpenedOutline = event.attributes;
        } else if (event.type === 'close' && event.name === 'outline') {
            const outline = openOutlines.pop() ?? {};
            // Some readers give their groups `type="rss"` or an empty `xmlUrl`.
            const isGroup = outline !== lastOpenedOutline && !outline.xmlurl;
            const url = getFeedUrl(outline);
            if (isGroup || url === undefined) continue;
            const folderName = getFolderName(openOutlines);
            yield {
                kind: 'feed',
                url: url.trim(),
                title: getOutlineTitle(outline),
                folderName,
                muted: false,
            };
        } else if (event.type === 'close' && event.name === 'opml' && event.isImplied) {
            yield createFailedEntry('file_damaged');
        }
    }
}
