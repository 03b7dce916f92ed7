import { decodeHTML } from 'entities';
import type { ArticleTree, Block } from '../articles/articleTree.js';
import { sanitizeText } from '../articles/safeValues.js';

const BLOCK_TAG_PATTERN = /<\/?(?:p|h\d|li|t[dh]|pre|br|caption|figcaption|blockquote)\b[^<>]*>/;
const TAG_PATTERN = /<[^<>]*>/g;

/** The fallback for an article that fails to typeset. It needs no parser, so it cannot fail. */
export function readPlainParagraphs(html: string): ArticleTree {
    const blocks = html
        .split(BLOCK_TAG_PATTERN)
        .map((fragment) => sanitizeText(decodeHTML(fragment.replace(TAG_PATTERN, ''))).trim())
        .filter((text) => text !== '')
        .map((text): Block => ({ type: 'paragraph', children: [{ type: 'text', text }] }));
    return { blocks, footnotes: [] };
}
