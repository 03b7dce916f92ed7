const DIRECTION_SAMPLE_LENGTH = 2_000;

/** `dir="auto"` reads only the first letter, and many pages declare the wrong language. */
function isRightToLeft(text: string): boolean {
    const letters = text.slice(0, DIRECTION_SAMPLE_LENGTH).replace(/\P{Letter}/gu, '');
    const leftToRightLetters = letters.replace(/[\p{Script=Arabic}\p{Script=Hebrew}]/gu, '');
    return leftToRightLetters.length < letters.length / 2;
}

/** Sets each article's direction, and lets content that is wider than the page scroll. */
export function prepareArticles(): void {
    for (const article of document.querySelectorAll('article')) {
        article.dir = isRightToLeft(article.textContent) ? 'rtl' : 'ltr';
    }
    for (const element of document.querySelectorAll('table, math[display="block"]')) {
        const scroller = document.createElement('div');
        scroller.className = 'scroller';
        element.replaceWith(scroller);
        scroller.append(element);
    }
}
