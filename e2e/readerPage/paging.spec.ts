import { expect, test } from '@playwright/test';

import { APPEARANCE, dragFinger, openIssue, type ReaderPage } from './readerPage';
import { createFootnotedParagraph, createParagraphs } from './sampleContent';

const ARTICLES = [createParagraphs(30), '<p>A short second article.</p>'];
/** The cover, the contents and the divider are each one block and one page. */
const FIRST_ARTICLE_INDEX = 3;

function getPageIndex(reader: ReaderPage): number | undefined {
    return reader.getLocation()?.pagination?.pageIndex;
}

for (const [pageIndex, name] of ['Inkfold', 'Contents', 'Field Notes', 'Article 0'].entries()) {
    test(`shows the heading "${name}" at page index ${pageIndex}`, async ({ page }) => {
        const reader = await openIssue(page, ARTICLES);

        await reader.sendCommand({ type: 'turnPage', step: pageIndex });

        await expect(page.getByRole('heading', { name, level: 1 })).toBeInViewport({ ratio: 1 });
    });
}

for (const { zone, x, step } of [
    { zone: 'left', x: 30, step: -1 },
    { zone: 'right', x: 360, step: 1 },
]) {
    test(`turns by ${step} on a tap in the ${zone} zone`, async ({ page }) => {
        const reader = await openIssue(page, ARTICLES, FIRST_ARTICLE_INDEX);

        await page.touchscreen.tap(x, 500);

        await expect.poll(() => getPageIndex(reader)).toBe(FIRST_ARTICLE_INDEX + step);
    });

    test(`turns by ${step} on a swipe from the ${zone}`, async ({ page }) => {
        const reader = await openIssue(page, ARTICLES, FIRST_ARTICLE_INDEX);

        await dragFinger(page, -150 * step, 0);

        await expect.poll(() => getPageIndex(reader)).toBe(FIRST_ARTICLE_INDEX + step);
    });
}

test('reports a tap in the centre without turning', async ({ page }) => {
    const reader = await openIssue(page, ARTICLES);

    await page.touchscreen.tap(195, 500);

    await expect.poll(() => reader.getEvents('backgroundPressed')).toHaveLength(1);
    expect(getPageIndex(reader)).toBe(0);
});

test('stops at the last page', async ({ page }) => {
    const reader = await openIssue(page, ARTICLES);

    await reader.sendCommand({ type: 'turnPage', step: 999 });

    await expect(page.getByRole('button', { name: 'Close issue' })).toBeInViewport({ ratio: 1 });
    expect(reader.getLocation()?.progress).toBe(1);
});

test('opens an article from the contents page', async ({ page }) => {
    await openIssue(page, ARTICLES, 1);

    await page.getByRole('link', { name: 'Article 1' }).tap();

    await expect(page.getByText('A short second article.')).toBeInViewport({ ratio: 1 });
});

test('keeps the top paragraph on the page when the font changes', async ({ page }) => {
    const reader = await openIssue(page, ARTICLES, FIRST_ARTICLE_INDEX + 1 + 20);

    await reader.sendCommand({
        type: 'setAppearance',
        appearance: { ...APPEARANCE, fontSize: 28 },
    });

    await expect(page.getByText('Paragraph 20:')).toBeInViewport();
});

test('restores a page in the middle of a paragraph that spans several pages', async ({
    page,
    context,
}) => {
    const articles = [`<p>${'The tide turns again. '.repeat(300)}</p>`];
    const firstReader = await openIssue(page, articles);
    await firstReader.sendCommand({ type: 'turnPage', step: 7 });
    await expect.poll(() => getPageIndex(firstReader)).toBe(7);

    const secondReader = await openIssue(
        await context.newPage(),
        articles,
        firstReader.getLocation()?.position,
    );

    expect(getPageIndex(secondReader)).toBe(7);
});

test('opens the footnote of the current article when two articles use one number', async ({
    page,
}) => {
    await openIssue(page, ['First note.', 'Second note.'].map(createFootnotedParagraph), 1);
    await page.getByRole('link', { name: 'Article 1' }).tap();

    await page.locator('[role="doc-noteref"]').last().tap();

    await expect(page.getByRole('dialog')).toHaveText('Second note.');
});

test('scrolls wide code on a swipe instead of turning the page', async ({ page }) => {
    const code = `<pre><code>${`${'const tide = 1; '.repeat(10)}\n`.repeat(80)}</code></pre>`;
    await openIssue(page, [code], FIRST_ARTICLE_INDEX + 1);
    const block = page.locator('pre');

    await dragFinger(page, -150, 0);

    await expect(block).not.toHaveJSProperty('scrollLeft', 0);
    await expect(block).toBeInViewport({ ratio: 1 });
});
