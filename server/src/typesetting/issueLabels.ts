import { getDirection } from './articleLocale.js';
import type { IssueArticle, IssueContent } from './issueContent.js';

const MINUTES_PER_HOUR = 60;
const LEFT_TO_RIGHT_MARK = '\u200E';

/** "9 Jan" */
export function formatShortDate(date: string): string {
    return `${formatDateField(date, { day: 'numeric' })} ${formatDateField(date, { month: 'short' })}`;
}

/** "Inkfold 12 - 9 Jan 2027". Also the file name, so it is ASCII without commas or full stops. */
export function formatIssueTitle({ number, date }: IssueContent): string {
    const year = formatDateField(date, { year: 'numeric' });
    return `Inkfold ${number} - ${formatShortDate(date)} ${year}`;
}

/** "No. 12 · 9 January 2027 · 4 articles · 47 min" */
export function formatIssueSummary(content: IssueContent, articles: IssueArticle[]): string {
    const options = { dateStyle: 'long', timeZone: 'UTC' } as const;
    const date = new Date(content.date).toLocaleDateString('en-GB', options);
    return `No. ${content.number} · ${date} · ${formatTotals(articles)}`;
}

/** "4 articles · 1 h 5 min" */
export function formatTotals(articles: IssueArticle[]): string {
    const totalMinutes = articles.reduce((sum, { minutes }) => sum + minutes, 0);
    return `${formatArticleCount(articles.length)} · ${formatDuration(totalMinutes)}`;
}

export function formatArticleCount(articleCount: number): string {
    return articleCount === 1 ? '1 article' : `${articleCount} articles`;
}

/** "Ada Marsh · 18 min" */
export function formatByline({ author, minutes }: IssueArticle): string {
    if (!author) return formatDuration(minutes);
    // Digits after a right-to-left name would otherwise be ordered as part of it.
    const directionMark = getDirection(author) === 'rtl' ? LEFT_TO_RIGHT_MARK : '';
    return `${author} · ${directionMark}${formatDuration(minutes)}`;
}

function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) return `${minutes} min`;
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function formatDateField(date: string, options: Intl.DateTimeFormatOptions): string {
    return new Date(date).toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });
}
