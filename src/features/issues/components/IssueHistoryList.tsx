import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Issue } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { useContentBottomInset } from '@/components/screen/ScreenBody';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import { NextPageFooter } from '@/components/states/NextPageFooter';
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
    const paddingBottom = useContentBottomInset();
    const refreshControl = useRefreshControl(query.refetch);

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
        <FlashList
            data={query.data}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
                <Box gap="m" paddingBottom="m">
                    <IssueCard issue={item} onOpenMenu={onOpenMenu} />
                    {index === 0 && <PushPrompt location="history" />}
                </Box>
            )}
            // By default FlashList would keep a new first issue above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            ListFooterComponent={query.hasNextPage ? nextPageFooter : null}
            onEndReached={loadNextPage}
            refreshControl={refreshControl}
            contentContainerStyle={{
                paddingTop: spacing.xs,
                paddingHorizontal: spacing.l,
                paddingBottom,
            }}
        />
    );
}
