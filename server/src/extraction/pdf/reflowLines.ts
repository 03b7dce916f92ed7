import { HEADING_LEVELS, type Block } from '../../articles/articleTree.js';
import { appendTextBlock, endsSentence, getLineSeparator } from '../documents/textBlocks.js';
import type { PdfLine } from './buildLines.js';
import { findDominantValue, groupParagraphs } from './groupParagraphs.js';
import { restoreSoftHyphens } from './restoreSoftHyphens.js';

const MIN_HEADING_SIZE_RATIO = 1.12;
const MAX_HEADING_LENGTH = 200;
/** The limit for a heading that differs from the text by its font alone. */
const MAX_BODY_SIZE_HEADING_LENGTH = 70;
/** Footnotes and captions of up to this many paragraphs can interrupt a sentence. */
const MAX_INTERRUPTION_COUNT = 8;

interface Paragraph {
    text: string;
    fontSize: number;
    isHeading: boolean;
}

/** Converts positioned lines to blocks. The title is an opening heading larger than all others. */
export function reflowLines(pages: PdfLine[][]): { title: string | null; blocks: Block[] } {
    const bodySize = findDominantValue(pages.flat(), ({ fontSize }) => fontSize) ?? 0;
    const paragraphs = joinInterruptedParagraphs(
        readParagraphs(pages.map(restoreSoftHyphens), bodySize),
    );
    const title = findTitle(paragraphs, bodySize);
    return {
        title: title?.text ?? null,
        blocks: createBlocks(paragraphs.filter((paragraph) => paragraph !== title)),
    };
}

function readParagraphs(pages: PdfLine[][], bodySize: number): Paragraph[] {
    const allLines = pages.flat();
    const bodyFont = findDominantValue(allLines, ({ fontName }) => fontName);
    const compounds = new Set(
        allLines.flatMap(({ text }) => text.toLowerCase().match(/(?<!\p{L})\p{L}+-\p{L}+/gu) ?? []),
    );
    return groupParagraphs(pages).map((lines) => {
        const text = joinLines(lines, compounds);
        const fontSize = lines[0]?.fontSize ?? bodySize;
        const isLarge =
            fontSize >= bodySize * MIN_HEADING_SIZE_RATIO && text.length <= MAX_HEADING_LENGTH;
        const hasOwnFont =
            fontSize >= bodySize &&
            lines.every(({ fontName, isRow }) => fontName !== bodyFont && !isRow);
        return { text, fontSize, isHeading: isLarge || (hasOwnFont && isHeadingText(text)) };
    });
}

function isHeadingText(text: string): boolean {
    return (
        text.length <= MAX_BODY_SIZE_HEADING_LENGTH &&
        /^[\d. ]*\p{Lu}[^=;{}]*[\p{L}\d?]$/u.test(text)
    );
}

/** Removes the hyphen of a word that is split between lines, unless it is one of `compounds`. */
function joinLines(lines: PdfLine[], compounds: Set<string>): string {
    const parts = lines.map(({ text }, index) => {
        const nextText = lines[index + 1]?.text;
        if (nextText === undefined) return text;
        const [, prefix] = /(?<!\p{L})(\p{L}+)[-\u00AD\u2010]$/u.exec(text) ?? [];
        if (!prefix) return /\S[-–—/]$/.test(text) ? text : text + getLineSeparator(text);
        const [suffix] = /^\p{Ll}+/u.exec(nextText) ?? [];
        const isCompound = !suffix || compounds.has(`${prefix.toLowerCase()}-${suffix}`);
        return isCompound ? text : text.slice(0, -1);
    });
    // A soft hyphen that remains is before a new word.
    return parts.join('').replaceAll('\u00AD', ' ').trim();
}

/** Rejoins a sentence that footnotes or a figure interrupt at the end of a column. */
function joinInterruptedParagraphs(paragraphs: Paragraph[]): Paragraph[] {
    const joinedParagraphs: Paragraph[] = [];
    for (const paragraph of paragraphs) {
        const start = joinedParagraphs
            .slice(-MAX_INTERRUPTION_COUNT)
            .findLast(({ fontSize }) => fontSize >= paragraph.fontSize);
        const isContinuation =
            start?.fontSize === paragraph.fontSize &&
            start !== joinedParagraphs.at(-1) &&
            !start.isHeading &&
            !endsSentence(start.text) &&
            /^\p{Ll}/u.test(paragraph.text);
        if (isContinuation) start.text = `${start.text} `.replace(/- $/, '') + paragraph.text;
        else joinedParagraphs.push({ ...paragraph });
    }
    return joinedParagraphs;
}

function findTitle(paragraphs: Paragraph[], bodySize: number): Paragraph | undefined {
    const [largest, secondLargest] = sortHeadings(paragraphs);
    if (!largest || largest.fontSize <= (secondLargest?.fontSize ?? bodySize)) return undefined;
    const precedingParagraphs = paragraphs.slice(0, paragraphs.indexOf(largest));
    const followsProse = precedingParagraphs.some(({ text }) => text.length > MAX_HEADING_LENGTH);
    return followsProse ? undefined : largest;
}

function createBlocks(paragraphs: Paragraph[]): Block[] {
    const headingSizes = [...new Set(sortHeadings(paragraphs).map(({ fontSize }) => fontSize))];
    const blocks: Block[] = [];
    for (const { text, fontSize, isHeading } of paragraphs) {
        const level = HEADING_LEVELS[headingSizes.indexOf(fontSize)] ?? 4;
        if (isHeading) blocks.push({ type: 'heading', level, children: [{ type: 'text', text }] });
        else appendTextBlock(blocks, text);
    }
    return blocks;
}

/** Returns the headings, largest first. */
function sortHeadings(paragraphs: Paragraph[]): Paragraph[] {
    return paragraphs
        .filter(({ isHeading }) => isHeading)
        .sort((left, right) => right.fontSize - left.fontSize);
}
