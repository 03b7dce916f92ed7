import { getBlockText } from '../../articles/articleText.js';
import type { Block } from '../../articles/articleTree.js';
import { endsSentence } from '../documents/textBlocks.js';
import { isProse, measureInternalLinkShare, measureText } from './blockMeasures.js';
import {
    CROSS_REFERENCE_PATTERN,
    INTERFACE_LABEL_PATTERN,
    OPENING_LABEL_PATTERN,
    SIGN_UP_PATTERN,
} from './boilerplatePatterns.js';
import { MIN_ENTRY_COUNT } from './listEntryLabels.js';

/** A rule that would remove more than this share of the text has matched the article itself. */
const MAX_REMOVED_SHARE = 0.35;
const MAX_LABEL_LENGTH = 100;
const MAX_PROMOTION_LENGTH = 300;
const MIN_TEASER_LINK_SHARE = 0.9;
/** A picture and a few short lines may separate a heading from its prose. */
const MAX_HEADING_DISTANCE = 5;
const MAX_OPENING_BLOCK_COUNT = 12;

type Rule = (blocks: Block[], hostname: string) => Block[];

const RULES: Rule[] = [
    removeTeasers,
    removePromotions,
    removeOpeningLabels,
    removeTrailingHeadings,
];

/** Removes the clutter that is identified by its text from an article that `hostname` published. */
export function removeBoilerplate(blocks: Block[], hostname: string): Block[] {
    return RULES.reduce((input, applyRule) => {
        const output = applyRule(input, hostname);
        return measureText(output) >= measureText(input) * (1 - MAX_REMOVED_SHARE) ? output : input;
    }, blocks);
}

/** Removes blocks that only link to other pages of the site, and the label above several. */
function removeTeasers(blocks: Block[], hostname: string): Block[] {
    const isTeaser = blocks.map((block, index) => {
        const minLinkShare = CROSS_REFERENCE_PATTERN.test(getBlockText(block))
            ? 0
            : MIN_TEASER_LINK_SHARE;
        return (
            !isSubheading(blocks, index) &&
            measureInternalLinkShare([block], hostname) > minLinkShare
        );
    });
    return blocks.filter((block, index) => {
        const precedesTeasers =
            isTeaser[index + 1] && (blocks[index + 1]?.type === 'list' || isTeaser[index + 2]);
        return !isTeaser[index] && !(precedesTeasers && getLabel(block) !== '');
    });
}

function removePromotions(blocks: Block[]): Block[] {
    return blocks.filter((block, index) => {
        if (block.type === 'heading') {
            return isSubheading(blocks, index) || !INTERFACE_LABEL_PATTERN.test(getLabel(block));
        }
        const text = getBlockText(block);
        if (block.type !== 'paragraph' || text.length > MAX_PROMOTION_LENGTH) return true;
        return !INTERFACE_LABEL_PATTERN.test(getLabel(block)) && !SIGN_UP_PATTERN.test(text);
    });
}

/** Removes the byline, date and reading time above the first paragraph of prose. */
function removeOpeningLabels(blocks: Block[]): Block[] {
    const proseIndex = blocks.slice(0, MAX_OPENING_BLOCK_COUNT).findIndex(isProse);
    return blocks.filter(
        (block, index) =>
            index >= proseIndex ||
            block.type !== 'paragraph' ||
            !OPENING_LABEL_PATTERN.test(getLabel(block)) ||
            isEntryTime(block, blocks),
    );
}

/** The time of a liveblog's first entry differs from those of the others only in its digits. */
function isEntryTime(label: Block, blocks: Block[]): boolean {
    const maskDigits = (block: Block): string => getLabel(block).replace(/\d+/g, '0');
    return (
        blocks.filter((block) => maskDigits(block) === maskDigits(label)).length >= MIN_ENTRY_COUNT
    );
}

/** Removes a heading or lead-in at the end, whose content other rules have removed. */
function removeTrailingHeadings(blocks: Block[]): Block[] {
    const lastIndex = blocks.findLastIndex(
        (block) =>
            !['heading', 'thematicBreak'].includes(block.type) && !getLabel(block).endsWith(':'),
    );
    return blocks.slice(0, lastIndex + 1);
}

/** Whether the block at `index` is a heading with prose or code of its own. */
function isSubheading(blocks: Block[], index: number): boolean {
    if (blocks[index]?.type !== 'heading') return false;
    const nextBlock = blocks
        .slice(index + 1, index + 1 + MAX_HEADING_DISTANCE)
        .find((block) => ['heading', 'codeBlock'].includes(block.type) || isProse(block));
    return nextBlock !== undefined && nextBlock.type !== 'heading';
}

/** Returns the text of a short heading or paragraph that is not a sentence, else ''. */
function getLabel(block: Block): string {
    const text = 'children' in block ? getBlockText(block).replace(/(?:\.\.\.|…)$/, '') : '';
    return text.length <= MAX_LABEL_LENGTH && !endsSentence(text) ? text : '';
}
