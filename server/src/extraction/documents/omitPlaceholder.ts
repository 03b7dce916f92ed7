const PLACEHOLDER_PATTERN =
    /^\(?(?:untitled|anonymous|unknown|user|admin)?\)?$|^Microsoft (?:Word|Office)|\.(?:docx?|dvi|html?|indd|odt|pdf|qxd|rtf|tex|txt)$/i;

/** Returns null for what a program writes as a file's title or author when the user set none. */
export function omitPlaceholder(value: string | null): string | null {
    return value === null || PLACEHOLDER_PATTERN.test(value.trim()) ? null : value;
}
