/** A label that introduces what follows an article. */
export const CLOSING_LABEL_PATTERN = createLabelPattern([
    /related(?: (?:articles|content|coverage|links|news|posts?|reading|resources|stories))?/,
    /more (?:from .*|like this|.*(?:articles|posts|stories))/,
    /(?:latest|popular|recent|recommended|similar) (?:articles|for you|posts|reads|stories)/,
    /you (?:may|might) also.*|read next|up next|trending(?: now)?/,
    /(?:\d+ )?comments|leave a (?:comment|reply)/,
    /about the authors?|share(?: this.*)?|tags/,
]);

/** The whole text of a control or of a slot for an advertisement. */
export const INTERFACE_LABEL_PATTERN = createLabelPattern([
    /advert|advertisement\b.*|sponsored|(?:article|story) continues.*/,
    /(?:table of )?contents|skip to .*/,
    /(?:subscribe|sign up)(?: now)?|(?:learn|read) more/,
]);

/** Part of a sentence that is about the site and not about the article's subject. */
export const PROMOTION_PATTERN = combinePatterns([
    /\b(?:sign up|subscribe)\b.{0,60}\b(?:our|my)\b.{0,30}\bnewsletters?\b/,
    /^(?:click here to )?(?:sign up|subscribe) (?:for|to)\b.*\b(?:newsletter|inbox)/,
    /\b(?:contains?|use|includes?) affiliate links/,
    /\b(?:we|I) may (?:earn|receive) an? (?:\w+ )?commission/,
    /^follow (?:us|@\w+) on /,
]);

/** The label before a link to another article. */
export const CROSS_REFERENCE_PATTERN =
    /^\W*(?:related(?: \w+)?|(?:read|see) (?:also|more|next)|also (?:read|see)|read|more|don.t miss)\s*[:|]/i;

/** Part of a byline, a date or a reading time, or a section label of up to three words. */
export const OPENING_LABEL_PATTERN = combinePatterns([
    /^(?:by|written by|posted|published|updated|last updated)\b/,
    /\b20\d\d\b|\d:\d\d|\b\d+ min/,
    /^[\w&]+(?: [\w&]+){0,2}$/,
]);

function combinePatterns(patterns: RegExp[]): RegExp {
    return new RegExp(patterns.map(({ source }) => source).join('|'), 'i');
}

/** Returns a pattern for a text that is one of `patterns`, apart from punctuation. */
function createLabelPattern(patterns: RegExp[]): RegExp {
    return new RegExp(`^\\P{L}*(?:${combinePatterns(patterns).source})\\P{L}*$`, 'iu');
}
