import { stripVTControlCharacters } from 'node:util';
import type { ArticleTree, Block } from '../../articles/articleTree.js';
import { isBlank } from '../../articles/inlineRuns.js';
import { sanitizeText } from '../../articles/safeValues.js';
import { appendTextBlock, endsSentence, getLineSeparator, startsListItem } from './textBlocks.js';

/** Editors and mail clients wrap within this range of columns. Verse is narrower. */
const MIN_WRAP_COLUMNS = 55;
const MAX_WRAP_COLUMNS = 100;
const WRAP_PERCENTILE = 0.9;
/** People who wrap by hand break lines a little before the margin. */
const FULL_LINE_RATIO = 0.85;

const RULE_PATTERN = /^(?:[-*_=~] ?){3,200}$/;
const HEADING_PATTERN = /^(?:#{1,6} (.{1,200})|(.{1,200})\n(?:={3,}|-{3,}))(?:\n|$)/;
const QUOTE_PREFIX_PATTERN = /^[> ]*>[ ]?/gm;

/** Converts text to paragraphs, lists, quotes and headings, and joins hard-wrapped lines. */
export function parsePlainText(text: string): ArticleTree {
    return { blocks: parseBlocks(sanitizeText(stripVTControlCharacters(text))), footnotes: [] };
}

function parseBlocks(text: string): Block[] {
    const lines = text.split('\n').map((line) => (isBlank(line) ? '' : line.trimEnd()));
    const wrapColumns = measureWrapColumns(lines);
    const blocks: Block[] = [];
    const trimmedText = lines.join('\n').trim();
    for (const passage of trimmedText.split(/\n{2,}/)) appendPassage(blocks, passage, wrapColumns);
    return blocks;
}

/** Appends the blocks of `passage`, which is the text between two blank lines. */
function appendPassage(blocks: Block[], passage: string, wrapColumns: number): void {
    if (RULE_PATTERN.test(passage.trim())) {
        blocks.push({ type: 'thematicBreak' });
    } else if (passage.split('\n').every((line) => line.startsWith('>'))) {
        const quotedBlocks = parseBlocks(passage.replace(QUOTE_PREFIX_PATTERN, ''));
        if (quotedBlocks.length > 0) blocks.push({ type: 'quote', blocks: quotedBlocks });
    } else {
        const [headingLines = '', prefixedText, underlinedText] =
            HEADING_PATTERN.exec(passage) ?? [];
        const text = (prefixedText ?? underlinedText)?.trim();
        if (text) blocks.push({ type: 'heading', level: 2, children: [{ type: 'text', text }] });
        const lines = passage.slice(headingLines.length).split('\n');
        for (const paragraph of joinLines(lines, wrapColumns)) appendTextBlock(blocks, paragraph);
    }
}

/** Returns the column at which `lines` are wrapped, or Infinity if they are not. */
function measureWrapColumns(lines: string[]): number {
    const lengths = lines
        .filter((line) => line.includes(' ') && !line.includes('://'))
        .map((line) => line.length)
        .sort((left, right) => left - right);
    const columns = lengths[Math.floor(lengths.length * WRAP_PERCENTILE)] ?? 0;
    return columns >= MIN_WRAP_COLUMNS && columns <= MAX_WRAP_COLUMNS ? columns : Infinity;
}

/** Returns one string per paragraph or list item, in which only deliberate line breaks remain. */
function joinLines(lines: string[], wrapColumns: number): string[] {
    return lines
        .map((line, index) => line.trim() + selectSeparator(line, lines[index + 1], wrapColumns))
        .join('')
        .split('\n\n')
        .flatMap(splitProseLines)
        .filter((paragraph) => paragraph !== '');
}

function selectSeparator(line: string, nextLine: string | undefined, wrapColumns: number): string {
    if (nextLine === undefined) return '';
    if (startsListItem(nextLine)) return '\n\n';
    const startsIndentedParagraph = /^\s/.test(nextLine) && /^\S/.test(line) && endsSentence(line);
    const [nextWord = ''] = nextLine.trim().split(' ', 1);
    const isWrapped =
        line.length > wrapColumns / 2 &&
        (line.length + nextWord.length >= wrapColumns * FULL_LINE_RATIO ||
            /^\p{Ll}+$/u.test(nextWord));
    return isWrapped && !startsIndentedParagraph ? getLineSeparator(line) : '\n';
}

/** Short lines are verse or an address. Among longer ones, each line is a paragraph. */
function splitProseLines(text: string): string[] {
    const lines = text.split('\n');
    return lines.some((line) => line.length > MAX_WRAP_COLUMNS) ? lines : [text];
}
