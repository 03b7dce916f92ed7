import { clampNumber } from '../clampNumber';
import { findBlockIndex, getBlockBounds } from './blocks';
import { getElement } from './elements';
import type { Layout } from './location';

/** Compensates for the rounding of a position such as 7 + 1/3. */
const FRACTION_TOLERANCE = 1e-3;

export interface PagedLayout extends Layout {
    /** Slides `step` pages forward or back. A step of 0 returns a dragged page. */
    turnPage(step: number): void;
    dragPage(distancePx: number): void;
}

/** Each page is one CSS column of the main element. */
export function createPagedLayout(blocks: HTMLElement[]): PagedLayout {
    const main = getElement('main');
    let pageIndex = 0;

    function getPageCount(): number {
        return Math.round(main.scrollWidth / main.clientWidth);
    }

    function getPageSpan({ left, right }: DOMRect): { firstIndex: number; endIndex: number } {
        return {
            firstIndex: Math.floor((main.scrollLeft + left + 1) / main.clientWidth),
            endIndex: Math.ceil((main.scrollLeft + right - 1) / main.clientWidth),
        };
    }

    function showPage(index: number, behavior: ScrollBehavior): void {
        pageIndex = clampNumber(index, 0, getPageCount() - 1);
        main.scrollTo({ left: pageIndex * main.clientWidth, behavior });
    }

    return {
        measurePosition() {
            const blockIndex = findBlockIndex(
                blocks,
                (bounds) => getPageSpan(bounds).endIndex > pageIndex,
            );
            const { firstIndex, endIndex } = getPageSpan(getBlockBounds(blocks, blockIndex));
            return blockIndex + Math.max(0, pageIndex - firstIndex) / (endIndex - firstIndex);
        },
        measureProgress() {
            const pageCount = getPageCount();
            return { progress: pageIndex / (pageCount - 1), pagination: { pageIndex, pageCount } };
        },
        showPosition(position) {
            // Many Android viewports have a fractional width, whose error would add up page by page.
            main.style.width = `${window.innerWidth}px`;
            const { firstIndex, endIndex } = getPageSpan(getBlockBounds(blocks, position));
            const pageOffset = (position % 1) * (endIndex - firstIndex);
            showPage(firstIndex + Math.floor(pageOffset + FRACTION_TOLERANCE), 'instant');
        },
        turnPage: (step) => showPage(pageIndex + step, 'auto'),
        dragPage(distancePx) {
            main.scrollTo({ left: pageIndex * main.clientWidth - distancePx, behavior: 'instant' });
        },
    };
}
