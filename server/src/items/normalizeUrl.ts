/** Returns the form in which URLs are compared: lowercase host, no `utm_*` parameter, no fragment. */
export function normalizeUrl(absoluteUrl: string): string {
    const url = new URL(absoluteUrl);
    const parameters = url.search
        .slice(1)
        .split('&')
        .filter((parameter) => parameter !== '' && !/^utm_/i.test(parameter));
    const query = parameters.length > 0 ? `?${parameters.join('&')}` : '';
    return `${url.origin}${url.pathname}${query}`;
}
