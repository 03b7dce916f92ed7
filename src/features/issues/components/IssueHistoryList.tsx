import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { Issue } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Notice } from '@/components/Notice';
import { useContentBottomInset } from '@/components/screen/ScreenBody';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import { IssueCard } from '@/features/issues/components/IssueCard';
import { IssueCardSkeleton } from '@/features/issues/components/IssueCardSkeleton';
import { PushPrompt } from '@/features/push/components/PushPrompt';
import { useAppTheme } from '@/theme/theme';

interface IssueHistoryListProps {
    query: UseInfiniteQueryResult<Issue[]>;
    onOpenMenu: (issue: Issue) => void;
}

export function IssueHistoryList({ query, onOpenMenu }: IssueHistoryListProps): ReactElement {
    const { t } = useTranslation(['issues', 'common']);
    const { spacing } = useAppTheme();
    const isOnline = useIsOnline();
    const paddingBottom = useContentBottomInset();
    const refreshControl = useRefreshControl(query.refetch);

    function loadNextPage(): void {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    }

    function renderNextPageStatus(): ReactElement {
        if (!isOnline) {
            return <Notice icon={CloudOff} message={t('issueHistory.nextPageOffline')} />;
        }
        if (!query.isFetchNextPageError) return <IssueCardSkeleton />;

        const retryAction = { label: t('common:actions.retry'), onPress: loadNextPage };
        return (
            <Notice tone="error" message={t('issueHistory.nextPageFailed')} action={retryAction} />
        );
    }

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
            ListFooterComponent={query.hasNextPage ? renderNextPageStatus() : null}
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
