import { clampNumber } from '../clampNumber';
import { getReadingArea } from './appearance';
import { findBlockIndex, getBlockBounds } from './blocks';
import type { Layout } from './location';

const READING_LINE_MARGIN_PX = 16;
/** Scroll offsets are fractional, while `scrollHeight` is rounded. */
const END_TOLERANCE_PX = 2;

export interface ScrollingLayout extends Layout {
    /** Returns the position at the viewport coordinate `y`. */
    getPositionAt(y: number): number;
    /** Returns true if the scroll offset has changed since the last `showPosition` or `measurePosition`. */
    hasScrolled(): boolean;
}

function getReadingLine(): number {
    return getReadingArea().top + READING_LINE_MARGIN_PX;
}

export function createScrollingLayout(blocks: HTMLElement[]): ScrollingLayout {
    let knownScrollY = 0;

    function getPositionAt(y: number): number {
        const blockIndex = findBlockIndex(blocks, ({ bottom }) => bottom > y);
        const { top, height } = getBlockBounds(blocks, blockIndex);
        return blockIndex + clampNumber(y - top, 0, height - 1) / Math.max(height, 1);
    }

    return {
        getPositionAt,
        hasScrolled: () => window.scrollY !== knownScrollY,
        measurePosition() {
            knownScrollY = window.scrollY;
            return getPositionAt(getReadingLine());
        },
        measureProgress() {
            const maxScrollY =
                document.documentElement.scrollHeight - window.innerHeight - END_TOLERANCE_PX;
            return {
                progress: maxScrollY > 0 ? clampNumber(window.scrollY / maxScrollY, 0, 1) : 1,
            };
        },
        showPosition(position) {
            const { top, height } = getBlockBounds(blocks, position);
            // Position 0 includes the title, which precedes the first block.
            if (position === 0) window.scrollTo(0, 0);
            else window.scrollBy(0, top + height * (position % 1) - getReadingLine());
            knownScrollY = window.scrollY;
        },
    };
}
