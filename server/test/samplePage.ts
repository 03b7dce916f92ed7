import { assert } from 'vitest';
import { renderArticleHtml } from '../src/articles/renderArticleHtml.js';
import type { ExtractedArticle, ExtractionResult } from '../src/extraction/extractionTasks.js';
import { extractors } from '../src/extraction/extractors.js';

export const SENTENCE =
    'The harbour master reads the gauge at dawn, notes the height, and posts it on the door.';

/** Returns `count` distinct paragraphs of 36 words. */
export function createProse(label: string, count = 6): string {
    return Array.from(
        { length: count },
        (_, index) => `<p>${label} ${index}. ${SENTENCE} ${SENTENCE}</p>`,
    ).join('');
}

export function createLinks(count: number): string {
    return `<ul>${'<li><a href="/story">Another long story from the northern coast</a></li>'.repeat(count)}</ul>`;
}

export function runExtraction(
    content: string | Uint8Array,
    contentType: string | null = 'text/html',
): Promise<ExtractionResult<ExtractedArticle>> {
    return extractors.extractPage({
        bytes: Buffer.from(content),
        url: 'https://coastnews.example/tides',
        contentType,
    });
}

export async function extractArticle(
    content: string | Uint8Array,
    contentType?: string,
): Promise<ExtractedArticle> {
    const result = await runExtraction(content, contentType);
    assert(result.ok);
    return result.value;
}

export async function extractHtml(html: string): Promise<string> {
    return renderArticleHtml((await extractArticle(html)).tree);
}
