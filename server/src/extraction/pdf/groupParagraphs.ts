import { endsSentence, getLineSeparator, startsListItem } from '../documents/textBlocks.js';
import type { PdfLine } from './buildLines.js';

/** A column's edges are measured over this many lines before and after a line. */
const NEIGHBOR_LINE_COUNT = 4;
const MAX_COLUMN_OFFSET_EM = 5;
const MIN_INDENT_EM = 0.7;
/** Ragged text can leave this much room beyond the width of the next word. */
const MAX_RAGGED_SPACE_EM = 3;
/** Text beside a figure still takes more than this share of its column. */
const MAX_SHORT_LINE_SHARE = 0.35;
/** A step between baselines that exceeds the usual one by this factor separates paragraphs. */
const PARAGRAPH_STEP_RATIO = 1.2;
const MAX_LINE_STEP_EM = 2.5;

interface ColumnLine extends PdfLine {
    /** The distances from the column's left and right edges, in font sizes. */
    indentEm: number;
    remainderEm: number;
}

/** Groups the lines of all pages into paragraphs, which continue across columns and pages. */
export function groupParagraphs(pages: PdfLine[][]): PdfLine[][] {
    const lines = pages.flatMap((pageLines) => pageLines.map(measureInColumn));
    const maxStepEm = measureLineStepEm(lines) * PARAGRAPH_STEP_RATIO;
    const paragraphs: PdfLine[][] = [];
    lines.forEach((line, index) => {
        const previous = lines[index - 1];
        if (!previous || startsParagraph(previous, line, maxStepEm)) paragraphs.push([line]);
        else paragraphs.at(-1)?.push(line);
    });
    return paragraphs;
}

/** Returns the value of `getValue` that covers the most text in `lines`. */
export function findDominantValue<Value>(
    lines: PdfLine[],
    getValue: (line: PdfLine) => Value,
): Value | undefined {
    const lengthsByValue = new Map<Value, number>();
    for (const line of lines) {
        const value = getValue(line);
        lengthsByValue.set(value, (lengthsByValue.get(value) ?? 0) + line.text.length);
    }
    return [...lengthsByValue].sort(([, left], [, right]) => right - left)[0]?.[0];
}

function measureInColumn(line: PdfLine, index: number, pageLines: PdfLine[]): ColumnLine {
    const maxOffset = line.fontSize * MAX_COLUMN_OFFSET_EM;
    const neighbors = pageLines
        .slice(Math.max(0, index - NEIGHBOR_LINE_COUNT), index + NEIGHBOR_LINE_COUNT + 1)
        .filter(
            ({ left, fontSize }) =>
                fontSize === line.fontSize && Math.abs(left - line.left) <= maxOffset,
        );
    return {
        ...line,
        indentEm: (line.left - Math.min(...neighbors.map(({ left }) => left))) / line.fontSize,
        remainderEm:
            (Math.max(...neighbors.map(({ right }) => right)) - line.right) / line.fontSize,
    };
}

/** Returns the lower quartile of the steps between baselines: the step within a paragraph. */
function measureLineStepEm(lines: PdfLine[]): number {
    const steps = lines
        .map((line, index) => getStepEm(lines[index - 1] ?? line, line))
        .filter((step) => step > 0 && step <= MAX_LINE_STEP_EM)
        .sort((left, right) => left - right);
    return steps[Math.floor(steps.length / 4)] ?? 0;
}

function getStepEm(previous: PdfLine, line: PdfLine): number {
    return (line.baseline - previous.baseline) / line.fontSize;
}

function startsParagraph(previous: ColumnLine, line: ColumnLine, maxStepEm: number): boolean {
    if (previous.fontSize !== line.fontSize || getStepEm(previous, line) > maxStepEm) return true;
    // A browser draws bullets as shapes, so only a short line marks the end of a list item.
    if (/^\p{Ll}/u.test(line.text)) return isShortLine(previous) && !previous.text.endsWith('-');
    const isIndented =
        line.indentEm - previous.indentEm > MIN_INDENT_EM && !startsListItem(previous.text);
    return (
        startsListItem(line.text) ||
        (previous.isRow && line.isRow) ||
        previous.remainderEm > measureFirstWordEm(line) + MAX_RAGGED_SPACE_EM ||
        (isIndented && endsSentence(previous.text))
    );
}

function isShortLine({ left, right, fontSize, remainderEm }: ColumnLine): boolean {
    const widthEm = (right - left) / fontSize;
    return widthEm < (widthEm + remainderEm) * MAX_SHORT_LINE_SHARE;
}

function measureFirstWordEm({ text, left, right, fontSize }: PdfLine): number {
    const [firstWord = ''] = text.split(getLineSeparator(text.charAt(0)), 1);
    return ((right - left) / fontSize) * (firstWord.length / text.length);
}
