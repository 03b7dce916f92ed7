import { getBlockText, getInlineText } from '../../articles/articleText.js';
import type { Block, Inline } from '../../articles/articleTree.js';
import { measureLength } from './measureLength.js';

const MIN_PROSE_LENGTH = 100;

export function isProse(block: Block): boolean {
    return block.type === 'paragraph' && measureLength(getBlockText(block)) >= MIN_PROSE_LENGTH;
}

export function measureText(blocks: Block[]): number {
    return blocks.reduce((length, block) => length + getBlockText(block).length, 0);
}

/** Returns the share, from 0 to 1, of the text of `blocks` that links to `hostname`. */
export function measureInternalLinkShare(blocks: Block[], hostname: string): number {
    return measureLinks(blocks.flatMap(listInlines), hostname) / (measureText(blocks) || 1);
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
