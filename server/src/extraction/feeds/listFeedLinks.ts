import {
    ElementLimitError,
    getAttribute,
    isElement,
    MAX_ELEMENT_COUNT,
    NestingLimitError,
    parseHtmlNodes,
    type HtmlElement,
    type HtmlNode,
} from '../../articles/htmlNodes.js';
import { resolveBaseUrl, resolveLink } from './createEntry.js';

const MAX_LINK_COUNT = 5;
const FEED_TYPE_PATTERN = /^application\/(?:(?:rss|atom|rdf)\+xml|feed\+json)/i;
const FEED_PATH_PATTERN = /[/.](?:feed|rss|atom)(?:\.xml|\.json|\/)?$|\/index\.xml$/i;

function listElements(nodes: HtmlNode[]): HtmlElement[] {
    return nodes
        .filter(isElement)
        .flatMap((element) => [element, ...listElements(element.childNodes)]);
}

function parseElements(html: string): HtmlElement[] {
    try {
        return listElements(parseHtmlNodes(html, MAX_ELEMENT_COUNT));
    } catch (error) {
        if (error instanceof NestingLimitError || error instanceof ElementLimitError) return [];
        throw error;
    }
}

/** Returns the feeds that a page declares, then its links on the same site that look like feeds. */
export function listFeedLinks(html: string, pageUrl: string): string[] {
    const elements = parseElements(html);
    const baseElement = elements.find(({ tagName }) => tagName === 'base');
    const baseUrl = resolveBaseUrl(baseElement && getAttribute(baseElement, 'href'), pageUrl);
    const links = elements.flatMap((element) => {
        const url = resolveLink(getAttribute(element, 'href'), baseUrl);
        return url ? [{ url, type: getAttribute(element, 'type') }] : [];
    });

    const siteRoot = new URL('/', pageUrl).href;
    const feedLinks = [
        ...links.filter(({ type }) => FEED_TYPE_PATTERN.test(type)),
        ...links.filter(({ url }) => url.startsWith(siteRoot) && FEED_PATH_PATTERN.test(url)),
    ];
    return [...new Set(feedLinks.map(({ url }) => url))].slice(0, MAX_LINK_COUNT);
}
