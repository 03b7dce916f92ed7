import type { Block, Inline, InlineStyle } from './articleTree.js';

export type Mark = { type: 'styled'; style: InlineStyle } | { type: 'link'; href: string };

/** A leaf with the styles and link that enclose it, outermost first. */
export interface InlineRun {
    leaf: Exclude<Inline, { children: Inline[] }>;
    marks: Mark[];
}

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;
const CJK_CHARACTER = String.raw`[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}，！？]`;
/** Chinese and Japanese have no spaces, so a line break in the markup does not stand for one. */
const CJK_LINE_BREAK_PATTERN = new RegExp(
    String.raw`\n(?<=${CJK_CHARACTER}\n)[\t\n ]*(?=${CJK_CHARACTER})`,
    'gu',
);

export function isBlank(text: string): boolean {
    return !VISIBLE_CHARACTER_PATTERN.test(text);
}

/** Appends `mark` to `marks`. A style applies once, and an inner link replaces an outer one. */
export function addMark(marks: Mark[], mark: Mark): Mark[] {
    if (mark.type === 'link') return [...marks.filter(({ type }) => type !== 'link'), mark];
    return marks.some((other) => getMarkKey(other) === mark.style) ? marks : [...marks, mark];
}

/** Converts `runs` to paragraphs with collapsed whitespace. A blank line starts a new one. */
export function buildParagraphs(runs: InlineRun[]): Block[] {
    const lines = splitArray(runs, ({ leaf }) => leaf.type === 'lineBreak');
    return splitArray(lines, (line) => line.every(isBlankRun))
        .filter((paragraphLines) => paragraphLines.length > 0)
        .map((paragraphLines) => ({ type: 'paragraph', children: joinLines(paragraphLines) }));
}

function joinLines(lines: InlineRun[][]): Inline[] {
    return lines
        .flatMap((line): Inline[] => [
            { type: 'lineBreak' },
            ...nestRuns(collapseRunWhitespace(line)),
        ])
        .slice(1);
}

function collapseRunWhitespace(line: InlineRun[]): InlineRun[] {
    const lastVisibleIndex = line.findLastIndex((run) => !isBlankRun(run));
    const collapsedRuns: InlineRun[] = [];
    let followsWhitespace = true;
    line.slice(0, lastVisibleIndex + 1).forEach(({ leaf, marks }, index) => {
        if (leaf.type !== 'text') {
            collapsedRuns.push({ leaf, marks });
            followsWhitespace = false;
            return;
        }
        // A single no-break space is deliberate, so only sequences of whitespace collapse.
        let text = leaf.text.replace(CJK_LINE_BREAK_PATTERN, '').replace(/\s{2,}|[\t\n]/g, ' ');
        if (followsWhitespace) text = text.trimStart();
        if (index === lastVisibleIndex) text = text.trimEnd();
        if (text === '') return;
        collapsedRuns.push({ leaf: { type: 'text', text }, marks });
        followsWhitespace = text.trimEnd() !== text;
    });
    return collapsedRuns;
}

/** Builds the inline tree, merging adjacent text and adjacent equal marks. */
function nestRuns(runs: InlineRun[]): Inline[] {
    const root: Inline[] = [];
    for (const { leaf, marks } of runs) {
        const siblings = marks.reduce(openMark, root);
        const previous = siblings.at(-1);
        if (previous?.type === 'text' && leaf.type === 'text') previous.text += leaf.text;
        else siblings.push(leaf);
    }
    return root;
}

/** Returns the children of the last of `siblings` if it has `mark`, else of a new sibling. */
function openMark(siblings: Inline[], mark: Mark): Inline[] {
    const previous = siblings.at(-1);
    if (previous && 'children' in previous && getMarkKey(previous) === getMarkKey(mark)) {
        return previous.children;
    }
    const children: Inline[] = [];
    siblings.push({ ...mark, children });
    return children;
}

function getMarkKey(mark: Mark): string {
    return mark.type === 'link' ? mark.href : mark.style;
}

function isBlankRun({ leaf }: InlineRun): boolean {
    return leaf.type === 'text' && isBlank(leaf.text);
}

function splitArray<Item>(items: Item[], isSeparator: (item: Item) => boolean): Item[][] {
    const groups: Item[][] = [[]];
    for (const item of items) {
        if (isSeparator(item)) groups.push([]);
        else groups.at(-1)?.push(item);
    }
    return groups;
}
