import { PLACEHOLDER_TITLE } from '../articles/placeholderTitle.js';
import { collapseWhitespace, sanitizeText } from '../articles/safeValues.js';
import type { IssueContent } from './issueContent.js';

const MAX_TITLE_LENGTH = 300;
const MAX_NAME_LENGTH = 120;

/** Returns `content` with every title and author as one printable line that fits an opener. */
export function normalizeLabels(content: IssueContent): IssueContent {
    const sections = content.sections.map((section) => ({
        title: normalizeLine(section.title, MAX_NAME_LENGTH) || PLACEHOLDER_TITLE,
        articles: section.articles.map((article) => ({
            ...article,
            title: normalizeLine(article.title, MAX_TITLE_LENGTH) || PLACEHOLDER_TITLE,
            author: article.author && normalizeLine(article.author, MAX_NAME_LENGTH),
        })),
    }));
    return { ...content, sections };
}

/** Returns at most `maxLength` code points, the last an ellipsis if `text` has more. */
export function truncateText(text: string, maxLength: number): string {
    const codePoints = [...text];
    if (codePoints.length <= maxLength) return text;
    const prefix = codePoints.slice(0, maxLength - 1).join('');
    return `${prefix.trimEnd()}…`;
}

function normalizeLine(text: string, maxLength: number): string {
    return truncateText(collapseWhitespace(sanitizeText(text)), maxLength);
}
