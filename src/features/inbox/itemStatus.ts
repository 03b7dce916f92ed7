import type { Item } from '@/api/generated/schema';
import { i18n } from '@/i18n/i18n';
import type { Tone } from '@/theme/theme';

const t = i18n.getFixedT(null, 'inbox');

export interface RowStatus {
    label: string;
    tone?: Tone;
}

function getMainStatus(item: Item): RowStatus {
    if (item.status === 'failed') {
        return {
            label: t(`failures.${item.failureCause ?? 'internal_error'}.label`),
            tone: 'error',
        };
    }
    if (item.status === 'processing') return { label: t('status.processing') };
    if (item.reservedIssueId) return { label: t('status.sending'), tone: 'success' };
    if (item.state === 'queued') return getQueuedStatus();
    if (item.state === 'archived') return { label: t('status.archived') };
    if (item.isRead) return { label: t('status.read') };

    const percent = Math.round(item.readProgress * 100);
    return { label: percent > 0 ? t('status.partlyRead', { percent }) : t('status.unread') };
}

export function getQueuedStatus(): RowStatus {
    return { label: t('status.queued'), tone: 'accent' };
}

/** Returns the chips of an item's row. */
export function listItemStatuses(item: Item): RowStatus[] {
    const statuses = [getMainStatus(item)];
    if (item.status !== 'ready' && item.state === 'queued') statuses.push(getQueuedStatus());
    if (item.status === 'ready' && item.isSummary) statuses.push({ label: t('status.summary') });
    return statuses;
}
