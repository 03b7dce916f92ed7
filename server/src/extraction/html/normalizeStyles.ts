import { getText, replaceElement, selectAll, wrapContent } from './dom.js';

const HIDDEN_SELECTOR = [
    '[hidden]:not([hidden="until-found"])',
    '.sr-only',
    '.screen-reader-text',
    '.visually-hidden',
    '.visuallyhidden',
].join(', ');
const HIDDEN_STYLE_PATTERN =
    /(?:^|;)\s*(?:display\s*:\s*none|visibility\s*:\s*hidden|max-height\s*:\s*0(?![.\d]))/i;
const BOLD_STYLE_PATTERN = /(?:^|[;\s])font-weight\s*:\s*(?:bold|[6-9]00)/i;
const REGULAR_STYLE_PATTERN = /(?:^|[;\s])font-weight\s*:\s*(?:normal|400)/i;
const ITALIC_STYLE_PATTERN = /(?:^|[;\s])font-style\s*:\s*italic/i;
const PERMALINK_TEXT_PATTERN = /^(?:[#¶§🔗]|permalink|link)$/iu;

export function listHiddenElements(root: Element): Element[] {
    return [...selectAll(root, HIDDEN_SELECTOR), ...selectByStyle(root, '', HIDDEN_STYLE_PATTERN)];
}

/** Rewrites the emphasis that word processors and mail editors express as inline CSS. */
export function normalizeEmphasis(root: Element): void {
    for (const bold of selectByStyle(root, 'b', REGULAR_STYLE_PATTERN)) {
        replaceElement(bold, 'span');
    }
    for (const span of selectByStyle(root, 'span', BOLD_STYLE_PATTERN)) wrapContent(span, 'strong');
    for (const span of selectByStyle(root, 'span', ITALIC_STYLE_PATTERN)) wrapContent(span, 'em');
}

/** Removes the anchors that a style sheet shows only while the pointer is over a heading. */
export function removePermalinks(root: Element): void {
    for (const link of selectAll(root, 'a[href^="#"]')) {
        if (PERMALINK_TEXT_PATTERN.test(getText(link))) link.remove();
    }
}

export function selectByStyle(root: Element, selector: string, stylePattern: RegExp): Element[] {
    return selectAll(root, `${selector}[style]`).filter((element) =>
        stylePattern.test(element.getAttribute('style') ?? ''),
    );
}
