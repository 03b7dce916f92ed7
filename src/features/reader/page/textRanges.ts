import type { Passage, TextRange } from '../bridge/pageEvents';
import { getPlainText } from './plainText';

/** Returns the part of `range` that is inside `block`. */
function clipRange(range: Range, block: HTMLElement): Range {
    const clippedRange = new Range();
    clippedRange.selectNodeContents(block);
    if (block.contains(range.startContainer)) {
        clippedRange.setStart(range.startContainer, range.startOffset);
    }
    if (block.contains(range.endContainer)) {
        clippedRange.setEnd(range.endContainer, range.endOffset);
    }
    return clippedRange;
}

function getStartOffset(range: Range, block: HTMLElement): number {
    const precedingRange = new Range();
    precedingRange.setStart(block, 0);
    precedingRange.setEnd(range.startContainer, range.startOffset);
    return precedingRange.toString().length;
}

/** Converts a DOM range to block offsets. Returns null if it covers no text of `blocks`. */
export function createPassage(blocks: HTMLElement[], range: Range): Passage | null {
    const parts = blocks.flatMap((block, blockIndex) => {
        if (!range.intersectsNode(block)) return [];
        const clippedRange = clipRange(range, block);
        const text = getPlainText(clippedRange.cloneContents());
        const startOffset = getStartOffset(clippedRange, block);
        const endOffset = startOffset + clippedRange.toString().length;
        return text ? { blockIndex, text, startOffset, endOffset } : [];
    });
    const firstPart = parts[0];
    const lastPart = parts.at(-1);
    if (!firstPart || !lastPart) return null;

    return {
        text: parts.map(({ text }) => text).join('\n\n'),
        startBlockIndex: firstPart.blockIndex,
        startOffset: firstPart.startOffset,
        endBlockIndex: lastPart.blockIndex,
        endOffset: lastPart.endOffset,
    };
}

/** Converts block offsets to DOM ranges, one for each text node that they cover. */
export function listTextSegments(blocks: HTMLElement[], textRange: TextRange): Range[] {
    const { startBlockIndex, startOffset, endBlockIndex, endOffset } = textRange;

    return blocks.slice(startBlockIndex, endBlockIndex + 1).flatMap((block, index) => {
        const isLastBlock = startBlockIndex + index === endBlockIndex;
        return listBlockSegments(
            block,
            index === 0 ? startOffset : 0,
            isLastBlock ? endOffset : Infinity,
        );
    });
}

function listBlockSegments(block: HTMLElement, startOffset: number, endOffset: number): Range[] {
    const walker = document.createTreeWalker(block, NodeFilter.SHOW_TEXT);
    const segments: Range[] = [];
    let nodeOffset = 0;

    for (let node = walker.nextNode(); node instanceof Text; node = walker.nextNode()) {
        if (nodeOffset < endOffset && nodeOffset + node.length > startOffset) {
            const segment = new Range();
            segment.setStart(node, Math.max(startOffset - nodeOffset, 0));
            segment.setEnd(node, Math.min(endOffset - nodeOffset, node.length));
            segments.push(segment);
        }
        nodeOffset += node.length;
    }
    return segments;
}
