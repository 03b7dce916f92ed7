import type { Ref } from 'react';

export interface HtmlFont {
    family: string;
    weight: number;
    style: 'normal' | 'italic';
    /** The module id of a bundled TrueType file. */
    asset: number;
}

export interface HtmlViewHandle {
    /** Dispatches a `message` event, which a capturing listener on the document's window receives. */
    postMessage(data: string): void;
}

/** A view of one document, which cannot navigate. The view may load the document again at any time. */
export interface HtmlViewProps {
    html: string;
    /** Embedded in the document as `data:` URIs. The array must be a constant. */
    fonts: HtmlFont[];
    isScrollEnabled: boolean;
    /** Receives what the document passes to `window.ReactNativeWebView.postMessage`. */
    onMessage: (data: string) => void;
    ref: Ref<HtmlViewHandle>;
}
