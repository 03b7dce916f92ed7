import { LinkifyIt } from 'linkify-it';
import type { Block, Inline } from '../../articles/articleTree.js';
import { sanitizeLinkUrl } from '../../articles/safeValues.js';

/** Captures the number of an ordered item. U+F0B7 is the bullet of Word's Symbol font. */
const LIST_MARKER_PATTERN = /^\s*(?:[•◦▪●‣\uF0B7]\s*|[-*]\s+|(\d{1,2})[.)]\s+)(?=\S)/;
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}。，、]/u;
const SENTENCE_END_PATTERN = /[.!?:…。！？]["'”’)\]]?$/;

const linkifier = new LinkifyIt({ fuzzyLink: false });

export function startsListItem(text: string): boolean {
    return LIST_MARKER_PATTERN.test(text);
}

export function endsSentence(text: string): boolean {
    return SENTENCE_END_PATTERN.test(text.slice(-2));
}

/** Returns what replaces the line break after `line`: a space, unless its script has none. */
export function getLineSeparator(line: string): string {
    return UNSPACED_SCRIPT_PATTERN.test(line.slice(-1)) ? '' : ' ';
}

/** Appends `text` to `blocks` as a paragraph, or as a list item if it starts with a marker. */
export function appendTextBlock(blocks: Block[], text: string): void {
    const [marker = '', itemNumber] = LIST_MARKER_PATTERN.exec(text) ?? [];
    const paragraph: Block = {
        type: 'paragraph',
        children: parseInlines(text.slice(marker.length)),
    };
    if (marker === '') {
        blocks.push(paragraph);
        return;
    }
    const ordered = itemNumber !== undefined;
    const start = Number(itemNumber ?? 1);
    const list = blocks.at(-1);
    const continuesList =
        list?.type === 'list' &&
        list.ordered === ordered &&
        (!ordered || start === list.start + list.items.length);
    if (continuesList) list.items.push([paragraph]);
    else blocks.push({ type: 'list', ordered, start, items: [[paragraph]] });
}

function parseInlines(text: string): Inline[] {
    return text
        .split('\n')
        .flatMap((line): Inline[] => [
            { type: 'lineBreak' },
            ...linkifyLine(line.replace(/\s{2,}|\t/g, ' ').trim()),
        ])
        .slice(1);
}

function linkifyLine(line: string): Inline[] {
    const inlines: Inline[] = [];
    let offset = 0;
    for (const { url, raw, index, lastIndex } of linkifier.match(line) ?? []) {
        const href = sanitizeLinkUrl(url);
        if (!href) continue;
        if (index > offset) inlines.push({ type: 'text', text: line.slice(offset, index) });
        inlines.push({ type: 'link', href, children: [{ type: 'text', text: raw }] });
        offset = lastIndex;
    }
    if (offset < line.length) inlines.push({ type: 'text', text: line.slice(offset) });
    return inlines;
}
