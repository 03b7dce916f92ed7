import { showToast } from '@/components/toast/showToast';
import { enqueueOperation } from '@/features/offline/operationQueue';
import type { Operation } from '@/features/offline/operations';
import { i18n } from '@/i18n/i18n';

/** Returns true once `operation` is stored. Otherwise it tells the user and returns false. */
export async function submitOperation(operation: Operation): Promise<boolean> {
    try {
        await enqueueOperation(operation);
        return true;
    } catch {
        showToast({ message: i18n.t('storageFailed', { ns: 'offline' }), tone: 'error' });
        return false;
    }
}
