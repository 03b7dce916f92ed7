import { onlineManager } from '@tanstack/react-query';

import { showToast, type ToastContent } from '@/components/toast/showToast';
import { getSession } from '@/features/auth/stores/sessionStore';
import { formatLink } from '@/features/items/itemText';
import { removeOperation } from '@/features/offline/operationQueue';
import {
    getTargetKey,
    type PendingSave,
    type SaveLinkOperation,
} from '@/features/offline/operations';
import {
    getPendingOperations,
    waitForPendingOperations,
} from '@/features/offline/stores/operationStore';
import { submitOperation } from '@/features/offline/submitOperation';
import { i18n } from '@/i18n/i18n';

/** An unreachable server shows only when a request fails, so the confirmation waits for one. */
const CONFIRMATION_TIMEOUT_MS = 1_500;

const t = i18n.getFixedT(null, 'share');

/** Returns true once the link is stored on the phone, and confirms it to a signed-in user. */
export async function saveLink(
    url: string,
    origin: SaveLinkOperation['origin'] = 'link',
): Promise<boolean> {
    const operation: SaveLinkOperation = { type: 'saveLink', url, origin, queue: false };
    const isStored = await submitOperation(operation);
    if (isStored && getSession()) void confirmSave(operation);
    return isStored;
}

/** Saving the link again finds its item, whether or not the first save has been sent. */
export async function queueSavedLink({ url, origin }: SaveLinkOperation): Promise<void> {
    const isStored = await submitOperation({ type: 'saveLink', url, origin, queue: true });
    if (isStored) showToast({ message: t('queued'), detail: formatLink(url), tone: 'success' });
}

export async function discardPendingSave({
    id,
    type,
    url,
    origin,
    queue,
}: PendingSave): Promise<void> {
    await removeOperation(id);
    showToast({
        message: t('discarded'),
        detail: formatLink(url),
        action: {
            label: i18n.t('actions.undo'),
            onPress: () => void submitOperation({ type, url, origin, queue }),
        },
    });
}

async function confirmSave(operation: SaveLinkOperation): Promise<void> {
    await waitForPendingOperations(CONFIRMATION_TIMEOUT_MS);

    showToast({
        ...describeSaveStatus(operation.url),
        detail: formatLink(operation.url),
        action: { label: t('queue'), onPress: () => void queueSavedLink(operation) },
    });
}

function describeSaveStatus(url: string): ToastContent {
    const pendingSave = getPendingOperations().find((operation) => getTargetKey(operation) === url);
    if (pendingSave && !onlineManager.isOnline()) return { message: t('willSaveWhenOnline') };
    if (pendingSave?.status === 'failed') return { message: t('willRetry') };
    return { message: t('saved'), tone: 'success' };
}
