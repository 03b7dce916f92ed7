import { getBlockText, isBoldParagraph } from '../../articles/articleText.js';
import type { Block } from '../../articles/articleTree.js';

const MAX_SHORT_TABLE_ROW_COUNT = 9;
const MAX_SHORT_TABLE_LENGTH = 400;
/** A floating figure cannot break, so its caption must fit on the page with the image. */
const MAX_FLOAT_CAPTION_LENGTH = 300;
/** About the text that a figure passes when it moves to the top or bottom of its page. */
const FLOAT_CLEARANCE_LENGTH = 600;
const MAX_LEAD_IN_LENGTH = 160;
/** About two lines. */
const MAX_SIGN_OFF_LENGTH = 140;
const MAX_SIGN_OFF_BLOCK_COUNT = 3;
/** A longer paragraph would leave half a page empty by moving to the next one. */
const MAX_STICKY_PARAGRAPH_LENGTH = 900;

/** Whether `table` is certain to fit on one page, so that it can be kept whole. */
export function isShortTable(table: Extract<Block, { type: 'table' }>): boolean {
    return (
        table.rows.length <= MAX_SHORT_TABLE_ROW_COUNT &&
        getBlockText(table).length <= MAX_SHORT_TABLE_LENGTH &&
        table.rows.flat().every(({ blocks }) => blocks.length <= 1 && blocks.every(isRunningText))
    );
}

/** Whether the figure at `figureIndex` can move without passing a heading or another figure. */
export function canFloat(blocks: Block[], figureIndex: number): boolean {
    const figure = blocks[figureIndex];
    if (!figure || getBlockText(figure).length > MAX_FLOAT_CAPTION_LENGTH) return false;
    return hasClearance(blocks, figureIndex, -1) && hasClearance(blocks, figureIndex, 1);
}

/**
 * Whether the block at `index` is a paragraph that stays on the page of the next block: it announces
 * a block such as a list, or it precedes a sign-off, which would be alone on the last page.
 */
export function isStickyParagraph(blocks: Block[], index: number): boolean {
    const [block, nextBlock] = blocks.slice(index, index + 2);
    if (!block || !nextBlock || !isRunningText(block) || isBoldParagraph(block)) return false;
    const text = getBlockText(block);
    if (precedesSignOff(blocks, index)) return text.length <= MAX_STICKY_PARAGRAPH_LENGTH;
    return text.endsWith(':') && text.length <= MAX_LEAD_IN_LENGTH && !isRunningText(nextBlock);
}

function precedesSignOff(blocks: Block[], index: number): boolean {
    if (blocks.length - index - 1 > MAX_SIGN_OFF_BLOCK_COUNT) return false;
    const ending = blocks.slice(index + 1);
    return (
        ending.every(({ type }) => type === 'paragraph' || type === 'thematicBreak') &&
        ending.map(getBlockText).join('').length <= MAX_SIGN_OFF_LENGTH
    );
}

function hasClearance(blocks: Block[], figureIndex: number, step: 1 | -1): boolean {
    let textLength = 0;
    for (let index = figureIndex + step; textLength < FLOAT_CLEARANCE_LENGTH; index += step) {
        const block = blocks[index];
        if (!block || !isRunningText(block)) return false;
        textLength += getBlockText(block).length;
    }
    return true;
}

function isRunningText(block: Block): boolean {
    return block.type === 'paragraph' && !getBlockText(block).includes('\n');
}
