import type { IssueContent } from '../issueContent.js';

/** About 5,000 pages. Typst holds all of them in memory, outside the worker's heap limit. */
const MAX_TOTAL_HTML_LENGTH = 8_000_000;
const REDUCTION_FACTOR = 0.9;
const NOTICE_HTML =
    '…<blockquote>This article is too long to print in full. It continues in the Inkfold app.</blockquote>';

/** Cuts the longest articles of `content` so that the HTML of all is within `maxTotalLength`. */
export function shortenLongArticles(
    content: IssueContent,
    maxTotalLength = MAX_TOTAL_HTML_LENGTH,
): IssueContent {
    const articles = content.sections.flatMap((section) => section.articles);
    const measureTotal = (maxLength: number): number =>
        articles.reduce((sum, { html }) => sum + Math.min(html.length, maxLength), 0);
    let maxLength = maxTotalLength;
    while (measureTotal(maxLength) > maxTotalLength) maxLength *= REDUCTION_FACTOR;

    const sections = content.sections.map((section) => ({
        ...section,
        articles: section.articles.map((article) => ({
            ...article,
            html: shortenHtml(article.html, maxLength),
        })),
    }));
    return { ...content, sections };
}

/** An incomplete tag or entity is removed here, and the parser closes the open elements. */
function shortenHtml(html: string, maxLength: number): string {
    if (html.length <= maxLength) return html;
    return html.slice(0, maxLength).replace(/(?:<[^<>]*|&\w*)$/, '') + NOTICE_HTML;
}
