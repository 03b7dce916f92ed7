import { expect, test } from '@playwright/test';

import { openArticle } from './readerPage';
import { createFootnotedParagraph, createParagraphs } from './sampleContent';

test('lists sentences and list items with their block indexes', async ({ page }) => {
    const reader = await openArticle(
        page,
        '<p>It rained. We left.</p><ul><li>Rope</li><li>Map</li></ul>',
    );

    await reader.sendCommand({ type: 'listSentences' });

    await expect
        .poll(() => reader.getEvents('sentencesListed')[0]?.sentences)
        .toEqual([
            { blockIndex: 0, text: 'It rained.' },
            { blockIndex: 0, text: 'We left.' },
            { blockIndex: 1, text: 'Rope' },
            { blockIndex: 1, text: 'Map' },
        ]);
});

test('omits code blocks and footnotes from the sentences', async ({ page }) => {
    const reader = await openArticle(
        page,
        `<pre><code>exit(1)</code></pre>${createFootnotedParagraph('Note.')}`,
    );

    await reader.sendCommand({ type: 'listSentences' });

    await expect
        .poll(() => reader.getEvents('sentencesListed')[0]?.sentences)
        .toEqual([{ blockIndex: 1, text: 'High water comes later.' }]);
});

test('reports the first visible paragraph as the current block', async ({ page }) => {
    const reader = await openArticle(page, createParagraphs(30), 12.2);

    await reader.sendCommand({ type: 'listSentences' });

    await expect.poll(() => reader.getEvents('sentencesListed')[0]?.currentBlockIndex).toBe(12);
});

test('marks only the latest spoken block', async ({ page }) => {
    const reader = await openArticle(page, createParagraphs(3));
    await reader.sendCommand({ type: 'setSpokenBlock', blockIndex: 0 });

    await reader.sendCommand({ type: 'setSpokenBlock', blockIndex: 1 });

    await expect(page.locator('.spoken')).toHaveText([/^Paragraph 1:/]);
});

test('scrolls the spoken block into the viewport', async ({ page }) => {
    const reader = await openArticle(page, createParagraphs(30));

    await reader.sendCommand({ type: 'setSpokenBlock', blockIndex: 20 });

    await expect(page.getByText('Paragraph 20:')).toBeInViewport({ ratio: 1 });
});
