import type { ArticleTree } from '../../articles/articleTree.js';
import { parseArticleHtml } from '../../articles/parseArticleHtml.js';
import { MIN_ARTICLE_WORD_COUNT } from '../../articles/readingTime.js';
import { createArticle, type ArticleMetadata } from '../createArticle.js';
import type { ExtractedArticle } from '../extractionTasks.js';
import { normalizeContent } from '../html/normalizeContent.js';
import { unwrapLayoutTables } from '../html/normalizeTables.js';
import { tidyTree } from '../tidyTree.js';
import { measureInternalLinkShare } from './blockMeasures.js';
import { findLeadFigure } from './findLeadFigure.js';
import { joinShortLines } from './joinShortLines.js';
import { locateArticle } from './locateArticle.js';
import { parsePage } from './parsePage.js';
import { readJsonLdBody } from './readJsonLdBody.js';
import { readPageMetadata } from './readPageMetadata.js';
import { removeBoilerplate } from './removeBoilerplate.js';
import { removeInvisibleContent } from './removeInvisibleContent.js';
import { runReadability, type GetTextShare } from './runReadability.js';

/** A page whose text mostly links to other pages of its site is a front page or an archive. */
const MAX_INTERNAL_LINK_SHARE = 0.6;

/** Returns the article of a web page, however short. */
export async function extractHtmlPage(html: string, url: string): Promise<ExtractedArticle> {
    const pageUrl = new URL(url);
    const document = parsePage(html, pageUrl);
    const { endnotesHtml } = await normalizeContent(document.body, pageUrl.href);
    removeInvisibleContent(document.body);
    unwrapLayoutTables(document.body);

    const { result, getTextShare } = runReadability(document);
    const metadata = readPageMetadata(document, result, pageUrl);
    const contentHtml = selectContentHtml(document.body, getTextShare, metadata);
    const article = createTidyArticle(parseContent(contentHtml + endnotesHtml, pageUrl), metadata);
    if (article.wordCount >= MIN_ARTICLE_WORD_COUNT) return article;

    // A page that renders its text with a script often also declares it as JSON-LD.
    const fallback = createTidyArticle(await readJsonLdBody(document, pageUrl), metadata);
    return fallback.wordCount >= MIN_ARTICLE_WORD_COUNT ? fallback : article;
}

function selectContentHtml(
    body: Element,
    getTextShare: GetTextShare,
    { leadImageUrl }: ArticleMetadata,
): string {
    const parts = locateArticle(body, getTextShare);
    parts.forEach(joinShortLines);
    const leadFigure = leadImageUrl && findLeadFigure(body, parts, leadImageUrl);
    if (leadFigure) parts.unshift(leadFigure);
    return parts.map((part) => `<div>${part.outerHTML}</div>`).join('');
}

function parseContent(html: string, { hostname }: URL): ArticleTree {
    const tree = parseArticleHtml(html);
    const isIndexPage = measureInternalLinkShare(tree.blocks, hostname) > MAX_INTERNAL_LINK_SHARE;
    return { ...tree, blocks: isIndexPage ? [] : removeBoilerplate(tree.blocks, hostname) };
}

function createTidyArticle(tree: ArticleTree, metadata: ArticleMetadata): ExtractedArticle {
    return createArticle(tidyTree(tree, metadata.title ?? null), metadata);
}
