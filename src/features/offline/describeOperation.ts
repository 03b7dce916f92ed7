import type { Operation, SaveLinkOperation } from '@/features/offline/operations';
import { i18n } from '@/i18n/i18n';

const t = i18n.getFixedT(null, 'offline');

/** Returns the name of the user's action: "Archive", "Mark as read". */
export function describeOperation(operation: Exclude<Operation, SaveLinkOperation>): string {
    if (operation.type !== 'updateItem') return t(`operations.${operation.type}`);

    const { state, isRead } = operation.changes;
    return t(`itemChanges.${state ?? (isRead ? 'read' : 'unread')}`);
}
