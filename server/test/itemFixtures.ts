import sharp from 'sharp';
import { parseArticleHtml } from '../src/articles/parseArticleHtml.js';
import { getOnlyRow } from '../src/database/database.js';
import { completeItem } from '../src/items/completeItem.js';
import { insertItems, type NewItem } from '../src/items/insertItems.js';
import type { Item } from '../src/items/itemTables.js';
import { updateItem } from '../src/items/updateItem.js';
import type { TestServer, TestUser } from './testServer.js';

const TEN_WORD_SENTENCE = 'The river crews, as always, measured the water at dawn.';

/** Returns paragraphs of 50 words each. */
export function createParagraphs(paragraphCount: number): string {
    return `<p>${`${TEN_WORD_SENTENCE} `.repeat(5).trim()}</p>`.repeat(paragraphCount);
}

export function createArticlePage({
    title = 'Measuring the river',
    body = createParagraphs(6),
} = {}): string {
    return `<!doctype html><html lang="en"><head><title>${title}</title></head><body><article>${body}</article></body></html>`;
}

export function createImage(width = 640, height = 400): Promise<Buffer> {
    return sharp({ create: { width, height, channels: 3, background: '#9a3412' } })
        .jpeg()
        .toBuffer();
}

/** Inserts a ready item without fetching or extracting. A queued item goes to the end of the queue. */
export async function insertReadyItem(
    { context }: TestServer,
    user: TestUser,
    {
        html = createParagraphs(4),
        minutes = 5,
        wordCount = minutes * 230,
        state,
        ...values
    }: Partial<NewItem> & { html?: string } = {},
): Promise<Item> {
    const item = getOnlyRow(
        await insertItems(context.database, [
            {
                userId: user.id,
                origin: 'link',
                title: 'Measuring the river',
                sourceTitle: 'River Notes',
                ...values,
            },
        ]),
    );
    await completeItem(context, item, {
        title: null,
        author: null,
        siteName: null,
        language: null,
        publishedAt: null,
        leadImageUrl: null,
        pdfPageCount: null,
        tree: parseArticleHtml(html),
        wordCount,
        embeddedImages: new Map(),
    });
    return updateItem(context.database, user.id, item.id, { state });
}
