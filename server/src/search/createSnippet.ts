import { matchesQueryTerm, normalizeText, tokenizeText, type SearchToken } from './searchTerms.js';

const SNIPPET_LENGTH = 160;
const LEADING_CONTEXT_LENGTH = 40;

export interface SnippetSegment {
    text: string;
    isMatch: boolean;
}

function* findMatches(text: string, queryTerms: string[]): Generator<SearchToken> {
    for (const token of tokenizeText(text)) {
        if (queryTerms.some((queryTerm) => matchesQueryTerm(token.term, queryTerm))) yield token;
    }
}

/** Tokenizing is far slower than a substring search, so it skips lines that cannot match. */
function findFirstMatchOffset(text: string, queryTerms: string[]): number | null {
    for (const { 0: line, index } of text.matchAll(/.+/g)) {
        const normalizedLine = normalizeText(line);
        if (!queryTerms.some((term) => normalizedLine.includes(term))) continue;
        const [firstMatch] = findMatches(line, queryTerms);
        if (firstMatch) return index + firstMatch.start;
    }
    return null;
}

/** Returns one line of `text` that starts at a word shortly before `offset`. */
function cutExcerpt(text: string, offset: number): string {
    const contextStart = Math.max(0, offset - LEADING_CONTEXT_LENGTH);
    const context = text.slice(contextStart, offset);
    const prefix = contextStart > 0 ? `…${context.replace(/^\S*\s+/, '')}` : context;
    const suffix = offset + SNIPPET_LENGTH < text.length ? '…' : '';
    return `${prefix}${text.slice(offset, offset + SNIPPET_LENGTH)}${suffix}`
        .replace(/\s+/g, ' ')
        .replace(/\p{Surrogate}/gu, '');
}

/** Returns the passage around the first match in `text`, or its opening if only a label matched. */
export function createSnippet(text: string, queryTerms: string[]): SnippetSegment[] {
    const excerpt = cutExcerpt(text, findFirstMatchOffset(text, queryTerms) ?? 0);

    const segments: SnippetSegment[] = [];
    let offset = 0;
    for (const { start, end } of findMatches(excerpt, queryTerms)) {
        segments.push(
            { text: excerpt.slice(offset, start), isMatch: false },
            { text: excerpt.slice(Math.max(offset, start), end), isMatch: true },
        );
        offset = end;
    }
    segments.push({ text: excerpt.slice(offset), isMatch: false });
    return segments.filter((segment) => segment.text !== '');
}
