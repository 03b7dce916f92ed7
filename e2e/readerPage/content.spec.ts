import { expect, test } from '@playwright/test';

import { openArticle } from './readerPage';
import { createFootnotedParagraph } from './sampleContent';

const WIDE_BLOCKS = {
    code: `<pre><code>${'const tide = 1; '.repeat(20)}</code></pre>`,
    table: `<table><tbody><tr>${'<td>Wednesday</td>'.repeat(20)}</tr></tbody></table>`,
    math: `<math display="block">${'<mi>x</mi><mo>+</mo>'.repeat(40)}</math>`,
};

for (const [name, html] of Object.entries(WIDE_BLOCKS)) {
    test(`scrolls a wide ${name} block within the page width`, async ({ page }) => {
        await openArticle(page, html);
        const block = page.locator('article .prose > *');

        await block.evaluate((element) => element.scrollBy(100, 0));

        await expect(block).toHaveJSProperty('scrollLeft', 100);
        await expect(block).toBeInViewport({ ratio: 1 });
    });
}

test('sets a mostly Arabic article right to left, whatever its declared language', async ({
    page,
}) => {
    await openArticle(page, `<p>GPS ${'مرحبا بالعالم '.repeat(10)}</p>`);

    await expect(page.getByText('GPS')).toHaveCSS('direction', 'rtl');
});

for (const { language, text, expectedWordBreak } of [
    { language: 'Korean', text: 'GPS 없이 두 개의 時計로 사는 섬', expectedWordBreak: 'keep-all' },
    { language: 'Japanese', text: '二つの時計がある島は섬と呼ばれる', expectedWordBreak: 'normal' },
]) {
    test(`sets word-break: ${expectedWordBreak} for undeclared ${language}`, async ({ page }) => {
        await openArticle(page, `<p>${text}</p>`);

        await expect(page.getByRole('heading')).toHaveCSS('word-break', expectedWordBreak);
    });
}

test('lists the headings with their block indexes', async ({ page }) => {
    const reader = await openArticle(
        page,
        '<p>A</p><h2>Tides</h2><p>B</p><h3>Neap <em>tides</em></h3>',
    );

    expect(reader.getEvents('loaded')[0]?.outline).toEqual([
        { blockIndex: 1, level: 2, title: 'Tides' },
        { blockIndex: 3, level: 3, title: 'Neap tides' },
    ]);
});

test('opens a footnote in a dialog', async ({ page }) => {
    await openArticle(page, createFootnotedParagraph('By fifty minutes.'));

    await page.getByText('1', { exact: true }).tap();

    await expect(page.getByRole('dialog')).toHaveText('By fifty minutes.');
});

test('keeps an open footnote inside a resized viewport', async ({ page }) => {
    await openArticle(
        page,
        '<p>A line.</p>'.repeat(5) + createFootnotedParagraph('By fifty minutes. '.repeat(8)),
    );
    await page.getByText('1', { exact: true }).tap();

    await page.setViewportSize({ width: 390, height: 480 });

    await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
});

test('closes a footnote on a press outside it', async ({ page }) => {
    const reader = await openArticle(page, createFootnotedParagraph('By fifty minutes.'));
    await page.getByText('1', { exact: true }).tap();

    await page.touchscreen.tap(200, 700);

    await expect
        .poll(() => reader.getEvents('overlayToggled'))
        .toMatchObject([{ isOpen: true }, { isOpen: false }]);
});

test('reports a link inside an open footnote', async ({ page }) => {
    const url = 'http://127.0.0.1/almanac';
    const reader = await openArticle(
        page,
        createFootnotedParagraph(`<a href="${url}">Almanac</a>`),
    );
    await page.getByText('1', { exact: true }).tap();

    await page.getByRole('dialog').getByRole('link').tap();

    await expect.poll(() => reader.getEvents('linkPressed')).toMatchObject([{ url }]);
});
