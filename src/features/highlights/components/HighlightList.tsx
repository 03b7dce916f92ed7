import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { NextPageFooter } from '@/components/states/NextPageFooter';
import { VirtualList } from '@/components/VirtualList';
import { ArticleHeading } from '@/features/highlights/components/ArticleHeading';
import { HighlightCard } from '@/features/highlights/components/HighlightCard';
import { HighlightListSkeleton } from '@/features/highlights/components/HighlightListSkeleton';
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
    const nextPageFooter = (
        <Box padding="l">
            <NextPageFooter
                skeleton={<HighlightListSkeleton />}
                hasError={query.isFetchNextPageError}
                onRetry={query.loadNextPage}
            />
        </Box>
    );

    return (
        <VirtualList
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
            onRefresh={query.refetch}
        />
    );
}
