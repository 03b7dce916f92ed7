import { parseHTML } from 'linkedom';
import {
    getAttribute,
    isElement,
    MAX_ELEMENT_COUNT,
    parseHtmlNodes,
    type HtmlElement,
    type HtmlNode,
} from '../../articles/htmlNodes.js';
import { BLOCK_TAGS } from '../../articles/htmlTags.js';
import { collapseWhitespace } from '../../articles/safeValues.js';

const OMITTED_TAGS = new Set(['input', 'link', 'select', 'style', 'svg', 'template', 'textarea']);
/** Scripts that hold metadata or TeX. */
const DATA_SCRIPT_TYPE_PATTERN = /^(?:application\/ld\+json|math\/tex)/;
/** Lazy loaders keep the URL of these in attributes of their own. */
const MEDIA_TAGS = new Set(['iframe', 'img', 'source']);
const UNUSED_ATTRIBUTE_PATTERN = /^(?:data-|aria-|on|item(?:scope|type)|target|title|tabindex)/;

/**
 * Returns a linkedom document without the nodes that hold no content. parse5 builds the tree,
 * because linkedom's own parser does not repair malformed markup as a browser does.
 */
export function parseDocument(html: string): Document {
    return createDocument(parseHtmlNodes(html, MAX_ELEMENT_COUNT));
}

export function createDocument(nodes: HtmlNode[]): Document {
    const { document } = parseHTML('');
    appendNodes(document, document, nodes);
    return document;
}

export function selectAll(root: ParentNode, selector: string): Element[] {
    return [...root.querySelectorAll(selector)];
}

/** Returns the text of `node` with collapsed whitespace. */
export function getText(node: Node | null): string {
    return collapseWhitespace(node?.textContent ?? '');
}

/**
 * Counts the characters of `node` other than whitespace. Stops once the count exceeds `limit`, so
 * that measuring the parent of each of many elements is not quadratic.
 */
export function countCharacters(node: Node, limit = Infinity): number {
    let count = node.nodeValue?.replace(/\s/g, '').length ?? 0;
    for (let child = node.firstChild; child && count <= limit; child = child.nextSibling) {
        count += countCharacters(child, limit - count);
    }
    return count;
}

export function listTextNodes(root: Node, textNodes: Text[] = []): Text[] {
    for (let node = root.firstChild; node; node = node.nextSibling) {
        if (node.nodeType === node.TEXT_NODE) textNodes.push(node as Text);
        else listTextNodes(node, textNodes);
    }
    return textNodes;
}

/** Replaces `element` with a new `tagName` element that holds `children`, by default its own. */
export function replaceElement(
    element: Element,
    tagName: string,
    children: (Node | string)[] = [...element.childNodes],
): Element {
    const replacement = element.ownerDocument.createElement(tagName);
    for (const child of children) replacement.append(child);
    element.replaceWith(replacement);
    return replacement;
}

export function wrapContent(element: Element, tagName: string): void {
    const wrapper = element.ownerDocument.createElement(tagName);
    for (const child of [...element.childNodes]) wrapper.append(child);
    element.append(wrapper);
}

function appendNodes(document: Document, parent: Node, nodes: HtmlNode[]): void {
    for (const [index, node] of nodes.entries()) {
        if ('value' in node && !isIndentation(node.value, nodes[index - 1], nodes[index + 1])) {
            parent.appendChild(document.createTextNode(node.value));
        }
        if (!isElement(node) || isOmitted(node)) continue;
        const element = document.createElement(node.tagName);
        for (const { name, value } of listUsedAttributes(node)) element.setAttribute(name, value);
        parent.appendChild(element);
        appendNodes(document, element, node.childNodes);
    }
}

function isIndentation(text: string, ...siblings: (HtmlNode | undefined)[]): boolean {
    return text.trim() === '' && siblings.some((node) => node && BLOCK_TAGS.has(node.nodeName));
}

function isOmitted(element: HtmlElement): boolean {
    return element.tagName === 'script'
        ? !DATA_SCRIPT_TYPE_PATTERN.test(getAttribute(element, 'type'))
        : OMITTED_TAGS.has(element.tagName);
}

/** In linkedom an attribute costs as much time and memory as an element. */
function listUsedAttributes({ tagName, attrs }: HtmlElement): HtmlElement['attrs'] {
    return MEDIA_TAGS.has(tagName)
        ? attrs
        : attrs.filter(({ name }) => !UNUSED_ATTRIBUTE_PATTERN.test(name));
}
