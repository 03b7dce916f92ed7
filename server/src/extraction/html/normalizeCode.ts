import { countCharacters, getText, listTextNodes, replaceElement, selectAll } from './dom.js';

const LINE_NUMBER_SELECTOR = [
    '.gutter',
    '.hljs-ln-numbers',
    '.line-number',
    '.line-numbers-rows',
    '.lineno',
    '.linenos',
    '.linenumber',
    '.ln',
    '.lnt',
].join(', ');
/** Highlighters may end these lines with CSS alone. */
const LINE_SPAN_SELECTOR = 'span.line, span[class$="-line"], span[style*="block"]';
const LINE_TAGS = ['div', 'li', 'p', 'tr'];
const LANGUAGE_CLASS_PATTERN = /(?:language-|lang-|brush: )(\S+)/;
const MAX_HEADER_LENGTH = 30;

/**
 * Reduces highlighted code to plain text, so that no later step mistakes a token's class, such as
 * `comment`, for page clutter.
 */
export function normalizeCode(root: Element): void {
    for (const table of selectAll(root, 'table')) unwrapLineNumberTable(table);
    for (const code of selectAll(root, 'code')) {
        if (isUnwrappedCodeBlock(code)) replaceElement(code, 'pre');
    }
    for (const pre of selectAll(root, 'pre')) {
        removeLanguageLabel(pre);
        for (const element of selectAll(pre, `button, ${LINE_NUMBER_SELECTOR}`)) {
            if (element.localName === 'button' || isNumeric(element)) element.remove();
        }
        if (!getCodeText(pre).trim().includes('\n')) {
            for (const line of selectAll(pre, LINE_SPAN_SELECTOR)) replaceElement(line, 'div');
        }
        replaceElement(pre, 'pre', [getCodeText(pre)]);
    }
}

/** Several highlighters write line numbers and code as the two cells of a table. */
function unwrapLineNumberTable(table: Element): void {
    const pre = selectAll(table, 'pre').at(-1);
    if (!pre) return;
    const [gutter, ...otherCells] = selectAll(table, 'td');
    if (gutter && otherCells.length === 1 && isNumeric(gutter)) table.replaceWith(pre);
}

/** Removes the header above `pre` if its text is the language that a class of the block names. */
function removeLanguageLabel(pre: Element): void {
    const header = pre.previousElementSibling ?? pre.parentElement?.previousElementSibling;
    if (!header?.matches('div, span')) return;
    if (countCharacters(header, MAX_HEADER_LENGTH) > MAX_HEADER_LENGTH) return;
    const label = listTextNodes(header)
        .filter((node) => !node.parentElement?.closest('button'))
        .map(getText)
        .join('');
    const classNames = [pre.parentElement, pre, pre.firstElementChild]
        .map((element) => element?.getAttribute('class'))
        .join(' ');
    const language = LANGUAGE_CLASS_PATTERN.exec(classNames)?.[1];
    if (label.toLowerCase() === language?.toLowerCase()) header.remove();
}

/** Returns whether `code` has several lines and stands alone, but lacks its `<pre>`. */
function isUnwrappedCodeBlock(code: Element): boolean {
    if (!code.textContent.trim().includes('\n') || code.closest('pre')) return false;
    const characterCount = countCharacters(code);
    return countCharacters(code.parentNode ?? code, characterCount) === characterCount;
}

function isNumeric(element: Element): boolean {
    return /^[\d\s]*$/.test(element.textContent);
}

function getCodeText(node: Node): string {
    const tagName = node.nodeName.toLowerCase();
    if (tagName === 'br') return '\n';
    if (tagName === '#text') return (node.textContent ?? '').replaceAll('\u00A0', ' ');
    const text = [...node.childNodes].map(getCodeText).join('');
    const hasLineEnd = text.endsWith('\n') || node.nextSibling?.nodeValue?.startsWith('\n');
    return LINE_TAGS.includes(tagName) && !hasLineEnd ? `${text}\n` : text;
}
