import { parseArticleHtml } from '../../articles/parseArticleHtml.js';
import { MIN_ARTICLE_WORD_COUNT } from '../../articles/readingTime.js';
import { createArticle, type ArticleMetadata } from '../createArticle.js';
import type { ExtractedArticle } from '../extractionTasks.js';
import { normalizeContent } from '../html/normalizeContent.js';
import { unwrapLayoutTables } from '../html/normalizeTables.js';
import { tidyTree } from '../tidyTree.js';
import { measureInternalLinkShare } from './blockMeasures.js';
import { findLeadFigure } from './findLeadFigure.js';
import { locateArticle } from './locateArticle.js';
import { parsePage } from './parsePage.js';
import { readPageMetadata } from './readPageMetadata.js';
import { removeBoilerplate } from './removeBoilerplate.js';
import { removeInvisibleContent } from './removeInvisibleContent.js';
import { runReadability } from './runReadability.js';

/** A result of at least this many words is a short article, not a failure to locate one. */
const MIN_LOCATED_WORD_COUNT = 50;
/** A page whose text mostly links to other pages of its site is a front page or an archive. */
const MAX_INTERNAL_LINK_SHARE = 0.6;

/** Returns the article of a web page, however short. */
export async function extractHtmlPage(html: string, url: string): Promise<ExtractedArticle> {
    const pageUrl = new URL(url);
    const article = await extractWithReadability(html, pageUrl);
    if (article.wordCount >= MIN_LOCATED_WORD_COUNT) return article;
    const fallback = await extractWithDefuddle(html, pageUrl, article);
    return fallback.wordCount >= MIN_ARTICLE_WORD_COUNT ? fallback : article;
}

async function extractWithReadability(html: string, pageUrl: URL): Promise<ExtractedArticle> {
    const { document, endnotesHtml } = await preparePage(html, pageUrl);
    const { result, getTextShare } = runReadability(document);
    const metadata = readPageMetadata(document, result, pageUrl);
    const parts = locateArticle(document.body, getTextShare);
    const leadFigure =
        metadata.leadImageUrl && findLeadFigure(document.body, parts, metadata.leadImageUrl);
    if (leadFigure) parts.unshift(leadFigure);
    const contentHtml = parts.map((part) => `<div>${part.outerHTML}</div>`).join('');
    return convertContent(contentHtml + endnotesHtml, pageUrl, metadata);
}

/** defuddle selects by structure and has rules for forums and threads, which have little prose. */
async function extractWithDefuddle(
    html: string,
    pageUrl: URL,
    metadata: ArticleMetadata,
): Promise<ExtractedArticle> {
    const { Defuddle } = await import('defuddle/node');
    const { document, endnotesHtml } = await preparePage(html, pageUrl);
    // `useAsync` would let it request third-party APIs.
    const { content } = await Defuddle(document, pageUrl.href, {
        useAsync: false,
        standardize: false,
    });
    return convertContent(content + endnotesHtml, pageUrl, metadata);
}

async function preparePage(
    html: string,
    pageUrl: URL,
): Promise<{ document: Document; endnotesHtml: string }> {
    const document = parsePage(html, pageUrl);
    const { endnotesHtml } = await normalizeContent(document.body, pageUrl.href);
    removeInvisibleContent(document.body);
    unwrapLayoutTables(document.body);
    return { document, endnotesHtml };
}

function convertContent(
    html: string,
    pageUrl: URL,
    metadata: ArticleMetadata,
): Promise<ExtractedArticle> {
    const tree = parseArticleHtml(html);
    const isIndexPage =
        measureInternalLinkShare(tree.blocks, pageUrl.hostname) > MAX_INTERNAL_LINK_SHARE;
    const blocks = isIndexPage ? [] : removeBoilerplate(tree.blocks, pageUrl.hostname);
    return createArticle(tidyTree({ ...tree, blocks }, metadata.title ?? null), metadata);
}
