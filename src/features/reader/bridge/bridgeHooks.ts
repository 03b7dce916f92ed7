import { useEffect, useEffectEvent, useState } from 'react';

import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import type { PageCommand } from '@/features/reader/bridge/pageCommands';
import type { PageEvent, PageEventOf } from '@/features/reader/bridge/pageEvents';

export function usePageEvent<Type extends PageEvent['type']>(
    bridge: PageBridge,
    type: Type,
    listener: (event: PageEventOf<Type>) => void,
): void {
    const handleEvent = useEffectEvent((event: PageEvent) => {
        if (event.type === type) listener(event as PageEventOf<Type>);
    });

    useEffect(() => bridge.addListener((event) => handleEvent(event)), [bridge]);
}

export function useLatestPageEvent<Type extends PageEvent['type']>(
    bridge: PageBridge,
    type: Type,
): PageEventOf<Type> | undefined {
    const [event, setEvent] = useState<PageEventOf<Type>>();
    usePageEvent(bridge, type, setEvent);
    return event;
}

/** Sends `command` whenever its content changes, and whenever the page loads. */
export function useSyncedCommand(bridge: PageBridge, command: PageCommand): void {
    const commandJson = JSON.stringify(command);
    const sendLatestCommand = useEffectEvent(() => bridge.sendCommand(command));

    useEffect(() => sendLatestCommand(), [commandJson]);
    usePageEvent(bridge, 'loaded', () => bridge.sendCommand(command));
}
