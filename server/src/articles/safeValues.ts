const MAX_URL_LENGTH = 4096;
const WEB_PROTOCOLS = ['http:', 'https:'];
const HOSTNAME_PATTERN = /^(?:(?:(?!-)[\w-]{1,63}(?<!-)(?:\.|$))+|\[[\da-f:]+\])$/;
/** Characters that the WHATWG serializer leaves unescaped and RFC 3986 forbids. */
const UNESCAPED_URL_PATTERN = /[^\w\-.~:/?@!$&'()*+,;=%]|%(?![\da-f]{2})/gi;
const LOCAL_IMAGE_PATTERN = /^(?:cid:.|data:image\/|\/images\/[\w-]+(?:\.(?:jpg|png))?$)/;
/** Control characters other than tab and line feed, noncharacters and byte order marks. */
const INVALID_CHARACTER_PATTERN = /[^\P{Cc}\t\n]|[\p{Noncharacter_Code_Point}\uFEFF]/gu;

/** Returns `text` with LF line endings and without the characters that XML or HTML forbids. */
export function sanitizeText(text: string): string {
    return text
        .toWellFormed()
        .replace(/\r\n?|[\f\v\u2028\u2029]/g, '\n')
        .replace(INVALID_CHARACTER_PATTERN, '');
}

export function collapseWhitespace(text: string): string {
    return text.replace(/\s+/g, ' ').trim();
}

/** Returns the parsed URL if `value` is an http or https URL with a valid host, else null. */
export function parseWebUrl(value: string, baseUrl?: string): URL | null {
    const url = URL.parse(value, baseUrl);
    if (!url || !WEB_PROTOCOLS.includes(url.protocol)) return null;
    return url.href.length <= MAX_URL_LENGTH && HOSTNAME_PATTERN.test(url.hostname) ? url : null;
}

/** Returns an absolute http, https or mailto URL that is valid under RFC 3986, or null. */
export function sanitizeLinkUrl(value: string): string | null {
    const url = /^mailto:[^/?#\s]/i.test(value) ? URL.parse(value) : parseWebUrl(value);
    if (!url) return null;
    const prefix = url.host ? url.origin : url.protocol;
    const fragment = url.hash ? `#${escapeUrlPart(url.hash.slice(1))}` : '';
    const href = prefix + escapeUrlPart(url.pathname + url.search) + fragment;
    return href.length <= MAX_URL_LENGTH ? href : null;
}

export function sanitizeImageUrl(value: string): string | null {
    if (LOCAL_IMAGE_PATTERN.test(value)) return sanitizeText(value);
    return parseWebUrl(value)?.href ?? null;
}

function escapeUrlPart(part: string): string {
    return part.replace(UNESCAPED_URL_PATTERN, (character) => encodeURIComponent(character));
}
