/** Returns the `charset` parameter of a Content-Type header, which may be malformed. */
export function parseCharset(contentType: string | null): string | undefined {
    return /charset=["']?([\w:.-]+)/i.exec(contentType ?? '')?.[1];
}
