import { endsSentence } from '../documents/textBlocks.js';
import { getText, selectAll } from '../html/dom.js';
import { convertCallouts } from './convertCallouts.js';
import { removeClutter } from './removeClutter.js';
import type { GetTextShare } from './runReadability.js';
import { measureLinkShare, scoreProse } from './scoreProse.js';

export const MIN_CONTAINER_SHARE = 0.9;
/** What precedes the container is often the introduction; what follows is more often clutter. */
const MIN_PRECEDING_SCORE = 300;
const MIN_FOLLOWING_SCORE = 1000;
const MIN_WIDGET_LINK_SHARE = 0.1;
const MAX_SECTION_LINK_SHARE = 0.3;
const TEXT_BLOCK_SELECTOR = 'p, ul, ol, table, blockquote, pre';

/** Returns the elements of `body` that make up the article, in order and without clutter. */
export function locateArticle(body: Element, getTextShare: GetTextShare): Element[] {
    const container = findContainer(body, getTextShare);
    convertCallouts(container);
    removeClutter(body, getTextShare);
    removeTrailingWidgets(container, getTextShare);
    return addAdjacentProse([container], container);
}

/** Returns the innermost element that holds nearly all of the text. */
function findContainer(element: Element, getTextShare: GetTextShare): Element {
    const child = [...element.children].find(
        (candidate) => getTextShare(candidate) >= MIN_CONTAINER_SHARE,
    );
    return child && !child.matches(TEXT_BLOCK_SELECTOR) && !isArticleSection(child)
        ? findContainer(child, getTextShare)
        : element;
}

/** Whether `element` is a `<main>` or has an `<h1>`, although its `<article>` has an earlier `<h1>`. */
function isArticleSection(element: Element): boolean {
    const headline = element.closest('article')?.querySelector('h1');
    if (!headline || element.contains(headline)) return false;
    return element.matches('main') || element.querySelector('h1') !== null;
}

/** Removes the widgets that follow the last of Readability's text. */
function removeTrailingWidgets(element: Element, getTextShare: GetTextShare): void {
    const lastChild = [...element.children].findLast((child) => getTextShare(child) > 0);
    if (!lastChild) return;
    for (const sibling of listSiblings(lastChild, 'nextElementSibling')) {
        if (isWidget(sibling)) sibling.remove();
    }
    removeTrailingWidgets(lastChild, getTextShare);
}

/** A widget is a box with links and without prose or instructions. */
function isWidget(element: Element): boolean {
    return (
        element.matches('div, section, article') &&
        !element.querySelector('blockquote, pre, table, math, figcaption') &&
        !selectAll(element, 'li').some(isUnlinkedSentence) &&
        scoreProse(element) < 0 &&
        measureLinkShare(element) >= MIN_WIDGET_LINK_SHARE
    );
}

function isUnlinkedSentence(item: Element): boolean {
    return !item.querySelector('a') && endsSentence(getText(item));
}

/** Adds the parts of an article that is split among wrappers, up to the headline's `<article>`. */
function addAdjacentProse(parts: Element[], wrapper: Element): Element[] {
    const parent = wrapper.parentElement;
    if (!parent || wrapper.matches('body, main')) return parts;
    if (wrapper.querySelector('h1') && !parent.closest('article')) return parts;
    const precedingParts = selectParts(wrapper, 'previousElementSibling', MIN_PRECEDING_SCORE);
    const followingParts = selectParts(wrapper, 'nextElementSibling', MIN_FOLLOWING_SCORE);
    // One of several sections is taken whole, so that it keeps its heading.
    const isSection = precedingParts.length + followingParts.length > 0 && getSectionType(wrapper);
    const ownParts = isSection ? [wrapper] : parts;
    return addAdjacentProse([...precedingParts.reverse(), ...ownParts, ...followingParts], parent);
}

type Direction = 'previousElementSibling' | 'nextElementSibling';

/** Returns the run of siblings, nearest first, with the best total score above `minScore`. */
function selectParts(wrapper: Element, direction: Direction, minScore: number): Element[] {
    const siblings = listSiblings(wrapper, direction);
    if (siblings.length === 0) return [];
    const sectionType = getSectionType(wrapper);
    let best = { score: minScore, partCount: 0 };
    let score = 0;
    for (const [index, sibling] of siblings.entries()) {
        const isSection = sectionType !== null && getSectionType(sibling) === sectionType;
        const boundarySelector = isSection ? 'h1' : 'h1, article';
        if (sibling.matches(boundarySelector) || sibling.querySelector(boundarySelector)) break;
        score += scoreProse(sibling);
        if (score > best.score || isSection || isContinuation(sibling, wrapper)) {
            best = { score: Math.max(score, best.score), partCount: index + 1 };
        }
    }
    return siblings.slice(0, best.partCount);
}

/** Whether `sibling` holds the footnotes of `wrapper`, or has its class and holds more prose. */
function isContinuation(sibling: Element, wrapper: Element): boolean {
    if (sibling.matches('.footnotes, .endnotes')) return true;
    return (
        wrapper.className !== '' &&
        sibling.className === wrapper.className &&
        scoreProse(sibling) > 0
    );
}

/** Returns the tag and first class of an element that starts with a subheading, else null. */
function getSectionType(element: Element): string | null {
    const heading = getText(element.querySelector('h2, h3'));
    const isSection =
        heading !== '' &&
        getText(element).startsWith(heading) &&
        measureLinkShare(element) <= MAX_SECTION_LINK_SHARE;
    return isSection ? `${element.localName}.${element.className.split(' ')[0]}` : null;
}

function listSiblings(element: Element, direction: Direction): Element[] {
    const siblings: Element[] = [];
    for (let sibling = element[direction]; sibling; sibling = sibling[direction]) {
        siblings.push(sibling);
    }
    return siblings;
}
