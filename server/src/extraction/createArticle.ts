import { listArticleImages } from '../articles/articleImages.js';
import { countWords, getArticleText } from '../articles/articleText.js';
import type { ArticleTree } from '../articles/articleTree.js';
import { normalizeLanguageTag } from '../articles/languageTag.js';
import { collapseWhitespace, sanitizeText } from '../articles/safeValues.js';
import type { ExtractedArticle } from './extractionTasks.js';

const MAX_LABEL_LENGTH = 300;

export type ArticleMetadata = Partial<Omit<ExtractedArticle, 'tree' | 'wordCount'>>;

/** Combines `tree` with `metadata` as the input declared it, which is validated here. */
export async function createArticle(
    tree: ArticleTree,
    metadata: ArticleMetadata = {},
): Promise<ExtractedArticle> {
    const { publishedAt, embeddedImages = [] } = metadata;
    return {
        title: normalizeLabel(metadata.title),
        author: normalizeLabel(metadata.author),
        siteName: normalizeLabel(metadata.siteName),
        language: normalizeLanguageTag(metadata.language ?? ''),
        publishedAt: publishedAt && isPlausibleDate(publishedAt) ? publishedAt : null,
        tree,
        wordCount: countWords(getArticleText(tree)),
        leadImageUrl: metadata.leadImageUrl ?? null,
        embeddedImages: new Map([...embeddedImages, ...(await decodeDataImages(tree))]),
        pdfPageCount: metadata.pdfPageCount ?? null,
    };
}

/** Returns a title or name as one line of bounded length, or null if it is blank. */
export function normalizeLabel(label: string | null | undefined): string | null {
    const line = collapseWhitespace(label ?? '').slice(0, MAX_LABEL_LENGTH);
    return sanitizeText(line).trim() || null;
}

function isPlausibleDate(date: Date): boolean {
    return /^[12]\d{3}$/.test(String(date.getUTCFullYear()));
}

async function decodeDataImages(tree: ArticleTree): Promise<Map<string, Uint8Array>> {
    const bytesBySrc = new Map<string, Uint8Array>();
    for (const { src } of listArticleImages(tree)) {
        if (!src.startsWith('data:')) continue;
        // `fetch` decodes a data URL in memory. A malformed one is left to become its alt text.
        const response = await fetch(src).catch(() => null);
        if (response) bytesBySrc.set(src, new Uint8Array(await response.arrayBuffer()));
    }
    return bytesBySrc;
}
