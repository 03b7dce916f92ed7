import type { IssueContent } from '@/api/generated/schema';
import { parseCoverDate } from '@/features/issues/parseCoverDate';
import { renderIssue } from '@/features/reader/document/issueMarkup';
import { formatReadingTime } from '@/features/reader/document/itemContent';
import type { Markup } from '@/features/reader/document/markup';
import { formatDate, formatMinutes, joinMetadata } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

const t = i18n.getFixedT(null, 'reader');

function formatArticleCount(count: number): string {
    return i18n.t('articleCount', { count });
}

export function renderIssueContent(issue: IssueContent): Markup {
    const issueNumber = issue.number;
    const date = formatDate(parseCoverDate(issue.date), 'short');

    return renderIssue({
        cover: {
            title: t('issue.cover'),
            masthead: i18n.t('appName'),
            issueNumber,
            numberLabel: i18n.t('coverNumber', { issueNumber }),
            summary: joinMetadata([date, formatArticleCount(issue.itemCount)]),
        },
        contentsTitle: t('contents'),
        sections: issue.sections.map(({ title, minutes, articles }) => ({
            title,
            summary: joinMetadata([formatArticleCount(articles.length), formatMinutes(minutes)]),
            articles: articles.map((article) => ({
                ...article,
                source: title,
                details: [formatReadingTime(article.minutes)],
                duration: formatMinutes(article.minutes),
            })),
        })),
        ending: {
            title: t('issue.endingTitle', { issueNumber }),
            message: joinMetadata([
                formatArticleCount(issue.itemCount),
                formatMinutes(issue.totalMinutes),
            ]),
            buttons: [{ action: 'close', label: t('issue.close') }],
        },
    });
}
