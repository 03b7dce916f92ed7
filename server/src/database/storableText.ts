/** Removes what PostgreSQL refuses in text: NUL characters and lone surrogates. */
export function toStorableText(text: string): string {
    return text.replaceAll('\0', '').toWellFormed();
}

/** Returns `text` as one storable line of at most `maxLength` UTF-16 code units. */
export function toSingleLine(text: string, maxLength: number): string {
    const line = text.replace(/[\s\p{Control}]+/gu, ' ').trim();
    return line
        .slice(0, maxLength)
        .replace(/\p{Surrogate}/gu, '')
        .trimEnd();
}
