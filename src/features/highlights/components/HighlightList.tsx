import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { useContentBottomInset } from '@/components/screen/ScreenBody';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import { NextPageFooter } from '@/components/states/NextPageFooter';
import { RowGroupSkeleton } from '@/components/states/RowGroupSkeleton';
import { ArticleHeading } from '@/features/highlights/components/ArticleHeading';
import { HighlightCard } from '@/features/highlights/components/HighlightCard';
import type { HighlightedArticlesQuery } from '@/features/highlights/hooks/highlightQueries';
import type { ArticleHighlights, LocalHighlight } from '@/features/highlights/pendingHighlights';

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

    const nextPageFooter = (
        <Box padding="l">
            <NextPageFooter
                skeleton={<RowGroupSkeleton rowCount={1} />}
                hasError={query.isFetchNextPageError}
                onRetry={query.loadNextPage}
            />
        </Box>
    );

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
            ListFooterComponent={query.hasNextPage ? nextPageFooter : null}
            // A refresh puts newly highlighted articles first, where they must be visible.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingBottom }}
        />
    );
}
