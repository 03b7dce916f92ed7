import { getText, replaceElement, selectAll } from '../html/dom.js';
import { scoreProse } from './scoreProse.js';

const CLUTTER_SELECTOR = [
    'aside, dialog, footer, form, label, nav',
    'a[href*="pinterest.com/pin/create"], a[href*="/sharer"], a[href*="/intent/tweet"]',
    'a[class*="button"], a[class*="btn"], a[role="button"]',
    '[role="navigation"], [role="complementary"], [role="contentinfo"], [role="banner"]',
    '[role="dialog"], [role="alertdialog"], [role="menu"], [role="search"], [role="tooltip"]',
    '[itemprop~="author"], [itemprop~="comment"], [itemprop^="date"]',
].join(', ');

/** Words of a class or id that name something other than the article. */
const CLUTTER_WORDS = [
    'ads?|advert\\w*|adsense|sponsor\\w*|promo\\w*|outbrain|taboola|cta|disclosure|disclaimer',
    'share\\w*|sharing|social|follow|likes?|print|feedback|toolbar',
    'newsletter|subscri\\w+|signup|sign-up|optin|paywall|donat\\w+|login',
    'related\\w*|recommended|recirc\\w*|trending|popular|read-more|read-next|more-stories|teasers?',
    'comments?|disqus|respond|replies',
    'authors?|byline|bio|dateline|date|timestamp|published|meta|metadata|tags|categories',
    'breadcrumbs?|nav|navbar|navigation|menu|pagination|pager|toc|table-of-contents|skip',
    'sidebar|footer|masthead|modal|popup|cookies?|consent|gdpr|editsection|noprint|credits?',
];
const CLUTTER_NAME_PATTERN = new RegExp(`(?:^|-)(?:${CLUTTER_WORDS.join('|')})(?:-|$)`);
/** Classes that describe a state or a subject, such as `has-sidebar` or `tag-cookies`. */
const DESCRIPTIVE_NAME_PATTERN = /^(?:tag|category|topic)-|(?:^|-)(?:has|with|no|is)-|[:[]/;
/** An id on these is derived from the text of a heading. */
const SLUG_ID_SELECTOR = 'h1, h2, h3, h4, h5, h6, section, span, a';
const MAX_INLINE_SHARE = 0.33;
const PULL_QUOTE_SAMPLE_LENGTH = 40;

/** Removes the elements whose tag, role or name marks them as clutter, unless `isArticle`. */
export function removeClutter(root: Element, isArticle: (element: Element) => boolean): void {
    convertCallouts(root);
    for (const list of selectAll(root, 'ul, ol').filter(isTableOfContents)) list.remove();
    const namedClutter = selectAll(root, '[class], [id]').filter(hasClutterName);
    for (const element of [...selectAll(root, CLUTTER_SELECTOR), ...namedClutter]) {
        if (!element.isConnected) continue;
        if (!isArticle(element) && !isInsideText(element) && !isEmbeddedPost(element))
            element.remove();
    }
}

function hasClutterName(element: Element): boolean {
    const classNames = element.getAttribute('class')?.split(/\s+/) ?? [];
    return (
        classNames.some(isClutterName) ||
        (isClutterName(element.id) && !element.matches(SLUG_ID_SELECTOR))
    );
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

/** An aside of prose between paragraphs is the author's, unless it repeats them as a pull quote. */
function convertCallouts(root: Element): void {
    const asides = selectAll(root, 'aside').filter(
        (aside) =>
            aside.previousElementSibling?.matches('p, pre, ul, ol') &&
            !hasClutterName(aside) &&
            scoreProse(aside) > 0,
    );
    if (asides.length === 0) return;
    const pageText = getText(root);
    for (const aside of asides) {
        // Index 0 may be the quotation mark of a pull quote.
        const sample = getText(aside.querySelector('p')).slice(1, PULL_QUOTE_SAMPLE_LENGTH);
        if (pageText.split(sample, 3).length === 2) replaceElement(aside, 'blockquote');
    }
}

/** A name or a date inside a sentence, a quotation or a table is part of it. */
function isInsideText(element: Element): boolean {
    if (element.parentElement?.closest('table, blockquote')) return true;
    const paragraph = element.matches('a, span, em, strong, time')
        ? element.closest('p, li')
        : null;
    return getText(element).length < getText(paragraph).length * MAX_INLINE_SHARE;
}

/** A quoted social media post is content, although its wrapper is named like a share bar. */
function isEmbeddedPost(element: Element): boolean {
    const quote = element.querySelector('blockquote[class]');
    return quote !== null && getText(quote) === getText(element);
}
