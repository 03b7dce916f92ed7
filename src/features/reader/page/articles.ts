const SAMPLE_LENGTH = 2_000;

// Many articles declare no language or the wrong one, so their text determines their script.
function countMatches(text: string, pattern: RegExp): number {
    return text.slice(0, SAMPLE_LENGTH).match(pattern)?.length ?? 0;
}

/** `dir="auto"` would read only the first letter. */
function isRightToLeft(text: string): boolean {
    const rightToLeftCount = countMatches(text, /(?=\p{Letter})[\p{sc=Arabic}\p{sc=Hebrew}]/gu);
    return rightToLeftCount > countMatches(text, /\p{Letter}/gu) / 2;
}

/** Korean has spaces to break at. Chinese and Japanese must break between characters. */
function hasKoreanWords(text: string): boolean {
    const unspacedCount = countMatches(text, /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu);
    return countMatches(text, /\p{sc=Hangul}/gu) > unspacedCount;
}

/** Sets direction and word breaking, and lets content that is wider than the page scroll. */
export function prepareArticles(): void {
    for (const article of document.querySelectorAll('article')) {
        article.dir = isRightToLeft(article.textContent) ? 'rtl' : 'ltr';
    }
    for (const element of document.querySelectorAll<HTMLElement>(
        'article, .contents-entry, .divider',
    )) {
        if (hasKoreanWords(element.textContent)) element.style.wordBreak = 'keep-all';
    }

    for (const element of document.querySelectorAll('table, math[display="block"]')) {
        const scroller = document.createElement('div');
        scroller.className = 'scroller';
        element.replaceWith(scroller);
        scroller.append(element);
    }
}
