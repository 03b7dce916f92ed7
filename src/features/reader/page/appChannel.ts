import type { PageCommand } from '../bridge/pageCommands';
import type { PageEvent } from '../bridge/pageEvents';

declare const ReactNativeWebView: { postMessage(data: string): void };

const commandTarget = new EventTarget();

export function sendEvent(event: PageEvent): void {
    ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function onCommand<Type extends PageCommand['type']>(
    type: Type,
    listener: (command: Extract<PageCommand, { type: Type }>) => void,
): void {
    commandTarget.addEventListener(type, (event) => listener((event as CustomEvent).detail));
}

// iOS dispatches messages on the window and Android on the document; capturing receives both.
window.addEventListener(
    'message',
    ({ data }: MessageEvent<string>) => {
        const command: PageCommand = JSON.parse(data);
        commandTarget.dispatchEvent(new CustomEvent(command.type, { detail: command }));
    },
    { capture: true },
);
