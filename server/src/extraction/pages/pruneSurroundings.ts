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

const MIN_ARTICLE_LENGTH = 700;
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
    /** The children that may be the article, even beside much longer comments or dialogs. */
    candidates: Subtree[];
}

/**
 * Removes the siblings of each wrapper that holds the headline and nearly all of the text, apart
 * from their metadata and opening images. `locateArticle` selects nothing outside such a wrapper,
 * unless it is inside an `<article>`, which stays whole.
 */
export function pruneSurroundings(nodes: HtmlNode[]): void {
    const body = findElement(nodes, ({ tagName }) => tagName === 'body');
    // A footnote can be anywhere in the page.
    if (body && !findElement(body.childNodes, isFootnoteLink)) pruneSubtree(measureSubtree(body));
}

function measureSubtree(element: HtmlElement): Subtree {
    const candidates: Subtree[] = [];
    let textLength = 0;
    for (const node of element.childNodes) {
        const child = isElement(node) ? measureSubtree(node) : null;
        textLength += child ? child.textLength : getTextContent(node).trim().length;
        if (child && isCandidate(child)) candidates.push(child);
    }
    return {
        element,
        textLength: textLength * (TEXT_WEIGHTS_BY_TAG.get(element.tagName) ?? 1),
        hasHeadline:
            HEADLINE_TAGS.has(element.tagName) || candidates.some((child) => child.hasHeadline),
        candidates,
    };
}

function isCandidate({ hasHeadline, textLength }: Subtree): boolean {
    return hasHeadline || textLength >= MIN_ARTICLE_LENGTH;
}

function pruneSubtree({ element, textLength, candidates }: Subtree): void {
    const articleChild = candidates.find(
        (child) => child.hasHeadline && child.textLength > textLength / 2,
    );
    if (!articleChild || element.tagName === 'article') return;
    if (articleChild.textLength >= textLength * MIN_CONTAINER_SHARE) {
        const articleIndex = element.childNodes.indexOf(articleChild.element);
        const keptNodes = new Set<HtmlNode>(candidates.map((child) => child.element));
        element.childNodes = element.childNodes.filter(
            (node, index) => keptNodes.has(node) || reduceToMetadata(node, index < articleIndex),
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
