import type { ArticleTree, Block, Footnote } from './articleTree.js';
import {
    findElement,
    getAttribute,
    isElement,
    parseHtmlNodes,
    type HtmlNode,
} from './htmlNodes.js';
import { readBlocks } from './readBlocks.js';
import { isEndnotesSection } from './readInlines.js';

/**
 * Converts any HTML to the article format, and the output of `renderArticleHtml` without loss.
 * This is the sanitizer: the tree cannot represent anything that is not allow-listed.
 * Throws `NestingLimitError` for more than 512 levels of elements.
 */
export function parseArticleHtml(html: string): ArticleTree {
    const nodes = parseHtmlNodes(html);
    const noteBlocksByHref = readNotes(nodes);
    const footnotesByHref = new Map<string, Footnote>();

    function resolveFootnote(href: string): number | null {
        const blocks = noteBlocksByHref.get(href);
        if (!blocks) return null;
        const footnote = footnotesByHref.get(href) ?? { number: footnotesByHref.size + 1, blocks };
        footnotesByHref.set(href, footnote);
        return footnote.number;
    }

    const blocks = readBlocks(nodes, { marks: [], containerDepth: 0, resolveFootnote });
    return { blocks, footnotes: [...footnotesByHref.values()] };
}

function readNotes(nodes: HtmlNode[]): Map<string, Block[]> {
    const section = findElement(nodes, isEndnotesSection);
    const list = findElement(section?.childNodes ?? [], ({ tagName }) => tagName === 'ol');
    const noteBlocksByHref = new Map<string, Block[]>();
    for (const note of list?.childNodes.filter(isElement) ?? []) {
        // A reference inside a note stays text, so notes never nest.
        const context = { marks: [], containerDepth: 1, resolveFootnote: () => null };
        const blocks = readBlocks(note.childNodes, context);
        if (blocks.length > 0) noteBlocksByHref.set(`#${getAttribute(note, 'id')}`, blocks);
    }
    return noteBlocksByHref;
}
