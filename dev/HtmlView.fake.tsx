import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import type { HtmlViewProps } from '@/services/htmlView/htmlView';
import { useEmbeddedFonts } from '@/services/htmlView/useEmbeddedFonts';

import { insertBridgeScript } from './htmlViewBridge';
import { readBase64 } from './readBase64';

async function readAssetBase64(asset: number): Promise<string> {
    return readBase64(await fetch(Asset.fromModule(asset).uri));
}

/** A sandboxed iframe in place of the web view. */
export function FakeHtmlView({ html, fonts, onMessage, ref }: HtmlViewProps): ReactElement | null {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const htmlWithFonts = useEmbeddedFonts(insertBridgeScript(html), fonts, readAssetBase64);

    useImperativeHandle(
        ref,
        () => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, '*') }),
        [],
    );

    useEffect(() => {
        function forwardMessage({ source, data }: MessageEvent<string>): void {
            if (source === frameRef.current?.contentWindow) onMessage(data);
        }

        window.addEventListener('message', forwardMessage);
        return () => window.removeEventListener('message', forwardMessage);
    }, [onMessage]);

    if (!htmlWithFonts) return null;

    return (
        <iframe
            ref={frameRef}
            title="Reader"
            sandbox="allow-scripts"
            srcDoc={htmlWithFonts}
            style={{ flex: 1, border: 0 }}
        />
    );
}
