import type { Item } from '@/api/generated/schema';
import { getSourceLabel } from '@/features/items/itemText';
import { hasOriginal } from '@/features/items/openOriginal';
import {
    renderArticle,
    renderEnding,
    type EndingView,
} from '@/features/reader/document/articleMarkup';
import { markup, type Markup } from '@/features/reader/document/markup';
import { formatDate, formatMinutes, joinMetadata } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

const t = i18n.getFixedT(null, 'reader');

export function formatReadingTime(minutes: number): string {
    return t('article.readingTime', { duration: formatMinutes(minutes) });
}

export function renderItemContent(item: Item, html: string): Markup {
    const article = renderArticle({
        source: getSourceLabel(item),
        title: item.title,
        author: item.author,
        details: [
            formatDate(item.publishedAt ?? item.savedAt),
            item.isSummary
                ? t('article.summaryOnly')
                : item.minutes > 0 && formatReadingTime(item.minutes),
        ],
        language: item.language,
        html,
    });
    return markup`${article}${renderEnding(describeEnding(item))}`;
}

function describeEnding(item: Item): EndingView {
    const source = getSourceLabel(item);
    const closeButton =
        item.state === 'inbox' && !item.reservedIssueId
            ? ({ action: 'archive', label: t('ending.archive') } as const)
            : ({ action: 'close', label: i18n.t('actions.close') } as const);

    if (!item.isSummary || !hasOriginal(item)) {
        const message = joinMetadata([item.author !== source && item.author, source]);
        return { title: t('ending.title'), message, buttons: [closeButton] };
    }
    return {
        title: t('ending.summaryTitle'),
        message: t('ending.summaryMessage', { source }),
        buttons: [{ action: 'openOriginal', label: t('ending.readOriginal') }, closeButton],
    };
}
