import type { HeadingLevel, InlineStyle } from './articleTree.js';

/** Elements whose content is never article text. */
export const DROPPED_TAGS = parseTagList(`
    audio canvas datalist dialog embed head iframe input map noembed noframes object rp
    script select style svg template textarea title video
`);

/** Elements that end the current paragraph. */
export const BLOCK_TAGS = parseTagList(`
    address article aside blockquote caption center dd details div dl dt fieldset figcaption figure
    footer form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol p pre section summary
    table tbody td tfoot th thead tr ul
`);

export const STYLES_BY_TAG = new Map<string, InlineStyle>([
    ['b', 'strong'],
    ['strong', 'strong'],
    ['dt', 'strong'],
    ['summary', 'strong'],
    ['cite', 'em'],
    ['dfn', 'em'],
    ['em', 'em'],
    ['i', 'em'],
    ['var', 'em'],
    ['code', 'code'],
    ['kbd', 'code'],
    ['samp', 'code'],
    ['tt', 'code'],
    ['del', 's'],
    ['s', 's'],
    ['strike', 's'],
    ['sub', 'sub'],
    ['sup', 'sup'],
]);

export const HEADING_LEVELS_BY_TAG = new Map<string, HeadingLevel>([
    ['h1', 2],
    ['h2', 2],
    ['h3', 3],
    ['h4', 4],
    ['h5', 4],
    ['h6', 4],
]);

function parseTagList(tagList: string): Set<string> {
    return new Set(tagList.trim().split(/\s+/));
}
