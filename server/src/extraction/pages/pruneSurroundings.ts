import {
    findElement,
    getAttribute,
    getTextContent,
    isElement,
    type HtmlElement,
    type HtmlNode,
} from '../../articles/htmlNodes.js';
import { isMarkerText } from '../html/detachFootnotes.js';
import { BYLINE_ATTRIBUTES, BYLINE_NAME_PATTERN } from './boilerplatePatterns.js';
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
const METADATA_TAGS = new Set(['base', 'h1', 'meta', 'script', 'title']);
const IMAGE_TAGS = new Set(['amp-img', 'figure', 'img', 'picture']);

interface Subtree {
    element: HtmlElement;
    textLength: number;
    hasHeadline: boolean;
    /** The child with a headline and more than half of the text. */
    articleChild: Subtree | undefined;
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
        articleChild: headlineChildren.find((child) => child.textLength > textLength / 2),
    };
}

function pruneSubtree({ element, textLength, articleChild }: Subtree): void {
    if (!articleChild) return;
    if (articleChild.textLength >= textLength * MIN_CONTAINER_SHARE) {
        const articleIndex = element.childNodes.indexOf(articleChild.element);
        element.childNodes = element.childNodes.filter(
            (node, index) => index === articleIndex || reduceToMetadata(node, index < articleIndex),
        );
    }
    pruneSubtree(articleChild);
}

/** Returns whether anything remains of `node`. */
function reduceToMetadata(node: HtmlNode, keepsImages: boolean): boolean {
    if (!isElement(node)) return false;
    if (isMetadata(node) || (keepsImages && IMAGE_TAGS.has(node.tagName))) return true;
    node.childNodes = node.childNodes.filter((child) => reduceToMetadata(child, keepsImages));
    return node.childNodes.length > 0;
}

function isMetadata({ tagName, attrs }: HtmlElement): boolean {
    return (
        METADATA_TAGS.has(tagName) ||
        attrs.some(
            ({ name, value }) =>
                BYLINE_ATTRIBUTES.includes(name) && BYLINE_NAME_PATTERN.test(value),
        )
    );
}

function isFootnoteLink(element: HtmlElement): boolean {
    return (
        element.tagName === 'a' &&
        /#./.test(getAttribute(element, 'href')) &&
        isMarkerText(getTextContent(element).trim())
    );
}
