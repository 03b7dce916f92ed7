import { eq } from 'drizzle-orm';
import { getArticleText } from '../articles/articleText.js';
import { PLACEHOLDER_TITLE } from '../articles/placeholderTitle.js';
import { calculateMinutes } from '../articles/readingTime.js';
import { renderArticleHtml } from '../articles/renderArticleHtml.js';
import type { ExtractedArticle } from '../extraction/extractionTasks.js';
import { storeArticleImages } from '../images/storeArticleImages.js';
import { indexItems } from '../search/searchIndex.js';
import type { ServerContext } from '../serverContext.js';
import { normalizeItemLabels } from './insertItems.js';
import { matchProcessingItem } from './itemConditions.js';
import { itemContents, items, type Item } from './itemTables.js';

function mergeMetadata(item: Item, article: ExtractedArticle): Partial<Item> {
    // A feed's own title and name are more reliable than those extracted from the page.
    const isFromSource = item.origin === 'feed' || item.origin === 'newsletter';
    const keepsTitle = isFromSource && item.title !== PLACEHOLDER_TITLE;
    return {
        ...normalizeItemLabels({
            title: keepsTitle ? item.title : (article.title ?? item.title),
            sourceTitle: isFromSource ? item.sourceTitle : (article.siteName ?? item.sourceTitle),
            author: item.author ?? article.author,
        }),
        language: article.language ?? item.language,
        publishedAt: item.publishedAt ?? article.publishedAt,
        pdfPageCount: item.fileFormat === 'pdf' ? article.pdfPageCount : null,
        wordCount: article.wordCount,
        minutes: calculateMinutes(article.wordCount),
        isSummary: item.isSummary,
    };
}

/**
 * Stores `article` with its images as the content of a processing item, which becomes ready.
 * A deferred item gets only its reading time and its searchable text.
 */
export async function completeItem(
    context: ServerContext,
    item: Item,
    article: ExtractedArticle,
): Promise<void> {
    const stored = item.isDeferred ? null : await storeArticleImages(context, item, article);
    const text = getArticleText(article.tree);

    await context.database.transaction(async (transaction) => {
        const [readyItem] = await transaction
            .update(items)
            .set({
                ...mergeMetadata(item, article),
                thumbnailImageId: stored?.thumbnailImageId,
                status: 'ready',
            })
            .where(matchProcessingItem(item))
            .returning();
        if (!readyItem) return;

        const content = stored
            ? { text, html: renderArticleHtml(stored.tree), suppliedHtml: null }
            : { text };
        await transaction.update(itemContents).set(content).where(eq(itemContents.itemId, item.id));
        await indexItems(transaction, [{ ...readyItem, text }]);
    });
}
