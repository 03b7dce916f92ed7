import { removeClutter } from './removeClutter.js';
import type { GetTextShare } from './runReadability.js';
import { scoreProse } from './scoreProse.js';

const MIN_CONTAINER_SHARE = 0.9;
/** An element with this share of the text is the article, whatever its name says. */
const MIN_ARTICLE_SHARE = 0.4;
/** What precedes the container is often the introduction; what follows is more often clutter. */
const MIN_PRECEDING_SCORE = 300;
const MIN_FOLLOWING_SCORE = 1000;
const TEXT_BLOCK_SELECTOR = 'p, ul, ol, table, blockquote, pre';

/** Returns the elements of `body` that make up the article, in order and without clutter. */
export function locateArticle(body: Element, getTextShare: GetTextShare): Element[] {
    const container = findContainer(body, getTextShare);
    removeClutter(body, (element) => getTextShare(element) >= MIN_ARTICLE_SHARE);
    removeTrailingBoxes(container, getTextShare);
    return addAdjacentProse([container], container);
}

/** Returns the innermost element that holds nearly all of the text. */
function findContainer(element: Element, getTextShare: GetTextShare): Element {
    const child = [...element.children].find(
        (candidate) => getTextShare(candidate) >= MIN_CONTAINER_SHARE,
    );
    return child && !child.matches(TEXT_BLOCK_SELECTOR)
        ? findContainer(child, getTextShare)
        : element;
}

/** Removes the boxes without prose that follow the last of Readability's text. */
function removeTrailingBoxes(element: Element, getTextShare: GetTextShare): void {
    const lastChild = [...element.children].findLast((child) => getTextShare(child) > 0);
    if (!lastChild) return;
    for (const sibling of listSiblings(lastChild, 'nextElementSibling')) {
        const isBox =
            sibling.matches('div, section, article') &&
            !sibling.querySelector('blockquote, pre, table, math, figcaption');
        if (isBox && scoreProse(sibling) < 0) sibling.remove();
    }
    removeTrailingBoxes(lastChild, getTextShare);
}

/** Adds the parts of an article that is split among wrappers, up to the one with the headline. */
function addAdjacentProse(parts: Element[], wrapper: Element): Element[] {
    const parent = wrapper.parentElement;
    if (!parent || wrapper.matches('body, main') || wrapper.querySelector('h1')) return parts;
    const precedingParts = selectParts(wrapper, 'previousElementSibling', MIN_PRECEDING_SCORE);
    const followingParts = selectParts(wrapper, 'nextElementSibling', MIN_FOLLOWING_SCORE);
    return addAdjacentProse([...precedingParts.reverse(), ...parts, ...followingParts], parent);
}

type Direction = 'previousElementSibling' | 'nextElementSibling';

/** Returns the run of siblings, nearest first, with the best total score above `minScore`. */
function selectParts(wrapper: Element, direction: Direction, minScore: number): Element[] {
    const siblings = listSiblings(wrapper, direction);
    let best = { score: minScore, partCount: 0 };
    let score = 0;
    for (const [index, sibling] of siblings.entries()) {
        if (sibling.matches('h1, article') || sibling.querySelector('h1, article')) break;
        score += scoreProse(sibling);
        if (score > best.score || isSameSectionType(sibling, wrapper)) {
            best = { score: Math.max(score, best.score), partCount: index + 1 };
        }
    }
    return siblings.slice(0, best.partCount);
}

/** Sections that share a class and each start with a subheading belong to one text. */
function isSameSectionType(sibling: Element, wrapper: Element): boolean {
    return (
        sibling.className === wrapper.className &&
        [sibling, wrapper].every((section) => section.firstElementChild?.matches('h2, h3'))
    );
}

function listSiblings(element: Element, direction: Direction): Element[] {
    const siblings: Element[] = [];
    for (let sibling = element[direction]; sibling; sibling = sibling[direction])
        siblings.push(sibling);
    return siblings;
}
