import type { OutlineEntry } from '@/features/reader/bridge/pageEvents';

/** In an issue, the cover, the contents and the sections are at level 1. */
export const ARTICLE_OUTLINE_LEVEL = 2;

/** Returns the entry whose part of the text contains `position`. */
export function findCurrentEntry(
    outline: OutlineEntry[],
    position: number,
): OutlineEntry | undefined {
    return outline.findLast(({ blockIndex }) => blockIndex <= position);
}
