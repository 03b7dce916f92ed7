import type { Item, ItemChanges } from '@/api/generated/schema';
import { showToast } from '@/components/toast/showToast';
import { submitOperation } from '@/features/offline/submitOperation';
import { i18n } from '@/i18n/i18n';

/** The server's threshold, applied here too so that finishing an article offline marks it read. */
const READ_PROGRESS_THRESHOLD = 0.9;

/** An operation stores its item, and the reader's item includes the whole text. */
function omitHtml({ html, ...item }: Item & { html?: unknown }): Item {
    return item;
}

function updateItem(item: Item, changes: ItemChanges): Promise<boolean> {
    return submitOperation({ type: 'updateItem', item: omitHtml(item), changes });
}

async function changeStateWithUndo(
    item: Item,
    state: Item['state'],
    message: string,
): Promise<void> {
    if (!(await updateItem(item, { state }))) return;

    const { queuePosition } = item;
    const previousState = { state: item.state, ...(queuePosition !== null && { queuePosition }) };
    showToast({
        message,
        detail: item.title,
        action: {
            label: i18n.t('actions.undo'),
            onPress: () => void updateItem({ ...item, state }, previousState),
        },
    });
}

export function queueItem(item: Item): void {
    void updateItem(item, { state: 'queued' });
}

export function unqueueItem(item: Item): void {
    void changeStateWithUndo(item, 'inbox', i18n.t('inbox:toasts.unqueued'));
}

export function archiveItem(item: Item): void {
    void changeStateWithUndo(item, 'archived', i18n.t('inbox:toasts.archived'));
}

export function restoreItem(item: Item): void {
    void changeStateWithUndo(item, 'inbox', i18n.t('inbox:toasts.restored'));
}

export function setItemRead(item: Item, isRead: boolean): void {
    void updateItem(item, isRead ? { isRead } : { isRead, readProgress: 0, readPosition: 0 });
}

export function saveReadProgress(
    item: Item,
    progress: Pick<Item, 'readProgress' | 'readPosition'>,
): void {
    const isFinished = progress.readProgress >= READ_PROGRESS_THRESHOLD;
    const changes = isFinished ? { ...progress, isRead: true } : progress;
    void submitOperation({ type: 'updateProgress', item: omitHtml(item), changes });
}

export function retryItem(item: Item): void {
    void submitOperation({ type: 'retryItem', item: omitHtml(item) });
}

export function deleteItem(item: Item): void {
    void submitOperation({ type: 'deleteItem', item: omitHtml(item) });
}

export function reorderQueue(itemIds: string[]): void {
    void submitOperation({ type: 'reorderQueue', itemIds });
}
