import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { usePageEvent } from '@/features/reader/bridge/bridgeHooks';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';

/** Tracks the page's footnote card and image viewer. Going back closes them instead of the screen. */
export function useOverlay(bridge: PageBridge): { isOpen: boolean } {
    const [isOpen, setIsOpen] = useState(false);

    usePageEvent(bridge, 'overlayToggled', (event) => setIsOpen(event.isOpen));
    usePageEvent(bridge, 'loaded', () => setIsOpen(false));
    usePreventRemove(isOpen, () => bridge.sendCommand({ type: 'closeOverlay' }));

    return { isOpen };
}
