// The app checks links offline with a generated copy of this module, so it has no imports.

const MAX_URL_LENGTH = 8192;
/** A URL also ends at `](`, which follows the label of a Markdown link. */
const URL_IN_TEXT_PATTERN = /https?:\/\/(?:(?!\]\()[^\s<>"“”«»…。，、！？「」（）])+/i;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?'’*\]]{1,9}$/;
const SCHEMELESS_URL_PATTERN = /^(?:[\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+(?::\d+)?(?:[/?#]\S*)?$/u;
const INVISIBLE_CHARACTERS_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

/** Returns the absolute form of an http or https URL without credentials, else null. */
export function parseWebUrl(input: string, baseUrl?: string): string | null {
    try {
        const url = new URL(input, baseUrl);
        const isWebUrl = /^https?:$/.test(url.protocol) && !url.username && !url.password;
        return isWebUrl && url.href.length <= MAX_URL_LENGTH ? url.href : null;
    } catch {
        return null;
    }
}

/** A closing parenthesis is kept if the URL opens it, as in `/wiki/Ink_(film)`. */
function stripSentencePunctuation(text: string): string {
    let url = text.replace(TRAILING_PUNCTUATION_PATTERN, '');
    const unbalancedCount = url.split(')').length - url.split('(').length;
    for (let index = 0; index < unbalancedCount && url.endsWith(')'); index++) {
        url = url.slice(0, -1).replace(TRAILING_PUNCTUATION_PATTERN, '');
    }
    return url;
}

/** Returns the link in text that a user typed, pasted or shared, or null if it holds none. */
export function parseLink(input: string): string | null {
    const text = input.replace(INVISIBLE_CHARACTERS_PATTERN, '').trim();
    if (/^https?:\/\/\S+$/i.test(text)) return parseWebUrl(text);
    if (SCHEMELESS_URL_PATTERN.test(text)) return parseWebUrl(`https://${text}`);

    const embeddedUrl = URL_IN_TEXT_PATTERN.exec(text)?.[0];
    return embeddedUrl ? parseWebUrl(stripSentencePunctuation(embeddedUrl)) : null;
}

/** Returns the host name as users know it, for example `example.org`. */
export function getSiteHost(url: string): string {
    return new URL(url).hostname.replace(/^www\./, '');
}
