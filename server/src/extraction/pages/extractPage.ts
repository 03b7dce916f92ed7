import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import { MIN_ARTICLE_WORD_COUNT } from '../../articles/readingTime.js';
import { extractDocument } from '../documents/extractDocument.js';
import { hasPdfSignature, isBinaryText } from '../documents/signatures.js';
import { ExtractionError } from '../extractionError.js';
import type { ExtractedArticle, FetchedPage } from '../extractionTasks.js';
import { parseCharset } from '../parseCharset.js';
import { extractHtmlPage } from './extractHtmlPage.js';

const PLAIN_TEXT_TYPE_PATTERN = /^text\/(?:plain|markdown)/i;
const HTML_TYPE_PATTERN = /^$|html|^(?:text|application)\/(?:xml|octet-stream)/i;
/** Browsers honour a `<meta charset>` beyond the standard's 1,024 bytes, and pages rely on it. */
const ENCODING_SEARCH_BYTES = 32 * 1024;

export async function extractPage(page: FetchedPage): Promise<ExtractedArticle> {
    const article = await extractByType(page);
    if (article.wordCount < MIN_ARTICLE_WORD_COUNT) throw new ExtractionError('no_article');
    return article;
}

async function extractByType(page: FetchedPage): Promise<ExtractedArticle> {
    const contentType = page.contentType ?? '';
    if (hasPdfSignature(page.bytes)) return extractDocument(page.bytes, 'pdf');
    if (PLAIN_TEXT_TYPE_PATTERN.test(contentType)) return extractDocument(page.bytes, 'text');
    if (!HTML_TYPE_PATTERN.test(contentType)) throw new ExtractionError('unsupported_type');
    const html = decodeHtml(page.bytes, contentType);
    if (isBinaryText(html)) throw new ExtractionError('unsupported_type');
    return extractHtmlPage(html, page.url);
}

function decodeHtml(bytes: Uint8Array, contentType: string): string {
    const charset = parseCharset(contentType);
    return decodeBuffer(Buffer.from(bytes), {
        transportLayerEncodingLabel: charset,
        defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252',
        maxBytes: charset ? undefined : ENCODING_SEARCH_BYTES,
    });
}
