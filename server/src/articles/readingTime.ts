const WORDS_PER_MINUTE = 230;

/** A fetched page or a PDF with fewer words is not an article. */
export const MIN_ARTICLE_WORD_COUNT = 150;

export function calculateMinutes(wordCount: number): number {
    return Math.ceil(wordCount / WORDS_PER_MINUTE);
}
