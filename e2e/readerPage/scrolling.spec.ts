import { expect, test, type Page } from '@playwright/test';

import { APPEARANCE, dragFinger, openArticle } from './readerPage';
import { createParagraphs } from './sampleContent';

const LONG_ARTICLE = createParagraphs(60);

/** Returns the text of the block directly below the app's header. */
function getTopBlockText(page: Page): Promise<string | undefined> {
    return page.evaluate(
        (y) => document.elementFromPoint(100, y)?.textContent,
        APPEARANCE.insets.top + 20,
    );
}

test('shows the title at position 0', async ({ page }) => {
    const reader = await openArticle(page, LONG_ARTICLE);

    await expect(page.getByRole('heading')).toBeInViewport();
    expect(reader.getLocation()).toEqual({ position: 0, progress: 0, hasMoved: false });
});

test('restores a position inside a block', async ({ page }) => {
    await openArticle(page, LONG_ARTICLE, 30.5);

    expect(await getTopBlockText(page)).toContain('Paragraph 30:');
});

test('reports the index of the top block after a scroll', async ({ page }) => {
    const reader = await openArticle(page, LONG_ARTICLE, 30);

    await page.evaluate(() => window.scrollBy(0, 100));

    await expect.poll(() => reader.getLocation()?.position).toBeGreaterThan(30.3);
    expect(reader.getLocation()?.position).toBeLessThan(30.7);
});

test('keeps the position when the font changes', async ({ page }) => {
    const reader = await openArticle(page, LONG_ARTICLE, 30.5);

    await reader.sendCommand({
        type: 'setAppearance',
        appearance: { ...APPEARANCE, fontSize: 30, typeface: 'sans' },
    });

    await expect(page.getByText('Paragraph 30:')).toHaveCSS('font-size', '30px');
    expect(await getTopBlockText(page)).toContain('Paragraph 30:');
});

test('keeps the position when the viewport width changes', async ({ page }) => {
    await openArticle(page, LONG_ARTICLE, 30.5);

    await page.setViewportSize({ width: 320, height: 568 });

    await expect.poll(() => getTopBlockText(page)).toContain('Paragraph 30:');
});

test('follows a newer restored position until the user moves', async ({ page }) => {
    const reader = await openArticle(page, LONG_ARTICLE, 10);

    await reader.sendCommand({ type: 'restorePosition', position: 40 });

    expect(await getTopBlockText(page)).toContain('Paragraph 40:');
});

test('ignores a restored position after the user has moved', async ({ page }) => {
    const reader = await openArticle(page, LONG_ARTICLE);
    await reader.sendCommand({ type: 'goToBlock', blockIndex: 10 });

    await reader.sendCommand({ type: 'restorePosition', position: 40 });

    expect(await getTopBlockText(page)).toContain('Paragraph 10:');
});

test('shows the last block for a position past the end', async ({ page }) => {
    await openArticle(page, LONG_ARTICLE, 900);

    await expect(page.getByText('Paragraph 59:')).toBeInViewport();
});

test('reports progress 1 at the end', async ({ page }) => {
    const reader = await openArticle(page, LONG_ARTICLE);

    await page.evaluate(() => window.scrollTo(0, document.body.scrollHeight));

    await expect.poll(() => reader.getLocation()?.progress).toBe(1);
});

test('receives a command that is dispatched on the document, as on Android', async ({ page }) => {
    await openArticle(page, LONG_ARTICLE);

    await page.evaluate(
        (data) => document.dispatchEvent(new MessageEvent('message', { data })),
        JSON.stringify({ type: 'goToBlock', blockIndex: 20 }),
    );

    expect(await getTopBlockText(page)).toContain('Paragraph 20:');
});

test('asks to hide the controls on a forward drag', async ({ page }) => {
    const reader = await openArticle(page, LONG_ARTICLE);

    await dragFinger(page, 0, -200);

    await expect.poll(() => reader.getEvents('controlsRequested').at(-1)?.isVisible).toBe(false);
});

test('reports a press on plain text', async ({ page }) => {
    const reader = await openArticle(page, LONG_ARTICLE);

    await page.getByText('Paragraph 0:').tap();

    await expect.poll(() => reader.getEvents('backgroundPressed')).toHaveLength(1);
});
