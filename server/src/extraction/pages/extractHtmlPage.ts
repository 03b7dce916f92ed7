import { Readability } from '@mozilla/readability';
import { parseArticleHtml } from '../../articles/parseArticleHtml.js';
import { parseWebUrl } from '../../articles/safeValues.js';
import { createArticle } from '../createArticle.js';
import type { ExtractedArticle } from '../extractionTasks.js';
import { parseDocument } from '../html/dom.js';
import { normalizeContent } from '../html/normalizeContent.js';
import { listHiddenElements } from '../html/normalizeStyles.js';
import { unwrapLayoutTables } from '../html/normalizeTables.js';
import { tidyTree } from '../html/tidyTree.js';

export async function extractHtmlPage(html: string, url: string): Promise<ExtractedArticle> {
    const document = parseDocument(html);
    const imageUrl = document.querySelector('meta[property="og:image"]')?.getAttribute('content');
    const { endnotesHtml } = await normalizeContent(document.body, url);
    for (const element of listHiddenElements(document.body)) element.remove();
    unwrapLayoutTables(document.body);
    const result = new Readability(document).parse();
    const title = result?.title ?? null;
    return createArticle(
        tidyTree(parseArticleHtml((result?.content ?? '') + endnotesHtml), title),
        {
            title,
            author: result?.byline,
            siteName: result?.siteName,
            language: result?.lang,
            publishedAt: new Date(result?.publishedTime ?? ''),
            leadImageUrl: imageUrl ? parseWebUrl(imageUrl, url)?.href : null,
        },
    );
}
