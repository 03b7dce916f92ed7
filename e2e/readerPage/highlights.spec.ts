import { expect, test, type Page } from '@playwright/test';

import type { PageCommand } from '@/features/reader/bridge/pageCommands';
import type { Passage, TextRange } from '@/features/reader/bridge/pageEvents';

import { openArticle, type ReaderPage } from './readerPage';
import { createFootnotedParagraph, createParagraphs } from './sampleContent';

const ARTICLE = '<p>One 🙂 <em>two</em> three.</p><p>Four five.</p>';
const RANGE = { startBlockIndex: 0, startOffset: 7, endBlockIndex: 1, endOffset: 4 };

/** Selects from the start of `startText` to the end of `endText`. */
async function selectText(page: Page, startText: string, endText: string): Promise<void> {
    await page.getByRole('main').evaluate(
        (main, texts) => {
            const walker = document.createTreeWalker(main, NodeFilter.SHOW_TEXT);
            const range = new Range();
            for (let node = walker.nextNode(); node instanceof Text; node = walker.nextNode()) {
                const startOffset = node.data.indexOf(texts.startText);
                const endOffset = node.data.indexOf(texts.endText);
                if (startOffset >= 0) range.setStart(node, startOffset);
                if (endOffset >= 0) range.setEnd(node, endOffset + texts.endText.length);
            }
            document.getSelection()?.addRange(range);
        },
        { startText, endText },
    );
}

function getSelectedPassage(reader: ReaderPage): Passage | null | undefined {
    return reader.getEvents('selectionChanged').at(-1)?.passage;
}

function createHighlightsCommand(...ranges: TextRange[]): PageCommand {
    const highlights = ranges.map((range, index) => ({
        id: `highlight-${index}`,
        range,
        hasNote: false,
    }));
    return { type: 'setHighlights', highlights };
}

test('reports a selection across paragraphs in UTF-16 block offsets', async ({ page }) => {
    const reader = await openArticle(page, ARTICLE);

    await selectText(page, 'two', 'Four');

    await expect
        .poll(() => getSelectedPassage(reader))
        .toEqual({ ...RANGE, text: 'two three.\n\nFour' });
});

test('reports the same offsets inside an existing highlight', async ({ page }) => {
    const reader = await openArticle(page, ARTICLE);
    await reader.sendCommand(createHighlightsCommand({ ...RANGE, startOffset: 2, endOffset: 6 }));

    await selectText(page, 'two', 'Four');

    await expect.poll(() => getSelectedPassage(reader)).toMatchObject(RANGE);
});

test('clips a selection that starts in the title', async ({ page }) => {
    const reader = await openArticle(page, ARTICLE);

    await selectText(page, 'mapmakers', 'One');

    await expect
        .poll(() => getSelectedPassage(reader))
        .toMatchObject({ text: 'One', startOffset: 0 });
});

test('omits footnote numbers from the selected text', async ({ page }) => {
    const reader = await openArticle(page, createFootnotedParagraph('Note.'));

    await selectText(page, 'High', 'later');

    await expect.poll(() => getSelectedPassage(reader)?.text).toBe('High water comes later');
});

test('reports no passage after clearSelection', async ({ page }) => {
    const reader = await openArticle(page, ARTICLE);
    await selectText(page, 'two', 'Four');

    await reader.sendCommand({ type: 'clearSelection' });

    await expect.poll(() => getSelectedPassage(reader)).toBeNull();
});

test('marks a range across elements and paragraphs', async ({ page }) => {
    const reader = await openArticle(page, ARTICLE);

    await reader.sendCommand(createHighlightsCommand(RANGE));

    await expect(page.locator('mark')).toHaveText(['two', 'three.', 'Four']);
});

test('restores the markup when overlapping highlights are removed', async ({ page }) => {
    const reader = await openArticle(page, ARTICLE);
    await reader.sendCommand(
        createHighlightsCommand(RANGE, { ...RANGE, startOffset: 0, endOffset: 2 }),
    );

    await reader.sendCommand(createHighlightsCommand());

    await expect(page.locator('article .prose')).toHaveJSProperty('innerHTML', ARTICLE);
});

test('skips a range outside the article', async ({ page }) => {
    const reader = await openArticle(page, ARTICLE);

    await reader.sendCommand(
        createHighlightsCommand({ ...RANGE, startBlockIndex: 8, endBlockIndex: 9 }, RANGE),
    );

    await expect(page.locator('mark')).toHaveCount(3);
});

test('reports a press on a highlight', async ({ page }) => {
    const reader = await openArticle(page, ARTICLE);
    await reader.sendCommand(createHighlightsCommand(RANGE));

    await page.locator('mark').last().tap();

    await expect
        .poll(() => reader.getEvents('highlightPressed'))
        .toMatchObject([{ highlightId: 'highlight-0' }]);
});

test('scrolls to a restored range', async ({ page }) => {
    const reader = await openArticle(page, createParagraphs(60));

    await reader.sendCommand({
        type: 'restoreRange',
        range: { ...RANGE, startBlockIndex: 40, endBlockIndex: 41 },
    });

    await expect(page.getByText('Paragraph 40:')).toBeInViewport({ ratio: 1 });
});
