import { useState } from 'react';

import { usePageEvent } from '@/features/reader/bridge/bridgeHooks';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';

/** Returns true while the controls show: at first, after a tap, on scrolling back and at the end. */
export function useControlsVisibility(bridge: PageBridge): boolean {
    const [isVisible, setIsVisible] = useState(true);

    usePageEvent(bridge, 'backgroundPressed', () => setIsVisible((wasVisible) => !wasVisible));
    usePageEvent(bridge, 'controlsRequested', (event) => setIsVisible(event.isVisible));
    usePageEvent(bridge, 'locationChanged', ({ location }) => {
        if (location.progress === 1) setIsVisible(true);
    });

    return isVisible;
}
