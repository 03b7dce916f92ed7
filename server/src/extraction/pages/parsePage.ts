import { MAX_ELEMENT_COUNT, parseHtmlNodes } from '../../articles/htmlNodes.js';
import { ExtractionError } from '../extractionError.js';
import { countCharacters, createDocument } from '../html/dom.js';
import { pruneMenus } from './pruneMenus.js';
import { pruneSurroundings } from './pruneSurroundings.js';

/** About a million words. */
const MAX_CHARACTER_COUNT = 5_000_000;

const COMMENT_PATTERN = /<!(?=--).*?(?:-->|$)/;
/** A script or style element, unless it holds metadata or TeX. */
const CODE_PATTERN =
    /<(?<name>script|style)(?![^<>]*(?:ld\+json|math\/tex))(?:\s[^<>]*)?(?<!\/)>.*?(?:<\/\k<name>\s*>|$)/;
/** Tags without content whose attributes are long. */
const RESOURCE_TAG_PATTERN = /<(?:link|path)\s[^<>]*>/;
/** Most `<meta>` tags are for browsers, advertisers and analytics. */
const UNUSED_META_PATTERN =
    /<meta\s(?![^>]*(?:author|creator|title|site_name|pub|locale|:image["'\s]))(?:[^<>"]|"[^<>"]*")*>/;
/** Matched so that markup inside an attribute value is skipped. */
const START_TAG_PATTERN = /(?<startTag><[a-z][^>=]*(?:=(?:"[^"]*")?[^>=]*)*)/;
const TOKEN_PATTERN = new RegExp(
    [COMMENT_PATTERN, CODE_PATTERN, RESOURCE_TAG_PATTERN, UNUSED_META_PATTERN, START_TAG_PATTERN]
        .map(({ source }) => source)
        .join('|'),
    'gis',
);

/**
 * Parses a web page without its scripts, styles, menus and sidebars. They are most of its bytes and
 * nodes, so they are omitted early for speed. Sanitizing does not depend on this.
 */
export function parsePage(html: string, pageUrl: URL): Document {
    const nodes = parseHtmlNodes(html.replace(TOKEN_PATTERN, '$<startTag>'), MAX_ELEMENT_COUNT);
    pruneSurroundings(nodes);
    pruneMenus(nodes, pageUrl.hostname);
    const document = createDocument(nodes);
    if (countCharacters(document.body, MAX_CHARACTER_COUNT) > MAX_CHARACTER_COUNT) {
        throw new ExtractionError('too_large');
    }
    return document;
}
