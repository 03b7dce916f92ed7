import { expect, test, type Page } from '@playwright/test';

import { openArticle, openIssue, type ReaderPage } from './readerPage';
import { createFigure, createParagraphs } from './sampleContent';

const DATA_URI =
    'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="600"/>';
const ARTICLE = createFigure('first.jpg') + createParagraphs(40) + createFigure('last.jpg');

function listRequestedSources(reader: ReaderPage): string[] {
    return reader.getEvents('imageRequested').map(({ source }) => source);
}

async function openImageViewer(page: Page): Promise<ReaderPage> {
    const reader = await openArticle(page, ARTICLE);
    await reader.sendCommand({ type: 'setImage', source: '/images/first.jpg', dataUri: DATA_URI });
    await page.getByRole('img').first().tap();
    return reader;
}

test('requests only the images near the viewport', async ({ page }) => {
    const reader = await openArticle(page, ARTICLE);

    await expect.poll(() => listRequestedSources(reader)).toEqual(['/images/first.jpg']);
});

test('requests an image before it scrolls into the viewport', async ({ page }) => {
    const reader = await openArticle(page, ARTICLE);

    await reader.sendCommand({ type: 'goToBlock', blockIndex: 36 });

    await expect.poll(() => listRequestedSources(reader)).toContain('/images/last.jpg');
    await expect(page.getByRole('img').last()).not.toBeInViewport();
});

test('requests the image of the next page of an issue', async ({ page }) => {
    const dividerPosition = 2;

    const reader = await openIssue(page, [ARTICLE], dividerPosition);

    await expect.poll(() => listRequestedSources(reader)).toEqual(['/images/first.jpg']);
});

for (const [outcome, dataUri] of Object.entries({ arrives: DATA_URI, fails: null })) {
    test(`does not move the text when an image ${outcome}`, async ({ page }) => {
        const reader = await openArticle(page, ARTICLE);
        const expectedBounds = await page.getByText('Paragraph 0:').boundingBox();

        await reader.sendCommand({ type: 'setImage', source: '/images/first.jpg', dataUri });

        await expect(page.getByRole('img').first()).toHaveJSProperty(
            'naturalWidth',
            dataUri ? 1200 : 0,
        );
        expect(await page.getByText('Paragraph 0:').boundingBox()).toEqual(expectedBounds);
    });
}

test('requests a failed image again on retryImages', async ({ page }) => {
    const source = '/images/first.jpg';
    const reader = await openArticle(page, ARTICLE);
    await expect.poll(() => listRequestedSources(reader)).toEqual([source]);
    await reader.sendCommand({ type: 'setImage', source, dataUri: null });

    await reader.sendCommand({ type: 'retryImages' });

    await expect.poll(() => listRequestedSources(reader)).toEqual([source, source]);
});

test('enlarges a pressed image to the viewport width', async ({ page }) => {
    await openImageViewer(page);

    await expect(page.getByRole('dialog').getByAltText('A map')).toHaveCSS('width', '390px');
});

test('fits the enlarged image to a resized viewport', async ({ page }) => {
    await openImageViewer(page);

    await page.setViewportSize({ width: 320, height: 568 });

    await expect(page.getByRole('dialog').getByAltText('A map')).toHaveCSS('width', '320px');
});

test('zooms the enlarged image on a press', async ({ page }) => {
    await openImageViewer(page);
    const image = page.getByRole('dialog').getByAltText('A map');

    await image.tap();

    await expect(image).toHaveCSS('width', '975px');
});

test('zooms the enlarged image in proportion to a pinch', async ({ page }) => {
    await openImageViewer(page);
    const session = await page.context().newCDPSession(page);
    const fixedPoint = { x: 100, y: 420 };

    await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [fixedPoint, { x: 200, y: 420 }],
    });
    await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [fixedPoint, { x: 300, y: 420 }],
    });

    await expect(page.getByRole('dialog').getByAltText('A map')).toHaveCSS('width', '780px');
});

test('closes the image viewer on closeOverlay', async ({ page }) => {
    const reader = await openImageViewer(page);

    await reader.sendCommand({ type: 'closeOverlay' });

    await expect(page.getByRole('dialog')).toHaveCount(0);
});
