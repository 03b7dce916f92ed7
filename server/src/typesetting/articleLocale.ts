const DEFAULT_LANGUAGE = 'en';
const LANGUAGE_TAG_PATTERN = /^(?!und)[a-z]{2,3}(?:-[a-z]{4})?(?:-[a-z]{2})?(?=-|$)/i;
const DIRECTION_SAMPLE_LENGTH = 2000;
const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

export interface ArticleLocale {
    /** BCP 47, without variants or extensions. */
    tag: string;
    /** The two- or three-letter code, which is all that Typst accepts. */
    language: string;
    region: string | null;
    direction: 'ltr' | 'rtl';
}

/** The direction comes from `text`, since many pages declare no language or the wrong one. */
export function getArticleLocale(languageTag: string | null, text: string): ArticleLocale {
    const match = languageTag?.replaceAll('_', '-').match(LANGUAGE_TAG_PATTERN);
    const { baseName, language, region } = new Intl.Locale(match?.[0] ?? DEFAULT_LANGUAGE);
    return { tag: baseName, language, region: region ?? null, direction: getDirection(text) };
}

export function getDirection(text: string): ArticleLocale['direction'] {
    const letters = text.slice(0, DIRECTION_SAMPLE_LENGTH).match(/\p{Letter}/gu) ?? [];
    const rightToLeftCount = letters.filter((letter) => RIGHT_TO_LEFT_PATTERN.test(letter)).length;
    return rightToLeftCount > letters.length / 2 ? 'rtl' : 'ltr';
}
