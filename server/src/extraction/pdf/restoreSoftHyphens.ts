import type { PdfLine } from './buildLines.js';

/** A right edge that this many lines share is the edge of a justified column. */
const MIN_ALIGNED_LINE_COUNT = 4;
const MIN_ALIGNED_LINE_SHARE = 0.1;
const MIN_HYPHEN_WIDTH_EM = 0.1;
const MAX_HYPHEN_WIDTH_EM = 0.45;
/** A line that ends further beyond an edge belongs to another column. */
const MAX_RAGGED_OVERRUN_EM = 5;

/**
 * PDF.js omits soft hyphens. In justified text, a line that ended in one is recognizable by ending
 * a hyphen's width before the edge of its column.
 */
export function restoreSoftHyphens(pageLines: PdfLine[]): PdfLine[] {
    const edges = listJustifiedEdges(pageLines.filter(endsInLetter));
    return pageLines.map((line) => {
        const lacksHyphen = edges
            .map((edge) => (edge - line.right) / line.fontSize)
            .some((gapEm) => gapEm >= MIN_HYPHEN_WIDTH_EM && gapEm <= MAX_HYPHEN_WIDTH_EM);
        return lacksHyphen && endsInLetter(line) ? { ...line, text: `${line.text}\u00AD` } : line;
    });
}

function listJustifiedEdges(lines: PdfLine[]): number[] {
    const textsByEdge = new Map<number, string[]>();
    for (const { text, right } of lines) {
        const edge = Math.round(right * 10) / 10;
        textsByEdge.set(edge, [...(textsByEdge.get(edge) ?? []), text]);
    }
    const minCount = Math.max(MIN_ALIGNED_LINE_COUNT, lines.length * MIN_ALIGNED_LINE_SHARE);
    return (
        [...textsByEdge]
            // Repetitions of one line also align in ragged text.
            .filter(([, texts]) => texts.length >= minCount && new Set(texts).size > 1)
            .map(([edge]) => edge)
            .filter((edge) => !lines.some((line) => overrunsEdge(line, edge)))
    );
}

function overrunsEdge({ right, fontSize }: PdfLine, edge: number): boolean {
    const overrunEm = (right - edge) / fontSize;
    return overrunEm >= MIN_HYPHEN_WIDTH_EM && overrunEm <= MAX_RAGGED_OVERRUN_EM;
}

/** Punctuation may hang into the margin, so only letters mark the edge. */
function endsInLetter({ text }: PdfLine): boolean {
    return /\p{Ll}/u.test(text.slice(-1));
}
