import { unescape } from 'node:querystring';
import { listArticleImages } from '../articles/articleImages.js';
import { countWords, getArticleText } from '../articles/articleText.js';
import type { ArticleTree } from '../articles/articleTree.js';
import { normalizeLanguageTag } from '../articles/languageTag.js';
import { collapseWhitespace, sanitizeText } from '../articles/safeValues.js';
import type { ExtractedArticle } from './extractionTasks.js';

const MAX_LABEL_LENGTH = 300;
const BASE64_URL_PATTERN = /^[^,]*; *base64,/i;

export type ArticleMetadata = Partial<Omit<ExtractedArticle, 'tree' | 'wordCount'>>;

/** Combines `tree` with `metadata` as the input declared it, which is validated here. */
export function createArticle(tree: ArticleTree, metadata: ArticleMetadata = {}): ExtractedArticle {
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
        embeddedImages: new Map([...embeddedImages, ...decodeDataImages(tree)]),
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

/** Malformed data gives bytes that are no image, which then becomes its alt text. */
function decodeDataImages(tree: ArticleTree): [src: string, bytes: Uint8Array][] {
    const sources = listArticleImages(tree).map(({ src }) => src);
    return sources.filter((src) => src.startsWith('data:')).map((src) => [src, decodeDataUrl(src)]);
}

function decodeDataUrl(url: string): Uint8Array {
    const data = unescape(url.slice(url.indexOf(',') + 1));
    return new Uint8Array(Buffer.from(data, BASE64_URL_PATTERN.test(url) ? 'base64' : 'utf8'));
}
