import { decodeHTML, decodeHTMLStrict, escapeUTF8 } from 'entities';
import { BLOCK_TAGS } from '../../articles/htmlTags.js';
import { collapseWhitespace } from '../../articles/safeValues.js';

const TAG_PATTERN = /<\/?([a-z][a-z\d]*)(?:[\s/][^<>]*)?>/gi;
/** An opening tag alone is no evidence of markup: `Vec<T>` and `The <dialog> element` are text. */
const MARKUP_PATTERN = /<\/[a-z][a-z\d]*>|<br ?\/?>|<img\s|^<p>/i;

/** A title or body. RSS never declares whether it is text or HTML, and Atom often omits it. */
export interface FeedText {
    value: string | undefined;
    type: 'text' | 'html' | 'undeclared';
}

/** Returns the text of `html` on one line. The result is plain text, not safe HTML. */
export function stripTags(html: string): string {
    const text = html.replace(TAG_PATTERN, (_tag, tagName: string) =>
        tagName === 'br' || BLOCK_TAGS.has(tagName) ? ' ' : '',
    );
    return collapseWhitespace(decodeHTML(text));
}

function isHtml({ value = '', type }: FeedText): boolean {
    return type === 'undeclared' ? MARKUP_PATTERN.test(value) : type === 'html';
}

export function convertToPlainText(text: FeedText): string {
    const { value = '', type } = text;
    if (isHtml(text)) return stripTags(value);
    return type === 'undeclared' ? decodeHTMLStrict(value) : value;
}

export function convertToHtml(text: FeedText): string {
    if (isHtml(text)) return text.value ?? '';
    return convertToPlainText(text)
        .split(/\n\s*\n/)
        .filter((paragraph) => paragraph.trim())
        .map((paragraph) => `<p>${escapeUTF8(paragraph.trim()).replace(/\r?\n/g, '<br>')}</p>`)
        .join('');
}
