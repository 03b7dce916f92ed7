import { normalizeLanguageTag } from '../articles/languageTag.js';

const DEFAULT_LANGUAGE = 'en';
const SCRIPT_SAMPLE_LENGTH = 2000;
const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

export interface ArticleLocale {
    /** BCP 47, without variants or extensions. */
    tag: string;
    /** The two- or three-letter code, which is all that Typst accepts. */
    language: string;
    /** The two-letter code. Typst rejects a numeric one. */
    region: string | null;
    direction: 'ltr' | 'rtl';
}

/** The direction comes from `text`, since many pages declare no language or the wrong one. */
export function getArticleLocale(languageTag: string | null, text: string): ArticleLocale {
    const tag = normalizeLanguageTag(languageTag ?? '') ?? DEFAULT_LANGUAGE;
    const { language, region } = new Intl.Locale(tag);
    return {
        tag,
        language,
        region: region?.length === 2 ? region : null,
        direction: getDirection(text),
    };
}

export function getDirection(text: string): ArticleLocale['direction'] {
    return isMostlyInScript(text, RIGHT_TO_LEFT_PATTERN) ? 'rtl' : 'ltr';
}

/** Whether most letters at the start of `text` match `scriptPattern`. */
export function isMostlyInScript(text: string, scriptPattern: RegExp): boolean {
    const sample = text.slice(0, SCRIPT_SAMPLE_LENGTH);
    if (!scriptPattern.test(sample)) return false;
    const letters = sample.match(/\p{Letter}/gu) ?? [];
    return letters.filter((letter) => scriptPattern.test(letter)).length > letters.length / 2;
}
