import type { PageCommand } from '@/features/reader/bridge/pageCommands';
import { parsePageEvent, type PageEvent } from '@/features/reader/bridge/pageEvents';
import type { HtmlViewHandle } from '@/services/htmlView/htmlView';

type PageEventListener = (event: PageEvent) => void;

/** The app's end of the message channel to the page script. */
export interface PageBridge {
    attachView: (view: HtmlViewHandle | null) => void;
    receiveMessage: (data: string) => void;
    sendCommand: (command: PageCommand) => void;
    /** Returns a function that removes `listener`. */
    addListener: (listener: PageEventListener) => () => void;
}

export function createPageBridge(): PageBridge {
    const listeners = new Set<PageEventListener>();
    let attachedView: HtmlViewHandle | null = null;
    let isPageLoaded = false;

    return {
        attachView(view) {
            attachedView = view;
        },
        receiveMessage(data) {
            const event = parsePageEvent(data);
            if (!event) return;
            if (event.type === 'loaded') isPageLoaded = true;
            listeners.forEach((listener) => listener(event));
        },
        sendCommand(command) {
            if (isPageLoaded) attachedView?.postMessage(JSON.stringify(command));
        },
        addListener(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
