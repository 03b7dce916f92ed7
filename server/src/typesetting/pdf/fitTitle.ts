import { addLineBreaks, estimateLongestTokenWidthEm, estimateWidthEm } from './lineBreaks.js';

/** The line of an opener or a divider, in em of its full-size title. */
const TITLE_LINE_WIDTH_EM = 12;
/** A wider title would take more than three lines. */
const MAX_FULL_SIZE_WIDTH_EM = 42;
const LONG_TITLE_SCALE = 0.8;
const MIN_TITLE_SCALE = 0.6;

export interface FittedTitle {
    title: string;
    titleScale: number;
}

/** Reduces a long title, and one with a long word, such as a host name, before breaking that. */
export function fitTitle(title: string): FittedTitle {
    const lengthScale = estimateWidthEm(title) > MAX_FULL_SIZE_WIDTH_EM ? LONG_TITLE_SCALE : 1;
    const tokenScale = TITLE_LINE_WIDTH_EM / estimateLongestTokenWidthEm(title);
    return {
        title: addLineBreaks(title, TITLE_LINE_WIDTH_EM / MIN_TITLE_SCALE),
        titleScale: Math.max(Math.min(lengthScale, tokenScale), MIN_TITLE_SCALE),
    };
}
