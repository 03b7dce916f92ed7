import { collapseWhitespace, sanitizeText } from '../../articles/safeValues.js';

/** Superscripts and subscripts stay within this many font sizes of the baseline. */
const MAX_BASELINE_SHIFT_EM = 0.6;
const MIN_SUPERSCRIPT_SHIFT_EM = 0.2;
const MIN_WORD_GAP_EM = 0.2;
const MIN_CELL_GAP_EM = 4;
const DOT_LEADER_PATTERN = /(?:\. ?){5,}/g;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Text in one font. Positions are in points from the page's top left corner. */
export interface PdfRun {
    text: string;
    left: number;
    right: number;
    baseline: number;
    fontSize: number;
    fontName: string;
}

export interface PdfLine extends PdfRun {
    /** Whether the line is spaced like a row of a table or of a table of contents. */
    isRow: boolean;
}

/** Joins consecutive runs that share a baseline. */
export function buildLines(runs: PdfRun[]): PdfLine[] {
    const groups: PdfRun[][] = [];
    for (const run of runs) {
        const group = groups.at(-1);
        const previous = group?.at(-1);
        if (group && previous && sharesBaseline(previous, run)) group.push(run);
        else groups.push([run]);
    }
    return groups.filter((group) => group.some(isVisible)).map(mergeRuns);
}

function sharesBaseline(first: PdfRun, second: PdfRun): boolean {
    const fontSize = Math.max(first.fontSize, second.fontSize);
    return Math.abs(first.baseline - second.baseline) <= fontSize * MAX_BASELINE_SHIFT_EM;
}

function isVisible({ text }: PdfRun): boolean {
    return text.trim() !== '';
}

/** The line takes its font and baseline from its longest run. */
function mergeRuns(runs: PdfRun[]): PdfLine {
    const visibleRuns = runs.filter(isVisible);
    const mainRun = visibleRuns.reduce((longest, run) =>
        run.text.length > longest.text.length ? run : longest,
    );
    const text = runs
        .map(
            (run, index) =>
                (measureGapEm(run, index, runs) > MIN_WORD_GAP_EM ? ' ' : '') +
                formatRun(run, mainRun),
        )
        .join('');
    const shortenedText = text.replace(DOT_LEADER_PATTERN, '… ');
    return {
        ...mainRun,
        text: collapseWhitespace(sanitizeText(shortenedText)),
        left: Math.min(...visibleRuns.map(({ left }) => left)),
        right: Math.max(...visibleRuns.map(({ right }) => right)),
        isRow:
            shortenedText !== text ||
            visibleRuns.map(measureGapEm).some((gap) => gap > MIN_CELL_GAP_EM),
    };
}

function measureGapEm(run: PdfRun, index: number, runs: PdfRun[]): number {
    return (run.left - (runs[index - 1]?.right ?? run.left)) / run.fontSize;
}

/** Writes a raised number, such as a footnote marker or an exponent, in superscript digits. */
function formatRun({ text, baseline }: PdfRun, mainRun: PdfRun): string {
    const isRaised = mainRun.baseline - baseline > mainRun.fontSize * MIN_SUPERSCRIPT_SHIFT_EM;
    return isRaised
        ? text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)))
        : text;
}
