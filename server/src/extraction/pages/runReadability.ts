import { Readability } from '@mozilla/readability';
import { countOccurrences } from '../countOccurrences.js';
import { countCharacters, createDocument, listTextNodes } from '../html/dom.js';

/** Shorter text identifies a position only if it is unique, because it may also occur in menus. */
const MIN_MATCH_LENGTH = 25;
const SCORED_ATTRIBUTES = ['class', 'id', 'itemprop', 'rel', 'role', 'type'];
const REQUIRED_TAGS = ['head', 'meta', 'body'];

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
    copy.appendChild(copyForScoring(document.documentElement, copy));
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
function copyForScoring(element: Element, document: Document): Element {
    const copy = document.createElement(element.localName);
    for (const name of element.getAttributeNames()) {
        if (element.localName === 'meta' || SCORED_ATTRIBUTES.includes(name)) {
            copy.setAttribute(name, element.getAttribute(name) ?? '');
        }
    }
    for (const node of element.childNodes) {
        if (!isElementNode(node)) {
            copy.append(node.nodeValue ?? '');
        } else if (REQUIRED_TAGS.includes(node.localName) || countCharacters(node, 0) > 0) {
            copy.append(copyForScoring(node, document));
        }
    }
    return copy;
}

function isElementNode(node: Node): node is Element {
    return node.nodeType === node.ELEMENT_NODE;
}
