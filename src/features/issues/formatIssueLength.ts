import { formatMinutes, joinMetadata } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

/** Returns "4 articles · 47 min". */
export function formatIssueLength(itemCount: number, totalMinutes: number): string {
    return joinMetadata([
        i18n.t('articleCount', { count: itemCount }),
        totalMinutes > 0 && formatMinutes(totalMinutes),
    ]);
}
