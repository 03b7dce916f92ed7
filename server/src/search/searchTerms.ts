const MAX_TERM_LENGTH = 40;
/** About 170,000 words. Tokenizing blocks the event loop, and a text can be 20 times as long. */
const MAX_TEXT_LENGTH = 1_000_000;

const UNSPACED_CHARACTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}ー]`;
const SPACED_CHARACTER = String.raw`(?!${UNSPACED_CHARACTER})[\p{L}\p{N}\p{M}]`;
const SINGLE_LETTER_PATTERN = new RegExp(`^${SPACED_CHARACTER}$`, 'u');

/**
 * Matches a word, or one character of a script that is written without spaces. In that case it
 * captures the next character: overlapping pairs let a search find any substring.
 */
const TOKEN_PATTERN = new RegExp(
    `${UNSPACED_CHARACTER}(?=(${UNSPACED_CHARACTER})?)|(?:${SPACED_CHARACTER}){1,${MAX_TERM_LENGTH}}`,
    'gu',
);

export interface SearchToken {
    /** Lowercase and without accents; it holds no quote or backslash. */
    term: string;
    start: number;
    end: number;
}

/** Returns `text` in lowercase and without accents. */
export function normalizeText(text: string): string {
    return text
        .toLowerCase()
        .normalize('NFKD')
        .replace(/[\u0300-\u036F]/g, '');
}

export function* tokenizeText(text: string): Generator<SearchToken> {
    for (const match of text.slice(0, MAX_TEXT_LENGTH).matchAll(TOKEN_PATTERN)) {
        const token = match[0] + (match[1] ?? '');
        const term = normalizeText(token);
        if (term) yield { term, start: match.index, end: match.index + token.length };
    }
}

/** Returns the distinct terms of `text`, in order of first occurrence. */
export function listSearchTerms(text: string): string[] {
    return [...new Set(Array.from(tokenizeText(text), (token) => token.term))];
}

/** A single letter or digit would be the prefix of a large part of the index, so it matches whole. */
export function isPrefixTerm(queryTerm: string): boolean {
    return !SINGLE_LETTER_PATTERN.test(queryTerm);
}

export function matchesQueryTerm(term: string, queryTerm: string): boolean {
    return term === queryTerm || (term.startsWith(queryTerm) && isPrefixTerm(queryTerm));
}
