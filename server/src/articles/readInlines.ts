import type { Inline } from './articleTree.js';
import {
    getAttribute,
    getTextContent,
    isElement,
    type HtmlElement,
    type HtmlNode,
} from './htmlNodes.js';
import { BLOCK_TAGS, DROPPED_TAGS, STYLES_BY_TAG } from './htmlTags.js';
import { addMark, buildParagraphs, type InlineRun, type Mark } from './inlineRuns.js';
import { readMath } from './readMath.js';
import { sanitizeLinkUrl, sanitizeText } from './safeValues.js';

export interface InlineContext {
    marks: Mark[];
    /** Returns the number of the footnote that `href` targets, or null if there is none. */
    resolveFootnote: (href: string) => number | null;
}

export function isDropped(element: HtmlElement): boolean {
    return DROPPED_TAGS.has(element.tagName) || isEndnotesSection(element);
}

export function isEndnotesSection(element: HtmlElement): boolean {
    return getAttribute(element, 'role') === 'doc-endnotes';
}

/** Returns `marks` with the style or link that `element` applies to its content. */
export function applyElementMark(marks: Mark[], element: HtmlElement): Mark[] {
    const style = STYLES_BY_TAG.get(element.tagName);
    if (style) return addMark(marks, { type: 'styled', style });
    const href = element.tagName === 'a' ? sanitizeLinkUrl(getAttribute(element, 'href')) : null;
    return href ? addMark(marks, { type: 'link', href }) : marks;
}

/** Returns null unless `node` is text, a line break, math or a footnote reference. */
export function readLeaf(node: HtmlNode, context: InlineContext): InlineRun | null {
    if (!isElement(node)) {
        const text = sanitizeText(getTextContent(node));
        return { leaf: { type: 'text', text }, marks: context.marks };
    }
    if (node.tagName === 'br') return { leaf: { type: 'lineBreak' }, marks: [] };
    if (node.tagName === 'math') {
        const math = readMath(node);
        return math && { leaf: { type: 'inlineMath', math }, marks: [] };
    }
    if (getAttribute(node, 'role') !== 'doc-noteref') return null;
    const number = context.resolveFootnote(getAttribute(node, 'href'));
    return number === null ? null : { leaf: { type: 'footnoteReference', number }, marks: [] };
}

/** Reads `nodes` as one line, for a heading or a caption. Images are skipped. */
export function readInlines(nodes: HtmlNode[], context: InlineContext): Inline[] {
    const runs = nodes.flatMap((node) => readLineRuns(node, context));
    const [paragraph] = buildParagraphs(runs);
    return paragraph?.type === 'paragraph' ? paragraph.children : [];
}

function readLineRuns(node: HtmlNode, context: InlineContext): InlineRun[] {
    const space: InlineRun = { leaf: { type: 'text', text: ' ' }, marks: context.marks };
    const run = readLeaf(node, context);
    if (run) return [run.leaf.type === 'lineBreak' ? space : run];
    if (!isElement(node) || isDropped(node)) return [];
    const childContext = { ...context, marks: applyElementMark(context.marks, node) };
    const runs = node.childNodes.flatMap((child) => readLineRuns(child, childContext));
    return BLOCK_TAGS.has(node.tagName) ? [space, ...runs, space] : runs;
}
