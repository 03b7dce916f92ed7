import { escapeUTF8 } from 'entities';
import type { Item } from '../items/itemTables.js';

const CONTENT_SECURITY_POLICY = "script-src 'none'; object-src 'none'";
const PAGE_STYLE = `
:root { color-scheme: light dark; }
body { max-width: 38rem; margin: 3rem auto; padding: 0 1.25rem; font: 1.125rem/1.6 Georgia, serif; }
h1 { line-height: 1.2; }
figure { margin: 1.5rem 0; }
img { max-width: 100%; height: auto; }
pre, table { display: block; overflow-x: auto; }
`;

// `renderArticleHtml` writes `src` first and escapes `<` in text, so these match only images.
const STORED_IMAGE_PREFIX = '<img src="/images/';
const PAGE_IMAGE_PATTERN = /(?<=<img src=")[\w-]+\.(?:jpg|png)(?=")/g;
const PAGE_BODY_PATTERN = /<main dir="auto">(.*)/s;

export function renderPageHead(title: string, language: string | null): string {
    return `<!doctype html>
<html lang="${escapeUTF8(language ?? '')}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeUTF8(title)}</title>
<style>${PAGE_STYLE}</style>
<h1 dir="auto">${escapeUTF8(title)}</h1>
`;
}

export function renderLink(href: string, text: string): string {
    return `<a href="${escapeUTF8(href)}">${escapeUTF8(text)}</a>`;
}

/** Returns a page for a browser, which refers to its stored images as files beside it. */
export function renderArticlePage(item: Item, articleHtml: string): string {
    const details = [
        item.sourceTitle && escapeUTF8(item.sourceTitle),
        item.author && escapeUTF8(item.author),
        item.url && renderLink(item.url, 'Original'),
    ];
    return `${renderPageHead(item.title, item.language)}<p>${details.filter(Boolean).join(' · ')}</p>
<main dir="auto">${articleHtml.replaceAll(STORED_IMAGE_PREFIX, '<img src="')}</main>
`;
}

/** Returns the article of a page that `renderArticlePage` wrote. */
export function getPageBody(page: string): string {
    return PAGE_BODY_PATTERN.exec(page)?.[1]?.replace('</main>', '') ?? page;
}

/** Returns the file names of the page's stored images, repeats included. */
export function listPageImageIds(page: string): string[] {
    return page.match(PAGE_IMAGE_PATTERN) ?? [];
}

/** `urls` are in the order of `listPageImageIds`. */
export function replacePageImages(page: string, urls: string[]): string {
    const remainingUrls = urls.toReversed();
    return page.replace(PAGE_IMAGE_PATTERN, () => remainingUrls.pop() ?? '');
}
