import type { Import } from '@/api/generated/schema';
import { joinMetadata } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

export function isRunning(libraryImport: Import | undefined): boolean {
    return libraryImport?.status === 'running';
}

function countProcessedEntries({ addedCount, skippedCount, failedCount }: Import): number {
    return addedCount + skippedCount + failedCount;
}

/** Returns the processed fraction of the entries, or 0 while their number is unknown. */
export function getProgress(libraryImport: Import): number {
    const { totalCount } = libraryImport;
    return totalCount ? countProcessedEntries(libraryImport) / totalCount : 0;
}

/** Returns for example "120 of 400". */
export function formatProgress(libraryImport: Import): string {
    const { totalCount } = libraryImport;
    if (totalCount === null) return i18n.t('library:progress.reading');

    const processedCount = countProcessedEntries(libraryImport);
    return i18n.t('library:progress.count', { processedCount, totalCount });
}

/** Returns for example "9 added · 1 failed". */
export function formatResult({ addedCount, skippedCount, failedCount }: Import): string {
    return joinMetadata([
        i18n.t('library:result.added', { count: addedCount }),
        skippedCount > 0 && i18n.t('library:result.skipped', { count: skippedCount }),
        failedCount > 0 && i18n.t('library:result.failed', { count: failedCount }),
    ]);
}

type ImportOutcome = 'running' | 'added' | 'failed' | 'unchanged';

export function getOutcome(libraryImport: Import): ImportOutcome {
    const { addedCount, skippedCount, failedCount } = libraryImport;
    if (isRunning(libraryImport)) return 'running';
    if (addedCount > 0) return 'added';
    return failedCount > 0 && skippedCount === 0 ? 'failed' : 'unchanged';
}

/** Returns what the counts mean and what happens next. */
export function getExplanation(libraryImport: Import): string {
    const { format, addedCount, skippedCount, failedCount } = libraryImport;
    if (isRunning(libraryImport)) return i18n.t('library:explanations.running');
    if (addedCount + skippedCount === 0) {
        return i18n.t(`library:explanations.${failedCount > 0 ? 'failed' : 'empty'}`);
    }

    const entryKind = format === 'opml' ? 'feeds' : 'articles';
    const sentences = [
        addedCount > 0 && i18n.t(`library:explanations.${entryKind}.added`),
        skippedCount > 0 && i18n.t(`library:explanations.${entryKind}.skipped`),
    ];
    return sentences.filter(Boolean).join(' ');
}
