import type { Sentence } from '../bridge/pageEvents';
import { onCommand, sendEvent } from './appChannel';
import { getReadingArea } from './appearance';
import { findBlockIndex } from './blocks';
import { getPlainText } from './plainText';

const UNSPOKEN_BLOCK_SELECTOR = 'pre, .scroller, [role="doc-endnotes"]';
/** A paragraph of which less is visible counts as already read. */
const MIN_VISIBLE_HEIGHT_PX = 40;
const SCROLL_MARGIN_PX = 24;

function listSentences(blocks: HTMLElement[]): Sentence[] {
    // Hermes has no Intl.Segmenter, so the page splits the text for the app.
    const segmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });

    return blocks.flatMap((block, blockIndex) => {
        if (block.matches(UNSPOKEN_BLOCK_SELECTOR)) return [];
        return [...segmenter.segment(getPlainText(block))]
            .map(({ segment }) => ({ blockIndex, text: segment.trim() }))
            .filter(({ text }) => text !== '');
    });
}

function revealBlock(block: HTMLElement): void {
    const { top, bottom } = block.getBoundingClientRect();
    const readingArea = getReadingArea();
    if (top >= readingArea.top && bottom <= readingArea.bottom) return;

    const isMotionReduced = window.matchMedia('(prefers-reduced-motion)').matches;
    window.scrollBy({
        top: top - readingArea.top - SCROLL_MARGIN_PX,
        behavior: isMotionReduced ? 'instant' : 'smooth',
    });
}

export function setUpNarration(blocks: HTMLElement[]): void {
    onCommand('listSentences', () => {
        const minBottom = getReadingArea().top + MIN_VISIBLE_HEIGHT_PX;
        const currentBlockIndex = findBlockIndex(blocks, ({ bottom }) => bottom > minBottom);
        sendEvent({ type: 'sentencesListed', sentences: listSentences(blocks), currentBlockIndex });
    });

    onCommand('setSpokenBlock', ({ blockIndex }) => {
        document.querySelector('.spoken')?.classList.remove('spoken');
        const block = blockIndex === null ? undefined : blocks[blockIndex];
        if (!block) return;
        block.classList.add('spoken');
        revealBlock(block);
    });
}
