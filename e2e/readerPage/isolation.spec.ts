import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, test } from '@playwright/test';

import { openArticle, openDocument } from './readerPage';
import { createArticle } from './sampleContent';

// The server never stores such HTML. These tests cover the document's own defence.
const SCRIPT = 'top.hasScriptRun = true';
const SCRIPT_INJECTIONS = {
    'a script element': `<script>${SCRIPT}</script>`,
    'a script element with another nonce': `<script nonce="guess">${SCRIPT}</script>`,
    'an event handler': `<img alt="" src="data:," onerror="${SCRIPT}">`,
    'an SVG load handler': `<svg onload="${SCRIPT}"></svg>`,
    'an inline frame': `<iframe srcdoc="<script>${SCRIPT}</script>"></iframe>`,
};

for (const [name, html] of Object.entries(SCRIPT_INJECTIONS)) {
    test(`runs no script from ${name}`, async ({ page }) => {
        await openArticle(page, html);

        expect(await page.evaluate(() => 'hasScriptRun' in window)).toBe(false);
    });
}

test('neither runs nor reports a javascript: link', async ({ page }) => {
    const reader = await openArticle(page, `<p><a href="javascript:${SCRIPT}">Press</a></p>`);

    await page.getByRole('link').tap();

    expect(await page.evaluate(() => 'hasScriptRun' in window)).toBe(false);
    expect(reader.getEvents('linkPressed')).toEqual([]);
});

test('requests no remote resource', async ({ page }) => {
    const requestedPaths: (string | undefined)[] = [];
    const server = createServer((request, response) => {
        requestedPaths.push(request.url);
        response.end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    // From the server's own origin, only the document's policy can block a request.
    await page.goto(`${origin}/start`);

    await openArticle(
        page,
        `<img alt="" src="${origin}/image"><script src="${origin}/script"></script>
        <link rel="stylesheet" href="${origin}/style"><style>@import "${origin}/import";</style>
        <iframe src="${origin}/frame"></iframe><object data="${origin}/object"></object>
        <video src="${origin}/video"></video><p style="background: url(${origin}/background)">Text</p>`,
    );
    await page.waitForLoadState('networkidle');
    server.close();

    expect(requestedPaths.filter((path) => path !== '/favicon.ico')).toEqual(['/start']);
});

test('shows a title that contains markup as text', async ({ page }) => {
    const title = `D&D <5e> "$&" </h1><b>`;

    await openDocument(page, 'scrolling', createArticle('<p>Text</p>', title));

    await expect(page.getByRole('heading')).toHaveText(title);
});

test('reports a pressed link instead of navigating', async ({ page }) => {
    const url = 'http://127.0.0.1/tides';
    const reader = await openArticle(page, `<p><a href="${url}">Tides</a></p>`);

    await page.getByRole('link').tap();

    await expect
        .poll(() => reader.getEvents('linkPressed'))
        .toMatchObject([{ url, text: 'Tides' }]);
    expect(page.url()).toBe('about:blank');
});
