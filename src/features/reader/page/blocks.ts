import type { OutlineEntry } from '../bridge/pageEvents';
import { getPlainText } from './plainText';

/**
 * Returns the index of the first block whose bounds satisfy `predicate`, else the last index.
 * It is a binary search, so `predicate` must also hold for every later block.
 */
export function findBlockIndex(
    blocks: HTMLElement[],
    predicate: (bounds: DOMRect) => boolean,
): number {
    let lowIndex = 0;
    let highIndex = blocks.length - 1;
    while (lowIndex < highIndex) {
        const middleIndex = Math.floor((lowIndex + highIndex) / 2);
        if (predicate(getBlockBounds(blocks, middleIndex))) highIndex = middleIndex;
        else lowIndex = middleIndex + 1;
    }
    return lowIndex;
}

/** Returns the bounds of the block at `position`, or of the last block if there is none. */
export function getBlockBounds(blocks: HTMLElement[], position: number): DOMRect {
    const block = blocks[Math.floor(position)] ?? blocks.at(-1);
    return block?.getBoundingClientRect() ?? new DOMRect();
}

export function listOutline(blocks: HTMLElement[], selector: string): OutlineEntry[] {
    return blocks.flatMap((block, blockIndex) => {
        if (!block.matches(selector)) return [];
        const { outlineTitle = getPlainText(block), outlineLevel = block.tagName.slice(1) } =
            block.dataset;
        return { blockIndex, level: Number(outlineLevel), title: outlineTitle };
    });
}
