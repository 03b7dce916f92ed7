import { useEffect, useEffectEvent, useRef } from 'react';

import type { Subscription } from '@/api/generated/schema';

/** Calls `listener` when `subscription.isEntitled` changes from false to true. */
export function useOnEntitled(subscription: Subscription | undefined, listener: () => void): void {
    const isEntitled = subscription?.isEntitled;
    const wasEntitled = useRef(isEntitled);
    const notifyListener = useEffectEvent(listener);

    useEffect(() => {
        if (isEntitled && wasEntitled.current === false) notifyListener();
        wasEntitled.current = isEntitled;
    }, [isEntitled]);
}
