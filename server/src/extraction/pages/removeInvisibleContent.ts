import { getText, replaceElement, selectAll } from '../html/dom.js';
import { listHiddenElements } from '../html/normalizeStyles.js';

/** Content that a script or a tap reveals: React's streamed segments, accordions and tabs. */
const REVEALED_SELECTOR = '[id^="S:"], [role="region"], [role="tabpanel"], details > *';
const PAGE_CONTENT_SELECTOR = 'main, article h1';
const CONSENT_NAME_PATTERN = /consent|cookie.?(?:banner|bar|law|notice|wall)|onetrust|cookiebot/i;
/** Above this share, `<noscript>` holds the only copy of the content and not a second one. */
const MIN_NOSCRIPT_CONTENT_SHARE = 0.6;

/** Leaves in `body` what a reader sees once the page's scripts have run and dialogs are closed. */
export function removeInvisibleContent(body: Element): void {
    for (const element of listHiddenElements(body)) {
        if (element.matches(REVEALED_SELECTOR) || holdsPageContent(element)) {
            replaceElement(element, 'div');
        } else {
            element.remove();
        }
    }
    for (const element of selectAll(body, 'div, section').filter(isConsentNotice)) element.remove();

    const pageLength = getText(body).length;
    for (const noscript of selectAll(body, 'noscript')) {
        if (getText(noscript).length > pageLength * MIN_NOSCRIPT_CONTENT_SHARE) {
            replaceElement(noscript, 'div');
        } else {
            noscript.remove();
        }
    }
}

function holdsPageContent(element: Element): boolean {
    return element.matches('main') || element.querySelector(PAGE_CONTENT_SELECTOR) !== null;
}

function isConsentNotice(element: Element): boolean {
    const names = `${element.id} ${element.getAttribute('class')}`;
    return (
        CONSENT_NAME_PATTERN.test(names) &&
        !element.closest('article, main') &&
        !holdsPageContent(element)
    );
}
