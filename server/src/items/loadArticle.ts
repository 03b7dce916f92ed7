import { getArticleText } from '../articles/articleText.js';
import type { ExtractedArticle } from '../extraction/extractionTasks.js';
import { FetchError } from '../fetching/fetchError.js';
import { listSearchTerms } from '../search/searchTerms.js';
import type { ServerContext } from '../serverContext.js';
import { catchResourceLimitError } from '../workers/processPool.js';
import { extractStoredContent } from './extractStoredContent.js';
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
        page?.ok && isPageOfEntry(page.value, [item.title, getArticleText(summary.tree)]);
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
    if (!stored.ok) return item.url && !item.isDeferred ? loadPage(context, item.url) : stored;

    const isSummary = item.isSummary && stored.value.wordCount <= MAX_SUMMARY_WORD_COUNT;
    return isSummary ? expandSummary(context, item, stored.value) : stored;
}
