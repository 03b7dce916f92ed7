import { replaceArticleImages } from '../../articles/articleImages.js';
import type { ArticleTree } from '../../articles/articleTree.js';
import { parseArticleHtml } from '../../articles/parseArticleHtml.js';
import { parseWebUrl } from '../../articles/safeValues.js';
import { createArticle } from '../createArticle.js';
import {
    ARTICLE_FORMAT_MARKER,
    type ExtractedArticle,
    type HtmlFragment,
} from '../extractionTasks.js';
import { tidyTree } from '../tidyTree.js';
import { parseDocument } from './dom.js';
import { normalizeContent } from './normalizeContent.js';
import { listHiddenElements } from './normalizeStyles.js';
import { unwrapLayoutTables } from './normalizeTables.js';

export async function extractFragment({
    html,
    baseUrl,
    title,
}: HtmlFragment): Promise<ExtractedArticle> {
    if (html.startsWith(ARTICLE_FORMAT_MARKER)) {
        return createArticle(parseSuppliedArticle(html), { title });
    }
    const { body, documentElement } = parseDocument(html);
    const tree = await convertVisibleContent(body, parseWebUrl(baseUrl ?? '')?.href);
    const language = documentElement.getAttribute('lang');
    return createArticle(tidyTree(tree, title), { title, language });
}

/** Supplied HTML may not refer to stored images, which belong to other items. */
function parseSuppliedArticle(html: string): ArticleTree {
    return replaceArticleImages(parseArticleHtml(html), (image) =>
        image.src.startsWith('/') ? null : image,
    );
}

/** Converts everything that a browser would show of `root`. */
export async function convertVisibleContent(root: Element, baseUrl?: string): Promise<ArticleTree> {
    const { endnotesHtml } = await normalizeContent(root, baseUrl);
    for (const element of listHiddenElements(root)) element.remove();
    unwrapLayoutTables(root);
    return parseArticleHtml(root.innerHTML + endnotesHtml);
}
