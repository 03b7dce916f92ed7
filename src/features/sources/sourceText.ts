import type { Source } from '@/api/generated/schema';
import { formatDate, formatRelativeTime, joinMetadata } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

const t = i18n.getFixedT(null, 'sources');

/** Returns the first letter or digit of `title` after a leading "The", if it has one. */
export function getInitial(title: string): string | undefined {
    return /[\p{L}\p{N}]/u.exec(title.replace(/^the\s+/i, ''))?.[0].toUpperCase();
}

/** Returns the line below a source's title. */
export function getStatusText(source: Source): string {
    if (source.isFlagged) return getFailureText(source);
    if (source.muted) return t('status.muted');
    if (source.kind === 'newsletter') return t('status.newsletter');
    if (!source.lastFetchedAt) return t('status.waiting');
    return t('status.updated', { time: formatTimeInSentence(source.lastFetchedAt) });
}

function getFailureText({ failureCause, failingSince }: Source): string {
    const cause = t(`failures.${failureCause ?? 'unreachable'}`);
    if (!failingSince) return cause;
    return t('status.failing', { cause, time: formatDate(failingSince, 'short') });
}

/** Weekdays and months keep their capital inside a sentence; "Just now" and "Yesterday" do not. */
function formatTimeInSentence(date: string): string {
    const time = formatRelativeTime(date);
    const isAdverb = time === i18n.t('time.justNow') || time === i18n.t('time.yesterday');
    return isAdverb ? time.toLowerCase() : time;
}

/** Returns for example "5 feeds · 2 newsletters". */
export function formatSourceCounts(sources: Source[]): string {
    if (sources.length === 0) return t('sources.noSources');

    const newsletterCount = sources.filter(({ kind }) => kind === 'newsletter').length;
    const feedCount = sources.length - newsletterCount;
    return joinMetadata([
        feedCount > 0 && t('sources.feedCount', { count: feedCount }),
        newsletterCount > 0 && t('sources.newsletterCount', { count: newsletterCount }),
    ]);
}
