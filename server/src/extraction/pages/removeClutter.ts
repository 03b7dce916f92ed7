import { countCharacters, getText, selectAll, wrapContent } from '../html/dom.js';
import { listEntryLabels } from './listEntryLabels.js';
import type { GetTextShare } from './runReadability.js';

const CLUTTER_SELECTOR = [
    'aside, dialog, footer, form, nav',
    'a[href*="pinterest.com/pin/create"], a[href*="/sharer"], a[href*="/intent/tweet"]',
    '[role="navigation"], [role="complementary"], [role="contentinfo"], [role="banner"]',
    '[role="dialog"], [role="menu"], [role="search"], [role="tooltip"]',
    '[itemprop~="author"], [itemprop~="comment"], [itemprop^="date"]',
].join(', ');

/** Words of a class or id that name something other than the article. */
const CLUTTER_WORDS = [
    'ads?|advert\\w*|promo\\w*|cta|disclaimer',
    'share\\w*|sharing|social|newsletter|subscribe|subscription|sign-?up',
    'related\\w*|recommended|trending|comments?',
    'authors?|byline|date|timestamp|(?<!recipe-)meta|tags|credits?',
    'breadcrumbs?|nav|navigation|menu|pagination|toc|table-of-contents',
    'sidebar|footer|modal|popup|cookies?',
];
const CLUTTER_NAME_PATTERN = new RegExp(`(?:^|-)(?:${CLUTTER_WORDS.join('|')})(?:-|$)`);
/** Classes that describe a state or a subject, such as `has-sidebar` or `tag-cookies`. */
const DESCRIPTIVE_NAME_PATTERN = /^(?:tag|category|topic)-|(?:^|-)(?:has|with|no|is)-|[:[]/;
/** An id on these is derived from the text of a heading or a term. */
const SLUG_ID_SELECTOR = 'h1, h2, h3, h4, h5, h6, section, .section, dt, span, a';
/** Elements with this share of the text are the article, whatever their tag or name says. */
const MIN_ARTICLE_SHARE = 0.4;
/** A paragraph this many times as long as an element in it is a sentence around that element. */
const MIN_SENTENCE_LENGTH_RATIO = 3;

/** Removes the elements whose tag, role or name marks them as clutter. */
export function removeClutter(root: Element, getTextShare: GetTextShare): void {
    for (const list of selectAll(root, 'ul, ol').filter(isTableOfContents)) list.remove();
    const groups = [
        ...selectAll(root, CLUTTER_SELECTOR).map((element) => [element]),
        ...groupByClutterName(root),
    ];
    const clutter = groups.filter(
        (group) =>
            group.reduce((share, element) => share + getTextShare(element), 0) < MIN_ARTICLE_SHARE,
    );
    const labels = new Set(groups.flatMap((group) => listEntryLabels(group, getTextShare)));
    for (const label of labels) wrapContent(label, 'strong');
    for (const element of clutter.flat().filter((candidate) => !labels.has(candidate))) {
        if (element.isConnected && !isInsideText(element) && !isEmbeddedPost(element)) {
            element.remove();
        }
    }
}

/** Returns the classes and the id of `element` that name clutter. */
export function listClutterNames(element: Element): string[] {
    const names = element.getAttribute('class')?.split(/\s+/).filter(isClutterName) ?? [];
    const hasClutterId = isClutterName(element.id) && !element.matches(SLUG_ID_SELECTOR);
    return hasClutterId ? [...names, element.id] : names;
}

/** Elements with one name are judged together, because a site may give it to every paragraph. */
function groupByClutterName(root: Element): Element[][] {
    const elementsByName = new Map<string, Set<Element>>();
    for (const element of selectAll(root, '[class], [id]')) {
        for (const name of listClutterNames(element)) {
            elementsByName.set(name, (elementsByName.get(name) ?? new Set<Element>()).add(element));
        }
    }
    return [...elementsByName.values()].map((elements) => [...elements]);
}

function isClutterName(name: string): boolean {
    const kebabName = name.replace(/_|(?<=[a-z])(?=[A-Z])/g, '-').toLowerCase();
    return CLUTTER_NAME_PATTERN.test(kebabName) && !DESCRIPTIVE_NAME_PATTERN.test(kebabName);
}

/** Links into the same page lead nowhere in the article format. */
function isTableOfContents(list: Element): boolean {
    const linkedText = selectAll(list, 'a[href^="#"]').map(getText).join(' ');
    return linkedText !== '' && linkedText.length >= getText(list).length;
}

/** A name or a date inside a sentence, a quotation, a table or a caption is part of it. */
function isInsideText(element: Element): boolean {
    if (element.parentElement?.closest('table, blockquote')) return true;
    if (/credit/i.test(element.className) && element.closest('figcaption')) return true;
    const paragraph = element.matches('a, span, em, strong, time') && element.closest('p, li');
    if (!paragraph) return false;
    const minLength = countCharacters(element) * MIN_SENTENCE_LENGTH_RATIO;
    return countCharacters(paragraph, minLength) > minLength;
}

/** A quoted social media post is content, although its wrapper is named like a share bar. */
function isEmbeddedPost(element: Element): boolean {
    const quote = element.querySelector('blockquote[class]');
    return quote !== null && getText(quote) === getText(element);
}
