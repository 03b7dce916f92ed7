import {
    findElement,
    getAttribute,
    getTextContent,
    isElement,
    type HtmlElement,
    type HtmlNode,
} from '../../articles/htmlNodes.js';
import { FOOTNOTE_NAME_PATTERN } from '../html/detachFootnotes.js';
import { hasBylineName } from './hasBylineName.js';

const MIN_MENU_LINK_COUNT = 3;
const MIN_MENU_LINK_SHARE = 0.7;
/** Unlinked text that is longer than this is a sentence and not the label of a menu. */
const MAX_LABEL_LENGTH = 60;
const WRAPPER_TAGS = new Set(['aside', 'div', 'footer', 'header', 'nav', 'section', 'ul']);
const MEDIA_TAGS = new Set(['amp-img', 'embed', 'hr', 'iframe', 'img', 'video']);
const ARTICLE_TAGS = new Set(['figcaption', 'h1', 'meta', 'pre', 'script', 'time']);
const HOSTNAME_PATTERN = /^(?:https?:)?\/\/([^/:?#]+)/;

/** What a subtree contains once it is pruned. */
interface Contents {
    textLength: number;
    linkedLength: number;
    linkCount: number;
    hasMedia: boolean;
    hasArticleContent: boolean;
}

const NO_CONTENTS: Contents = {
    textLength: 0,
    linkedLength: 0,
    linkCount: 0,
    hasMedia: false,
    hasArticleContent: false,
};

/** Empties the wrappers that hold nothing, or little besides links to pages of `hostname`. */
export function pruneMenus(nodes: HtmlNode[], hostname: string): void {
    for (const node of nodes) pruneNode(node, hostname, false);
}

function pruneNode(node: HtmlNode, hostname: string, isAmongParagraphs: boolean): Contents {
    if (!isElement(node)) {
        const textLength = getTextContent(node).trim().length;
        return { ...NO_CONTENTS, textLength, hasArticleContent: textLength > MAX_LABEL_LENGTH };
    }
    // Links in the cells of a data table are data.
    if (
        node.tagName === 'table' &&
        findElement(node.childNodes, ({ tagName }) => tagName === 'th')
    ) {
        return { ...NO_CONTENTS, hasArticleContent: true };
    }
    const contents = pruneChildren(node, hostname);
    if (isInternalLink(node, hostname) && contents.textLength > 0) {
        return { ...contents, linkedLength: contents.textLength, linkCount: 1 };
    }
    if (!WRAPPER_TAGS.has(node.tagName) || !isDispensable(node, contents, isAmongParagraphs)) {
        return contents;
    }
    // The empty element stays, because it separates the text before it from the text after it.
    node.childNodes = [];
    node.attrs = [];
    return NO_CONTENTS;
}

function pruneChildren(element: HtmlElement, hostname: string): Contents {
    const { tagName, childNodes } = element;
    const total = {
        ...NO_CONTENTS,
        hasMedia: MEDIA_TAGS.has(tagName),
        hasArticleContent: isArticleContent(element),
    };
    const hasParagraphs = childNodes.some(({ nodeName }) => nodeName === 'p');
    for (const child of childNodes) {
        const contents = pruneNode(child, hostname, hasParagraphs);
        // An item that starts with text of its own, such as a quantity, is not a menu entry.
        const isItemLink = tagName === 'li' && child.nodeName !== 'ul' && contents.linkCount === 1;
        const followsUnlinkedText = total.linkCount === 0 && total.textLength > 0;
        total.hasArticleContent ||= isItemLink && followsUnlinkedText;
        total.textLength += contents.textLength;
        total.linkedLength += contents.linkedLength;
        total.linkCount += contents.linkCount;
        total.hasMedia ||= contents.hasMedia;
        total.hasArticleContent ||= contents.hasArticleContent;
    }
    return total;
}

function isArticleContent(element: HtmlElement): boolean {
    return (
        ARTICLE_TAGS.has(element.tagName) ||
        hasBylineName(element) ||
        FOOTNOTE_NAME_PATTERN.test(getAttribute(element, 'id'))
    );
}

function isDispensable(
    { tagName }: HtmlElement,
    contents: Contents,
    isAmongParagraphs: boolean,
): boolean {
    if (contents.hasArticleContent) return false;
    if (tagName === 'nav') return true;
    if (contents.textLength === 0) return !contents.hasMedia;
    return (
        contents.linkCount >= MIN_MENU_LINK_COUNT &&
        contents.linkedLength >= contents.textLength * MIN_MENU_LINK_SHARE &&
        // Links among paragraphs are judged later, together with the label above them.
        !isAmongParagraphs
    );
}

function isInternalLink(element: HtmlElement, hostname: string): boolean {
    const href = element.tagName === 'a' ? getAttribute(element, 'href') : '';
    const linkHostname = HOSTNAME_PATTERN.exec(href)?.[1];
    return linkHostname ? linkHostname === hostname : href.startsWith('/');
}
