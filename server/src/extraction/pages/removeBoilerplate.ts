import { getBlockText } from '../../articles/articleText.js';
import type { Block } from '../../articles/articleTree.js';
import { endsSentence } from '../documents/textBlocks.js';
import { isProse, measureInternalLinkShare, measureText } from './blockMeasures.js';
import {
    CLOSING_LABEL_PATTERN,
    CROSS_REFERENCE_PATTERN,
    INTERFACE_LABEL_PATTERN,
    OPENING_LABEL_PATTERN,
    PROMOTION_PATTERN,
} from './boilerplatePatterns.js';

/** A rule that would remove more than this share of the text has matched the article itself. */
const MAX_REMOVED_SHARE = 0.35;
const MAX_LABEL_LENGTH = 100;
const MAX_PROMOTION_LENGTH = 300;
const MIN_TEASER_LINK_SHARE = 0.7;
const MAX_CLOSING_PROSE_COUNT = 3;
const MAX_OPENING_BLOCK_COUNT = 12;

type Rule = (blocks: Block[], hostname: string) => Block[];

const RULES: Rule[] = [
    removeClosingSections,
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

/** Cuts at a heading such as "Related posts" if little prose follows it. */
function removeClosingSections(blocks: Block[]): Block[] {
    const proseIndexes = blocks.flatMap((block, index) => (isProse(block) ? [index] : []));
    const minEndIndex = proseIndexes.at(-MAX_CLOSING_PROSE_COUNT - 1) ?? 0;
    const endIndex = blocks.findIndex(
        (block, index) =>
            index > minEndIndex &&
            block.type === 'heading' &&
            CLOSING_LABEL_PATTERN.test(getLabel(block)),
    );
    return endIndex === -1 ? blocks : blocks.slice(0, endIndex);
}

/** Removes blocks that only link to other pages of the site, and the label above several. */
function removeTeasers(blocks: Block[], hostname: string): Block[] {
    const isTeaser = blocks.map((block, index) => {
        const isSubheading =
            block.type === 'heading' && blocks.slice(index + 1, index + 3).some(isProse);
        const minLinkShare = CROSS_REFERENCE_PATTERN.test(getBlockText(block))
            ? 0
            : MIN_TEASER_LINK_SHARE;
        return !isSubheading && measureInternalLinkShare([block], hostname) > minLinkShare;
    });
    return blocks.filter((block, index) => {
        const precedesTeasers =
            isTeaser[index + 1] && (blocks[index + 1]?.type === 'list' || isTeaser[index + 2]);
        return !isTeaser[index] && !(precedesTeasers && getLabel(block) !== '');
    });
}

function removePromotions(blocks: Block[]): Block[] {
    return blocks.filter((block) => {
        const label = getLabel(block);
        if (INTERFACE_LABEL_PATTERN.test(label)) return false;
        const text = getBlockText(block);
        if (block.type !== 'paragraph' || text.length > MAX_PROMOTION_LENGTH) return true;
        return !CLOSING_LABEL_PATTERN.test(label) && !PROMOTION_PATTERN.test(text);
    });
}

/** Removes the byline, date and reading time above the first paragraph of prose. */
function removeOpeningLabels(blocks: Block[]): Block[] {
    const proseIndex = blocks.slice(0, MAX_OPENING_BLOCK_COUNT).findIndex(isProse);
    return blocks.filter(
        (block, index) =>
            index >= proseIndex ||
            block.type !== 'paragraph' ||
            !OPENING_LABEL_PATTERN.test(getLabel(block)),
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

/** Returns the text of a short heading or paragraph that is not a sentence, else ''. */
function getLabel(block: Block): string {
    const text = 'children' in block ? getBlockText(block).replace(/(?:\.\.\.|…)$/, '') : '';
    return text.length <= MAX_LABEL_LENGTH && !endsSentence(text) ? text : '';
}
