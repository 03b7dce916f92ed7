import { Readability } from '@mozilla/readability';
import { countOccurrences } from '../countOccurrences.js';
import { createDocument, listTextNodes } from '../html/dom.js';
import { BYLINE_ATTRIBUTES, BYLINE_NAME_PATTERN } from './boilerplatePatterns.js';

/** Shorter text identifies a position only if it is unique, because it may also occur in menus. */
const MIN_MATCH_LENGTH = 25;
const SCORED_ATTRIBUTES = new Set(['class', 'id', 'itemprop', 'rel', 'role', 'type']);
const REQUIRED_TAGS = new Set(['html', 'head', 'meta', 'body']);
const FORMATTING_TAGS = new Set(['b', 'em', 'i', 'span', 'strong']);

export type ReadabilityResult = ReturnType<Readability<Node>['parse']>;

/** Returns the share, from 0 to 1, of Readability's text that lies inside `element`. */
export type GetTextShare = (element: Element) => number;

/**
 * Runs Readability on a copy of `document` and maps the text that it keeps back to the original.
 * Its own output is not used, because it drops headings, images and lists inside the article.
 */
export function runReadability(document: Document): {
    result: ReadabilityResult;
    getTextShare: GetTextShare;
} {
    const copy = createDocument([]);
    copyChildren(document, copy, copy);
    const result = new Readability(copy, { serializer: (node) => node }).parse();
    const keptNodes = result?.content ? listTextNodes(result.content) : [];
    const keptTexts = new Set(keptNodes.map(({ data }) => data));

    const lengthsByElement = new Map<Element, number>();
    for (const node of listIdentifiableNodes(document.body)) {
        if (!keptTexts.has(node.data)) continue;
        const { length } = node.data.trim();
        for (let ancestor = node.parentElement; ancestor; ancestor = ancestor.parentElement) {
            lengthsByElement.set(ancestor, (lengthsByElement.get(ancestor) ?? 0) + length);
        }
    }
    const totalLength = lengthsByElement.get(document.body) ?? 1;
    return {
        result,
        getTextShare: (element) => (lengthsByElement.get(element) ?? 0) / totalLength,
    };
}

function listIdentifiableNodes(body: Element): Text[] {
    const nodes = listTextNodes(body);
    const countsByText = countOccurrences(nodes.map(({ data }) => data));
    return nodes.filter(
        ({ data }) => countsByText.get(data) === 1 || data.trim().length >= MIN_MATCH_LENGTH,
    );
}

/** Copies only what Readability scores or reads metadata from, which is much faster to process. */
function copyChildren(source: Node, target: Node, document: Document): void {
    for (let node = source.firstChild; node; node = node.nextSibling) {
        if (!isElementNode(node)) {
            target.appendChild(document.createTextNode(node.nodeValue ?? ''));
        } else if (isFormatting(node)) {
            copyChildren(node, target, document);
        } else if (REQUIRED_TAGS.has(node.localName) || hasText(node)) {
            copyChildren(node, target.appendChild(copyElement(node, document)), document);
        }
    }
}

function copyElement(element: Element, document: Document): Element {
    const copy = document.createElement(element.localName);
    if (element.localName === 'a' && !isByline(element)) return copy;
    for (const name of element.getAttributeNames()) {
        if (element.localName === 'meta' || SCORED_ATTRIBUTES.has(name)) {
            copy.setAttribute(name, element.getAttribute(name) ?? '');
        }
    }
    return copy;
}

function isFormatting(element: Element): boolean {
    return FORMATTING_TAGS.has(element.localName) && !isByline(element);
}

function isByline(element: Element): boolean {
    return BYLINE_ATTRIBUTES.some((name) =>
        BYLINE_NAME_PATTERN.test(element.getAttributeNode(name)?.value ?? ''),
    );
}

function hasText(node: Node): boolean {
    for (let child = node.firstChild; child; child = child.nextSibling) {
        if (hasText(child)) return true;
    }
    return /\S/.test(node.nodeValue ?? '');
}

function isElementNode(node: Node): node is Element {
    return node.nodeType === node.ELEMENT_NODE;
}
