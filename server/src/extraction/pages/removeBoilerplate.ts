import { getBlockText, getInlineText } from '../../articles/articleText.js';
import type { Block, Inline } from '../../articles/articleTree.js';
import { endsSentence } from '../documents/textBlocks.js';

const MIN_PROSE_LENGTH = 100;
const MAX_LABEL_LENGTH = 60;
const MAX_PROMOTION_LENGTH = 300;
const MIN_TEASER_LINK_RATIO = 0.7;
/** No rule removes more than this share of the text: beyond it, the match is the article. */
const MAX_REMOVED_SHARE = 0.35;

const CLOSING_LABEL_PATTERN =
    /^(?:related(?: \w+)?|more (?:from .*|like this|.*(?:stories|articles|posts))|you (?:may|might) also.*|(?:recommended|recent|latest|popular|similar) (?:for you|\w+s)|read (?:next|more)|up next|trending(?: now)?|about the authors?|(?:\d+ )?comments|leave a (?:comment|reply)|share(?: this.*)?|tags)\W*$/i;
const INTERFACE_LABEL_PATTERN =
    /^\W*(?:advert|advertisement\b.*|sponsored|(?:article|story) continues.*|(?:table of )?contents|loading|skip to .*|(?:subscribe|sign up)(?: now)?|(?:learn|read) more)\W*$/i;
const CROSS_REFERENCE_PATTERN =
    /^\W*(?:related(?: \w+)?|(?:read|see) (?:also|more|next)|also (?:read|see)|read|more|don.t miss)\s*[:|]/i;
const PROMOTION_PATTERN =
    /\b(?:sign up|subscribe)\b.{0,60}\b(?:our|my)\b.{0,30}\bnewsletters?\b|^(?:click here to )?(?:sign up|subscribe) (?:for|to)\b.*\b(?:newsletter|inbox)|\b(?:contains?|uses?|includes?) affiliate links|\b(?:we|I) may (?:earn|receive) an? (?:\w+ )?commission|^follow (?:us|@).{0,40} on |all rights reserved/i;
const BYLINE_PATTERN =
    /^(?:by|written by|posted|published|updated|last updated)\b|\b(?:19|20)\d\d\b|\d:\d\d|\b\d+ min/i;

/** Removes what remains of the page around and inside an article that `hostname` published. */
export function removeBoilerplate(blocks: Block[], hostname: string): Block[] {
    const rules: ((blocks: Block[]) => Block[])[] = [
        removeClosingSections,
        (input) => removeTeasers(input, hostname),
        (input) => input.filter((block) => !isPromotion(block)),
        removeOpeningLabels,
        removeTrailingHeadings,
    ];
    return rules.reduce((input, applyRule) => {
        const output = applyRule(input);
        return measureText(output) >= measureText(input) * (1 - MAX_REMOVED_SHARE) ? output : input;
    }, blocks);
}

/** Cuts at a heading such as "Related posts" that is near the end. */
function removeClosingSections(blocks: Block[]): Block[] {
    const maxLength = measureText(blocks) * MAX_REMOVED_SHARE;
    const endIndex = blocks.findIndex(
        (block, index) =>
            block.type === 'heading' &&
            isLabel(block, CLOSING_LABEL_PATTERN) &&
            measureText(blocks.slice(index)) <= maxLength &&
            blocks.slice(index).filter(isProse).length <= 3,
    );
    return endIndex === -1 ? blocks : blocks.slice(0, endIndex);
}

/** Removes blocks that only link to other pages of the site, and the label above them. */
function removeTeasers(blocks: Block[], hostname: string): Block[] {
    const isTeaser = blocks.map((block, index) => {
        const linkedLength = measureLinks(listInlines(block), hostname);
        const nextBlocks = blocks.slice(index + 1, index + 3);
        if (block.type === 'heading' && nextBlocks.some(isProse)) return false;
        return linkedLength > measureText([block]) * MIN_TEASER_LINK_RATIO;
    });
    return blocks.filter((block, index) => {
        const introducesTeaser =
            isTeaser[index + 1] &&
            isLabel(block, /[^.!?]$|\.\.\.$/) &&
            (blocks[index + 1]?.type === 'list' || isTeaser[index + 2]);
        return !isTeaser[index] && !introducesTeaser;
    });
}

function isPromotion(block: Block): boolean {
    if (isLabel(block, INTERFACE_LABEL_PATTERN)) return true;
    const text = getBlockText(block);
    if (block.type !== 'paragraph' || text.length > MAX_PROMOTION_LENGTH) return false;
    return (
        isLabel(block, CLOSING_LABEL_PATTERN) ||
        PROMOTION_PATTERN.test(text) ||
        CROSS_REFERENCE_PATTERN.test(text)
    );
}

/** Removes the byline, date and reading time above the first paragraph of prose. */
function removeOpeningLabels(blocks: Block[]): Block[] {
    const proseIndex = blocks.findIndex(isProse);
    return blocks.filter((block, index) => {
        if (index >= proseIndex || block.type !== 'paragraph') return true;
        const text = getBlockText(block);
        return (
            endsSentence(text) ||
            !(BYLINE_PATTERN.test(text) || /^\S+(?: \S+){0,2}(?<![,:])$/.test(text))
        );
    });
}

function removeTrailingHeadings(blocks: Block[]): Block[] {
    return blocks.slice(
        0,
        blocks.findLastIndex(({ type }) => type !== 'heading' && type !== 'thematicBreak') + 1,
    );
}

function isProse(block: Block): boolean {
    return block.type === 'paragraph' && getBlockText(block).length >= MIN_PROSE_LENGTH;
}

function isLabel(block: Block, pattern: RegExp): boolean {
    const text = 'children' in block ? getBlockText(block) : '';
    return text.length <= MAX_LABEL_LENGTH && pattern.test(text);
}

function listInlines(block: Block): Inline[] {
    if (block.type === 'list') return block.items.flat().flatMap(listInlines);
    return 'children' in block ? block.children : [];
}

function measureLinks(inlines: Inline[], hostname: string): number {
    return inlines.reduce((length, inline) => {
        if (inline.type === 'styled') return length + measureLinks(inline.children, hostname);
        const isInternal = inline.type === 'link' && new URL(inline.href).hostname === hostname;
        return isInternal ? length + getInlineText(inline.children).length : length;
    }, 0);
}

function measureText(blocks: Block[]): number {
    return blocks.reduce((length, block) => length + getBlockText(block).length, 0);
}
