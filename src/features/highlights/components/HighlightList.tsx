import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useContentBottomInset } from '@/components/screen/ScreenBody';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import { ArticleHeading } from '@/features/highlights/components/ArticleHeading';
import { HighlightCard } from '@/features/highlights/components/HighlightCard';
import type { HighlightedArticlesQuery } from '@/features/highlights/hooks/highlightQueries';
import type { ArticleHighlights, LocalHighlight } from '@/features/highlights/pendingHighlights';
import { NextPageFooter } from '@/features/inbox/components/NextPageFooter';

interface HighlightListProps {
    articles: ArticleHighlights[];
    query: HighlightedArticlesQuery;
    onEdit: (highlight: LocalHighlight) => void;
}

function isArticle(row: ArticleHighlights | LocalHighlight): row is ArticleHighlights {
    return 'highlights' in row;
}

export function HighlightList({ articles, query, onEdit }: HighlightListProps): ReactElement {
    const paddingBottom = useContentBottomInset();
    const refreshControl = useRefreshControl(query.refetch);

    return (
        <FlashList
            data={articles.flatMap((article) => [article, ...article.highlights])}
            keyExtractor={(row) => (isArticle(row) ? row.itemId : row.id)}
            getItemType={(row) => (isArticle(row) ? 'article' : 'highlight')}
            renderItem={({ item: row }) =>
                isArticle(row) ? (
                    <ArticleHeading article={row} />
                ) : (
                    <HighlightCard highlight={row} onEdit={onEdit} />
                )
            }
            onEndReached={query.hasNextPage ? query.loadNextPage : undefined}
            ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : null}
            // A refresh puts newly highlighted articles first, where they must be visible.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingBottom }}
        />
    );
}
