import { useCallback, useEffect, useEffectEvent, useId } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

type ModalPhase = 'visible' | 'dismissing' | 'dismissed';

interface ModalLock {
    ownerId: string | null;
    phase: ModalPhase;
}

interface ExclusiveModal {
    isVisible: boolean;
    dismiss: () => void;
    /** Pass to the `onDismiss` prop of the `Modal`. */
    confirmDismissal: () => void;
}

const useModalLock = create<ModalLock>(() => ({ ownerId: null, phase: 'dismissed' }));

function updateLock(expectedOwnerId: string | null, change: Partial<ModalLock>): void {
    if (useModalLock.getState().ownerId === expectedOwnerId) useModalLock.setState(change);
}

/**
 * Presents one `Modal` at a time, because iOS drops a presentation that starts while another modal
 * is visible or dismissing. A requested modal waits until the previous one is gone.
 */
export function useExclusiveModal(isRequested: boolean, onDismissed: () => void): ExclusiveModal {
    const id = useId();
    const canAcquireLock = useModalLock((lock) => isRequested && lock.ownerId === null);
    const phase = useModalLock((lock) => (lock.ownerId === id ? lock.phase : null));
    const notifyDismissed = useEffectEvent(onDismissed);

    useEffect(() => {
        if (canAcquireLock) updateLock(null, { ownerId: id, phase: 'visible' });
    }, [canAcquireLock, id]);

    useEffect(() => {
        if (phase !== 'dismissed') return;
        notifyDismissed();
        updateLock(id, { ownerId: null });
    }, [phase, id]);

    useEffect(() => () => updateLock(id, { ownerId: null }), [id]);

    const dismiss = useCallback(() => {
        // Android removes a modal synchronously and never calls onDismiss.
        updateLock(id, { phase: Platform.OS === 'android' ? 'dismissed' : 'dismissing' });
    }, [id]);

    return {
        isVisible: phase === 'visible',
        dismiss,
        confirmDismissal: () => updateLock(id, { phase: 'dismissed' }),
    };
}
