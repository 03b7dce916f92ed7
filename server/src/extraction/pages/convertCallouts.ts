import { getText, replaceElement, selectAll } from '../html/dom.js';
import { measureLength } from './measureLength.js';
import { listClutterNames } from './removeClutter.js';
import { measureLinkShare } from './scoreProse.js';

/** The notes and warnings of documentation, which may be short. */
const ADMONITION_SELECTOR = '.admonition, .markdown-alert';
const MIN_CALLOUT_LENGTH = 80;
const MAX_CALLOUT_LINK_SHARE = 0.3;
/** Each candidate costs a search of the article's text. */
const MAX_CALLOUT_COUNT = 200;
const PULL_QUOTE_SAMPLE_LENGTH = 40;

/** Rewrites the author's asides as quotes. A pull quote repeats the text and stays clutter. */
export function convertCallouts(container: Element): void {
    const callouts = selectAll(container, `aside, .sidebar, ${ADMONITION_SELECTOR}`).filter(
        isCallout,
    );
    if (callouts.length === 0) return;
    const articleText = getText(container);
    for (const callout of callouts.slice(0, MAX_CALLOUT_COUNT)) {
        // Index 0 may be the quotation mark of a pull quote.
        const sample = getText(callout).slice(1, PULL_QUOTE_SAMPLE_LENGTH);
        const isPullQuote = articleText.indexOf(sample) !== articleText.lastIndexOf(sample);
        if (!isPullQuote) replaceElement(callout, 'blockquote');
    }
}

function isCallout(aside: Element): boolean {
    return (
        listClutterNames(aside).every((name) => name === 'sidebar') &&
        !aside.querySelector('form') &&
        (aside.matches(ADMONITION_SELECTOR) ||
            measureLength(getText(aside)) >= MIN_CALLOUT_LENGTH) &&
        measureLinkShare(aside) <= MAX_CALLOUT_LINK_SHARE
    );
}
