import { readFile } from 'node:fs/promises';
import { getArticleText } from '../articles/articleText.js';
import type { ExtractedArticle } from '../extraction/extractionTasks.js';
import { FetchError } from '../fetching/fetchError.js';
import { listSearchTerms } from '../search/searchTerms.js';
import type { ServerContext } from '../serverContext.js';
import { getOriginalFilePath } from './itemFiles.js';
import type { Item, ItemFailureCause } from './itemTables.js';

const PAGE_ACCEPT_HEADER = 'text/html,application/xhtml+xml,application/pdf;q=0.9,*/*;q=0.8';
/** Many feeds put the whole article in their summary field. */
const MAX_SUMMARY_WORD_COUNT = 400;
const MIN_SHARED_TERM_RATIO = 0.5;

export type LoadResult =
    | { ok: true; value: ExtractedArticle; finalUrl?: string; isSummary?: boolean }
    | { ok: false; cause: ItemFailureCause; isTransient?: boolean };

async function loadPage(context: ServerContext, pageUrl: string): Promise<LoadResult> {
    try {
        const { bytes, url, headers } = await context.fetchUrl(pageUrl, {
            accept: PAGE_ACCEPT_HEADER,
        });
        const page = await context.extractionPool.runTask('extractPage', {
            bytes,
            url,
            contentType: headers.get('content-type'),
        });
        return page.ok ? { ...page, finalUrl: url } : page;
    } catch (error) {
        if (!(error instanceof FetchError)) throw error;
        return { ok: false, cause: error.failureCause, isTransient: error.isTransient };
    }
}

/** Distinguishes the entry's article from a cookie notice or a login page at its URL. */
function isPageOfEntry(page: ExtractedArticle, entryTexts: string[]): boolean {
    const pageTerms = new Set(listSearchTerms(getArticleText(page.tree)));
    return entryTexts.some((text) => {
        // Weighing terms by length discounts articles and prepositions in any language.
        const terms = listSearchTerms(text);
        const sharedTerms = terms.filter((term) => pageTerms.has(term));
        return sharedTerms.join('').length > terms.join('').length * MIN_SHARED_TERM_RATIO;
    });
}

/** Converts the supplied HTML. A summary is replaced by its page's text where that can be had. */
async function loadSuppliedArticle(
    context: ServerContext,
    item: Item,
    html: string,
): Promise<LoadResult> {
    const supplied = await context.extractionPool.runTask('extractFragment', {
        html,
        baseUrl: item.url,
        title: item.title,
    });
    const pageUrl = item.isDeferred ? null : item.url;
    if (!supplied.ok) return pageUrl ? loadPage(context, pageUrl) : supplied;
    if (!item.isSummary || supplied.value.wordCount > MAX_SUMMARY_WORD_COUNT) return supplied;

    const page = pageUrl ? await loadPage(context, pageUrl) : null;
    const hasFullText =
        page?.ok && isPageOfEntry(page.value, [item.title, getArticleText(supplied.value.tree)]);
    return hasFullText ? page : { ...supplied, isSummary: true };
}

/** Gets the item's article from its uploaded file, its supplied HTML or its page. */
export async function loadArticle(
    context: ServerContext,
    item: Item,
    suppliedHtml: string | null,
): Promise<LoadResult> {
    if (item.fileFormat) {
        const bytes = await readFile(getOriginalFilePath(context.config, item));
        return context.extractionPool.runTask('extractDocument', {
            bytes,
            format: item.fileFormat,
        });
    }
    if (suppliedHtml) return loadSuppliedArticle(context, item, suppliedHtml);
    return item.url ? loadPage(context, item.url) : { ok: false, cause: 'no_article' };
}
