/** `und` declares that the language is undetermined. */
const LANGUAGE_TAG_PATTERN = /^(?!und)[a-z]{2,3}(?:-[a-z]{4})?(?:-(?:[a-z]{2}|\d{3}))?\b/i;

/** Returns the BCP 47 tag that `value` starts with, without variants or extensions, or null. */
export function normalizeLanguageTag(value: string): string | null {
    const [tag] = LANGUAGE_TAG_PATTERN.exec(value.trim().replaceAll('_', '-')) ?? [];
    return Intl.getCanonicalLocales(tag)[0] ?? null;
}
