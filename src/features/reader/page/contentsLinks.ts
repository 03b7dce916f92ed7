import type { LocationTracker } from './location';

/** Links each entry of an issue's contents page to the article with the same index. */
export function setUpContentsLinks(blocks: HTMLElement[], tracker: LocationTracker): void {
    const entries = document.querySelectorAll('.contents-entry');

    document.querySelectorAll<HTMLElement>('.opener').forEach((opener, articleIndex) => {
        entries[articleIndex]?.addEventListener('click', (event) => {
            event.preventDefault();
            event.stopPropagation();
            tracker.goToBlock(blocks.indexOf(opener));
        });
    });
}
