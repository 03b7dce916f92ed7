import {
    findElement,
    getAttribute,
    getTextContent,
    isElement,
    type HtmlElement,
    type HtmlNode,
} from '../../articles/htmlNodes.js';
import { isMarkerText } from '../html/detachFootnotes.js';
import { hasBylineName } from './hasBylineName.js';
import { MIN_CONTAINER_SHARE } from './locateArticle.js';

const HEADLINE_TAGS = new Set(['h1', 'main']);
/** Text in a landmark counts a little, because malformed markup can put the article there. */
const TEXT_WEIGHTS_BY_TAG = new Map([
    ['a', 0],
    ['script', 0],
    ['aside', 0.1],
    ['footer', 0.1],
    ['nav', 0.1],
]);
const METADATA_TAGS = new Set(['base', 'meta', 'script', 'time', 'title']);
const IMAGE_TAGS = new Set(['amp-img', 'figure', 'img', 'picture']);

interface Subtree {
    element: HtmlElement;
    textLength: number;
    hasHeadline: boolean;
    headlineChildren: Subtree[];
}

/**
 * Removes the siblings of each wrapper that holds the headline and nearly all of the text, apart
 * from their metadata and opening images. `locateArticle` selects nothing outside such a wrapper.
 */
export function pruneSurroundings(nodes: HtmlNode[]): void {
    const body = findElement(nodes, ({ tagName }) => tagName === 'body');
    // A footnote can be anywhere in the page.
    if (body && !findElement(body.childNodes, isFootnoteLink)) pruneSubtree(measureSubtree(body));
}

function measureSubtree(element: HtmlElement): Subtree {
    const headlineChildren: Subtree[] = [];
    let textLength = 0;
    for (const node of element.childNodes) {
        const child = isElement(node) ? measureSubtree(node) : null;
        textLength += child ? child.textLength : getTextContent(node).trim().length;
        if (child?.hasHeadline) headlineChildren.push(child);
    }
    return {
        element,
        textLength: textLength * (TEXT_WEIGHTS_BY_TAG.get(element.tagName) ?? 1),
        hasHeadline: HEADLINE_TAGS.has(element.tagName) || headlineChildren.length > 0,
        headlineChildren,
    };
}

function pruneSubtree({ element, textLength, headlineChildren }: Subtree): void {
    const articleChild = headlineChildren.find((child) => child.textLength > textLength / 2);
    if (!articleChild || element.tagName === 'article') return;
    if (articleChild.textLength >= textLength * MIN_CONTAINER_SHARE) {
        const articleIndex = element.childNodes.indexOf(articleChild.element);
        // Any of these may be the article, because comments and dialogs can be much longer.
        const candidates = new Set<HtmlNode>(headlineChildren.map((child) => child.element));
        element.childNodes = element.childNodes.filter(
            (node, index) => candidates.has(node) || reduceToMetadata(node, index < articleIndex),
        );
    }
    pruneSubtree(articleChild);
}

/** Returns whether anything remains of `node`. */
function reduceToMetadata(node: HtmlNode, keepsImages: boolean): boolean {
    if (!isElement(node)) return false;
    if (METADATA_TAGS.has(node.tagName) || hasBylineName(node)) return true;
    if (keepsImages && isImageOrCaption(node)) return true;
    node.childNodes = node.childNodes.filter((child) => reduceToMetadata(child, keepsImages));
    return node.childNodes.length > 0;
}

function isImageOrCaption(element: HtmlElement): boolean {
    return IMAGE_TAGS.has(element.tagName) || getAttribute(element, 'class').includes('caption');
}

function isFootnoteLink(element: HtmlElement): boolean {
    return (
        element.tagName === 'a' &&
        /#./.test(getAttribute(element, 'href')) &&
        isMarkerText(getTextContent(element).trim())
    );
}
