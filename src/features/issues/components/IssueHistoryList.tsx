import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Issue } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { NextPageFooter } from '@/components/states/NextPageFooter';
import { VirtualList } from '@/components/VirtualList';
import { IssueCard } from '@/features/issues/components/IssueCard';
import { IssueCardSkeleton } from '@/features/issues/components/IssueCardSkeleton';
import { PushPrompt } from '@/features/push/components/PushPrompt';
import { useAppTheme } from '@/theme/theme';

interface IssueHistoryListProps {
    query: UseInfiniteQueryResult<Issue[]>;
    onOpenMenu: (issue: Issue) => void;
}

export function IssueHistoryList({ query, onOpenMenu }: IssueHistoryListProps): ReactElement {
    const { spacing } = useAppTheme();

    function loadNextPage(): void {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    }

    const nextPageFooter = (
        <NextPageFooter
            skeleton={<IssueCardSkeleton />}
            hasError={query.isFetchNextPageError}
            onRetry={loadNextPage}
        />
    );

    return (
        <VirtualList
            data={query.data}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
                <Box gap="m" paddingBottom="m">
                    <IssueCard issue={item} onOpenMenu={onOpenMenu} />
                    {index === 0 && <PushPrompt location="history" />}
                </Box>
            )}
            ListFooterComponent={query.hasNextPage ? nextPageFooter : null}
            onEndReached={loadNextPage}
            onRefresh={query.refetch}
            contentContainerStyle={{ paddingTop: spacing.xs, paddingHorizontal: spacing.l }}
        />
    );
}
