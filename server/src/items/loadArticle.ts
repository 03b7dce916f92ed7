import { getArticleText } from '../articles/articleText.js';
import type { ExtractedArticle } from '../extraction/extractionTasks.js';
import { FetchError } from '../fetching/fetchError.js';
import { findRefreshUrl } from '../fetching/findRefreshUrl.js';
import type { FetchedResource } from '../fetching/urlFetcher.js';
import { listSearchTerms } from '../search/searchTerms.js';
import type { ServerContext } from '../serverContext.js';
import { catchResourceLimitError } from '../workers/processPool.js';
import { extractStoredContent } from './extractStoredContent.js';
import type { Item, ItemFailureCause } from './itemTables.js';

const PAGE_HEADERS = { accept: 'text/html,application/xhtml+xml,application/pdf;q=0.9,*/*;q=0.8' };
/** Many feeds put the whole article in their summary field. */
const MAX_SUMMARY_WORD_COUNT = 400;
const MIN_SHARED_TERM_RATIO = 0.5;
/** A page with fewer words, relative to the summary, is the excerpt in front of a paywall. */
const MIN_PAGE_WORD_RATIO = 0.8;

export type LoadResult =
    | { ok: true; value: ExtractedArticle; finalUrl?: string; isSummary?: boolean }
    | { ok: false; cause: ItemFailureCause; isTransient?: boolean };

async function extractResource(
    { extractionPool }: ServerContext,
    { bytes, url, headers }: FetchedResource,
): Promise<LoadResult> {
    const contentType = headers.get('content-type');
    const page = await extractionPool.runTask('extractPage', { bytes, url, contentType });
    return page.ok ? { ...page, finalUrl: url } : page;
}

async function loadPage(context: ServerContext, pageUrl: string): Promise<LoadResult> {
    try {
        const resource = await context.fetchUrl(pageUrl, PAGE_HEADERS);
        const page = await extractResource(context, resource);
        // Link shorteners and static sites redirect with a page in place of a status.
        const refreshUrl = page.ok ? null : findRefreshUrl(resource);
        if (!refreshUrl) return page;
        return await extractResource(context, await context.fetchUrl(refreshUrl, PAGE_HEADERS));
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

/** Returns the full text from the entry's page or, if that fails, the summary. */
async function expandSummary(
    context: ServerContext,
    item: Item,
    summary: ExtractedArticle,
): Promise<LoadResult> {
    const page =
        item.url && !item.isDeferred
            ? await catchResourceLimitError(loadPage(context, item.url))
            : null;
    const hasFullText =
        page?.ok &&
        page.value.wordCount >= summary.wordCount * MIN_PAGE_WORD_RATIO &&
        isPageOfEntry(page.value, [item.title, getArticleText(summary.tree)]);
    return hasFullText ? page : { ok: true, value: summary, isSummary: true };
}

/** Gets the item's article from its stored content or from its page. */
export async function loadArticle(
    context: ServerContext,
    item: Item,
    suppliedHtml: string | null,
): Promise<LoadResult> {
    const stored = await extractStoredContent(context, item, suppliedHtml);
    if (!stored) return item.url ? loadPage(context, item.url) : { ok: false, cause: 'no_article' };
    const hasContent = stored.ok && stored.value.tree.blocks.length > 0;
    if (!hasContent) return item.url && !item.isDeferred ? loadPage(context, item.url) : stored;

    const isSummary = item.isSummary && stored.value.wordCount <= MAX_SUMMARY_WORD_COUNT;
    return isSummary ? expandSummary(context, item, stored.value) : stored;
}
