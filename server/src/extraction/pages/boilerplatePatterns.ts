/** The whole text of a control, of a widget's title or of a slot for an advertisement. */
export const INTERFACE_LABEL_PATTERN = createLabelPattern([
    /advert|advertisement\b.*|sponsored|(?:article|story) continues.*/,
    /(?:table of )?contents|(?:skip|jump) to .*/,
    /(?:subscribe|sign up)(?: now)?|(?:learn|read) more/,
    /(?:\d+ )?comments|leave a (?:comment|reply)|share(?: this.*)?|tags/,
    /related(?: \w+)?|you (?:may|might) also.*/,
]);

export const SIGN_UP_PATTERN = combinePatterns([
    /\b(?:sign up|subscribe)\b.{0,60}\b(?:our|my)\b.{0,30}\bnewsletters?\b/,
    /^(?:click here to )?(?:sign up|subscribe) (?:for|to)\b.*\b(?:newsletter|inbox)/,
]);

/** The label before a link to another article. */
export const CROSS_REFERENCE_PATTERN =
    /^\W*(?:related(?: \w+)?|(?:read|see) (?:also|more|next)|also (?:read|see)|read|more|don.t miss)\s*[:|]/i;

/** Part of a byline, a date, a time or a reading time. */
export const OPENING_LABEL_PATTERN = combinePatterns([
    /^(?:by|written by|posted|published|updated|last updated)\b/,
    /\d.{1,15}\b20\d\d\b|\b20\d\d\D\d|\d:\d\d|\b\d+ min/,
]);

/** One of `BYLINE_ATTRIBUTES` matches this on the element with the author's name or the date. */
export const BYLINE_NAME_PATTERN = /author|byline|datePublished/i;
export const BYLINE_ATTRIBUTES = ['class', 'id', 'itemprop', 'rel'];

function combinePatterns(patterns: RegExp[]): RegExp {
    return new RegExp(patterns.map(({ source }) => source).join('|'), 'i');
}

/** Returns a pattern for a text that is one of `patterns`, apart from punctuation. */
function createLabelPattern(patterns: RegExp[]): RegExp {
    return new RegExp(`^\\P{L}*(?:${combinePatterns(patterns).source})\\P{L}*$`, 'iu');
}
