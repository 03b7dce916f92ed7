import { showToast } from '@/components/toast/showToast';
import { getSession } from '@/features/auth/stores/sessionStore';
import { enqueueOperation } from '@/features/offline/operationQueue';
import type { Operation } from '@/features/offline/operations';
import { i18n } from '@/i18n/i18n';

function isIncomingShare(operation: Operation): boolean {
    return operation.type === 'saveLink' && operation.origin === 'share' && !operation.queue;
}

/** Returns true once `operation` is stored. It tells the user if storing fails. */
export async function submitOperation(operation: Operation): Promise<boolean> {
    // A closing screen or a toast can act after sign-out, and must not reach the next account.
    if (!getSession() && !isIncomingShare(operation)) return false;

    try {
        await enqueueOperation(operation);
        return true;
    } catch {
        showToast({ message: i18n.t('offline:storageFailed'), tone: 'error' });
        return false;
    }
}
