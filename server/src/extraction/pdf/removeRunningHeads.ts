import { countOccurrences } from '../countOccurrences.js';
import type { PdfLine } from './buildLines.js';
import type { PdfPage } from './readPdf.js';

/** The share of the page's height, at the top and at the bottom, that can hold a running head. */
const MARGIN_RATIO = 0.14;
/** A running head is further than this from the text. */
const MIN_SEPARATION_EM = 1.45;
/** Larger text that repeats, such as "Chapter 2", is a heading. */
const MAX_FONT_SIZE_POINTS = 13;
const PAGE_NUMBER_PATTERN =
    /^[-–— ]*(?:page )?(?:\d{1,4}|[ivx]{1,6})(?: ?(?:of|\/) ?\d{1,4})?[-–— ]*$/i;

/** Returns the lines of each page without page numbers, headers and footers. */
export function removeRunningHeads(pages: PdfPage[]): PdfLine[][] {
    const countsByKey = countOccurrences(pages.flatMap(listMarginLines).map(getRepetitionKey));
    return pages.map((page) => {
        const candidates = listMarginLines(page).filter(
            (line) =>
                PAGE_NUMBER_PATTERN.test(line.text) ||
                countsByKey.get(getRepetitionKey(line)) !== 1,
        );
        return removeDetachedLines(page.lines, candidates);
    });
}

/** Removes the `candidates` that no chain of adjacent lines connects to the rest of the text. */
function removeDetachedLines(lines: PdfLine[], candidates: PdfLine[]): PdfLine[] {
    const textLines = lines.filter((line) => !candidates.includes(line));
    const detachedLines = candidates.filter(
        (candidate) => !textLines.some((line) => isNear(candidate, line)),
    );
    return detachedLines.length === candidates.length
        ? textLines
        : removeDetachedLines(lines, detachedLines);
}

function listMarginLines({ lines, height }: PdfPage): PdfLine[] {
    return lines.filter(
        ({ baseline, fontSize }) =>
            fontSize <= MAX_FONT_SIZE_POINTS &&
            Math.min(baseline, height - baseline) < height * MARGIN_RATIO,
    );
}

/** A running head repeats its text, apart from numbers, at the same height. */
function getRepetitionKey({ text, baseline }: PdfLine): string {
    return `${Math.round(baseline)} ${text.replace(/\d+/g, '')}`;
}

function isNear(line: PdfLine, otherLine: PdfLine): boolean {
    return Math.abs(line.baseline - otherLine.baseline) <= line.fontSize * MIN_SEPARATION_EM;
}
