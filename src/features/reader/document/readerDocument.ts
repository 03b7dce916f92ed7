import { markup, type Markup } from '@/features/reader/document/markup';
import { PAGE_SCRIPT, PAGE_STYLES } from '@/features/reader/generated/pageAssets';

export type LayoutName = 'scrolling' | 'paged';

interface DocumentOptions {
    layout: LayoutName;
    content: Markup;
    /** A random value. Only the script that carries it can run. */
    nonce: string;
    closeLabel: string;
}

export function renderReaderDocument({
    layout,
    content,
    nonce,
    closeLabel,
}: DocumentOptions): string {
    const securityPolicy = [
        "default-src 'none'",
        `script-src 'nonce-${nonce}'`,
        "style-src 'unsafe-inline'",
        'img-src data:',
        'font-src data:',
        "base-uri 'none'",
        "form-action 'none'",
    ].join('; ');

    // The content is last, so that an unclosed tag in it cannot capture the nonce or the dialogs.
    return markup`<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${securityPolicy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1">
<style>${{ html: PAGE_STYLES }}</style>
<script nonce="${nonce}">${{ html: PAGE_SCRIPT }}</script>
</head>
<body class="${layout}" hidden>
<dialog id="footnote"><div id="footnote-text" class="prose"></div></dialog>
<dialog id="image-viewer">
<div id="image-viewport"></div>
<button id="image-close" aria-label="${closeLabel}"><svg viewBox="0 0 24 24"><path d="M18 6 6 18M6 6l12 12"/></svg></button>
</dialog>
<main id="main">${content}</main>
</body>
</html>`.html;
}
