import { getBlockText, isBoldParagraph } from '../articles/articleText.js';
import { HEADING_LEVELS, type ArticleTree, type Block } from '../articles/articleTree.js';
import { parseArticleHtml } from '../articles/parseArticleHtml.js';
import { renderArticleHtml } from '../articles/renderArticleHtml.js';

/** A repeated title may follow a logo, a lead image, a section label or a date. */
const MAX_TITLE_INDEX = 5;

/** Removes a repeated `title`, repeated images and stray rules; repairs headings and headers. */
export function tidyTree(tree: ArticleTree, title: string | null): ArticleTree {
    const blocks = removeRepeatedTitle(tree.blocks, title ?? '').map(markHeaderRow);
    return renumberFootnotes({ ...tree, blocks: promoteHeadings(removeRedundantBlocks(blocks)) });
}

/** Returns only the lowercase letters and digits of `text`, for comparing titles. */
export function getComparisonKey(text: string): string {
    return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function removeRepeatedTitle(blocks: Block[], title: string): Block[] {
    const titleKey = getComparisonKey(title);
    if (titleKey === '') return blocks;
    const remainingBlocks = blocks.filter(
        (block, index) =>
            index > MAX_TITLE_INDEX ||
            !('children' in block) ||
            getComparisonKey(getBlockText(block)) !== titleKey,
    );
    return remainingBlocks.length > 0 ? remainingBlocks : blocks;
}

function removeRedundantBlocks(blocks: Block[]): Block[] {
    const lastContentIndex = blocks.findLastIndex(({ type }) => type !== 'thematicBreak');
    return blocks.slice(0, lastContentIndex + 1).filter((block, index) => {
        const [previous, next] = [blocks[index - 1], blocks[index + 1]];
        if (block.type === 'thematicBreak') return previous && previous.type !== 'thematicBreak';
        if (block.type !== 'figure' || next?.type !== 'figure') return true;
        return block.image.src !== next.image.src || block.caption.length > 0;
    });
}

/** Most editors have no header cells, so authors make the first row of a table bold. */
function markHeaderRow(block: Block): Block {
    if (block.type !== 'table') return block;
    const [firstRow = [], ...otherRows] = block.rows;
    const cellBlocks = firstRow.flatMap((cell) => cell.blocks);
    if (cellBlocks.length === 0 || !cellBlocks.every(isBoldParagraph)) return block;
    const headerRow = firstRow.map((cell) => ({ ...cell, isHeader: true }));
    return { ...block, rows: [headerRow, ...otherRows] };
}

/** Parsing drops a footnote whose reference was removed with its block, and numbers the rest. */
function renumberFootnotes(tree: ArticleTree): ArticleTree {
    return tree.footnotes.length > 0 ? parseArticleHtml(renderArticleHtml(tree)) : tree;
}

function promoteHeadings(blocks: Block[]): Block[] {
    const usedLevels = HEADING_LEVELS.filter((level) =>
        blocks.some((block) => block.type === 'heading' && block.level === level),
    );
    return blocks.map((block) =>
        block.type === 'heading'
            ? { ...block, level: HEADING_LEVELS[usedLevels.indexOf(block.level)] ?? block.level }
            : block,
    );
}
