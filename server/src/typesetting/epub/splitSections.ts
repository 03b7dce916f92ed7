import type { Chapter } from './chapter.js';
import type { EpubSection } from './issuePages.js';

/** Upper bound of a part's cover, stylesheet and package files. */
const PART_OVERHEAD_BYTES = 80_000;
/** Upper bound of a chapter's ZIP headers, manifest and contents entries, and section divider. */
const CHAPTER_OVERHEAD_BYTES = 12_000;
const IMAGE_OVERHEAD_BYTES = 200;
const MAX_IMAGE_COUNT = 200;

/** Returns the size of text and images up to which a chapter fits a part of its own. */
export function getMaxChapterBytes(maxPartBytes: number): number {
    const imageOverheadBytes = MAX_IMAGE_COUNT * IMAGE_OVERHEAD_BYTES;
    return maxPartBytes - PART_OVERHEAD_BYTES - CHAPTER_OVERHEAD_BYTES - imageOverheadBytes;
}

/** Splits between chapters. A section that spans parts appears in each of them. */
export function splitSections(sections: EpubSection[], maxPartBytes: number): EpubSection[][] {
    const allChapters = sections.flatMap(({ chapters }) => chapters);
    return groupChapters(allChapters, maxPartBytes - PART_OVERHEAD_BYTES).map((group) =>
        sections
            .map((section) => ({
                ...section,
                chapters: section.chapters.filter((chapter) => group.includes(chapter)),
            }))
            .filter(({ chapters }) => chapters.length > 0),
    );
}

function groupChapters(chapters: Chapter[], maxGroupBytes: number): Chapter[][] {
    const groups: Chapter[][] = [];
    let remainingBytes = 0;
    for (const chapter of chapters) {
        const chapterBytes = estimateChapterBytes(chapter);
        if (chapterBytes > remainingBytes) {
            groups.push([]);
            remainingBytes = maxGroupBytes;
        }
        groups.at(-1)?.push(chapter);
        remainingBytes -= chapterBytes;
    }
    return groups;
}

function estimateChapterBytes({ page, images }: Chapter): number {
    const overheadBytes = CHAPTER_OVERHEAD_BYTES + images.length * IMAGE_OVERHEAD_BYTES;
    return [page, ...images].reduce((sum, { bytes }) => sum + bytes.length, overheadBytes);
}
