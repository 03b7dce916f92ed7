import { defaultTreeAdapter, parse, type DefaultTreeAdapterTypes } from 'parse5';

export type HtmlNode = DefaultTreeAdapterTypes.ChildNode;
export type HtmlElement = DefaultTreeAdapterTypes.Element;

/** Bounds the time and memory of extraction. */
export const MAX_ELEMENT_COUNT = 100_000;
const MAX_NESTING_DEPTH = 512;
/** The parser always opens `<html>` and `<body>`, which do not count as nesting. */
const IMPLIED_ELEMENT_COUNT = 2;

export class NestingLimitError extends Error {
    constructor() {
        super(`HTML nesting exceeds MAX_NESTING_DEPTH=${MAX_NESTING_DEPTH}`);
    }
}

export class ElementLimitError extends Error {
    constructor(maxElementCount: number) {
        super(`HTML exceeds maxElementCount=${maxElementCount}`);
    }
}

/**
 * Parses `html` as a browser without scripting does. Throws `NestingLimitError` or
 * `ElementLimitError` during the parse, because parsing time is quadratic in the depth.
 */
export function parseHtmlNodes(html: string, maxElementCount = Infinity): HtmlNode[] {
    let depth = -IMPLIED_ELEMENT_COUNT;
    let elementCount = 0;
    const treeAdapter: typeof defaultTreeAdapter = {
        ...defaultTreeAdapter,
        createElement: (tagName, namespace, attributes) => {
            elementCount += 1;
            if (elementCount > maxElementCount) throw new ElementLimitError(maxElementCount);
            return defaultTreeAdapter.createElement(tagName, namespace, attributes);
        },
        onItemPush: () => {
            depth += 1;
            if (depth > MAX_NESTING_DEPTH) throw new NestingLimitError();
        },
        onItemPop: () => {
            depth -= 1;
        },
    };
    return parse(html.toWellFormed(), { treeAdapter, scriptingEnabled: false }).childNodes;
}

export function isElement(node: HtmlNode): node is HtmlElement {
    return 'tagName' in node;
}

export function getAttribute(element: HtmlElement, name: string): string {
    return element.attrs.find((attribute) => attribute.name === name)?.value ?? '';
}

/** Returns undefined unless the attribute is a decimal integer of at most six digits. */
export function getIntegerAttribute(element: HtmlElement, name: string): number | undefined {
    const value = getAttribute(element, name).trim();
    return /^\d{1,6}$/.test(value) ? Number(value) : undefined;
}

export function listChildren(element: HtmlElement, ...tagNames: string[]): HtmlElement[] {
    return element.childNodes.filter(isElement).filter((child) => tagNames.includes(child.tagName));
}

/** Returns the first element, in document order, that satisfies `predicate`. */
export function findElement(
    nodes: HtmlNode[],
    predicate: (element: HtmlElement) => boolean,
): HtmlElement | undefined {
    for (const node of nodes) {
        if (!isElement(node)) continue;
        const match = predicate(node) ? node : findElement(node.childNodes, predicate);
        if (match) return match;
    }
    return undefined;
}

export function getTextContent(node: HtmlNode): string {
    if (isElement(node)) return node.childNodes.map(getTextContent).join('');
    return 'value' in node ? node.value : '';
}
