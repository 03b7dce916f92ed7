import type { HighlightedArticle, HighlightInput } from '@/api/generated/schema';
import type { Operation } from '@/features/offline/operations';

/** A highlight that is on the server, or waiting to be sent to it. */
export interface LocalHighlight extends HighlightInput {
    id: string;
}

export interface ArticleHighlights extends Omit<
    HighlightedArticle,
    'highlights' | 'lastHighlightedAt'
> {
    highlights: LocalHighlight[];
}

/** Returns the highlights that the item will have once `operations` are sent, in reading order. */
export function applyHighlightOperations(
    itemId: string,
    highlights: LocalHighlight[],
    operations: Operation[],
): LocalHighlight[] {
    const highlightsById = new Map(highlights.map((highlight) => [highlight.id, highlight]));

    for (const operation of operations) {
        if (operation.type === 'deleteHighlight') {
            highlightsById.delete(operation.highlightId);
        } else if (operation.type === 'saveHighlight' && operation.highlight.itemId === itemId) {
            highlightsById.set(operation.highlightId, {
                ...operation.highlight,
                id: operation.highlightId,
            });
        }
    }

    return [...highlightsById.values()].sort(
        (first, second) =>
            first.startBlockIndex - second.startBlockIndex ||
            first.startOffset - second.startOffset,
    );
}

/** Returns the ids of the items that have a highlight to save, most recent first. */
export function listPendingItemIds(operations: Operation[]): string[] {
    const itemIds = operations.flatMap((operation) =>
        operation.type === 'saveHighlight' ? operation.highlight.itemId : [],
    );
    return [...new Set(itemIds.reverse())];
}
