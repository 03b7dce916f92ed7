import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import type { Item } from '@/api/generated/schema';
import { useContentBottomInset } from '@/components/screen/ScreenBody';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import { useScrollDivider } from '@/components/screen/useScrollDivider';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { Skeleton } from '@/components/states/Skeleton';
import { CONTENTS_CARD_HEIGHT, ContentsCard } from '@/features/issues/components/ContentsCard';
import { EmptyQueue } from '@/features/issues/components/EmptyQueue';
import { QueueList } from '@/features/issues/components/QueueList';
import { useIssuePreviewQuery } from '@/features/issues/hooks/issuePreviewQueries';
import { listQueueActions } from '@/features/issues/queueActions';
import { getSourceLabel } from '@/features/items/itemText';
import { ScheduleRow } from '@/features/schedule/components/ScheduleRow';
import { invalidateSchedule } from '@/features/schedule/hooks/scheduleQueries';
import { useAppTheme } from '@/theme/theme';

interface IssueDraftProps {
    items: Item[];
    onRefreshItems: () => Promise<unknown>;
}

/** The body of the Issue tab: the cover and contents, the schedule and the queue. */
export function IssueDraft({ items, onRefreshItems }: IssueDraftProps): ReactElement {
    const { t } = useTranslation('issues');
    const { spacing } = useAppTheme();
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const previewQuery = useIssuePreviewQuery();
    const menu = useSheet<Item>();
    const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
    const paddingBottom = useContentBottomInset();
    const { divider, updateDivider } = useScrollDivider();
    const refreshControl = useRefreshControl(() =>
        Promise.all([onRefreshItems(), previewQuery.refetch(), invalidateSchedule(queryClient)]),
    );
    const hasItems = items.length > 0;

    function listMenuActions(item: Item): SheetAction[] {
        const openReader = (): void => navigation.navigate('Reader', { itemId: item.id });
        return [
            { label: t('queue.read'), icon: BookOpen, onPress: openReader },
            ...listQueueActions(item, items),
        ];
    }

    return (
        <>
            {divider}
            <Animated.ScrollView
                ref={scrollViewRef}
                onScroll={updateDivider}
                refreshControl={refreshControl}
                contentContainerStyle={{
                    flexGrow: 1,
                    gap: spacing.m,
                    paddingHorizontal: spacing.l,
                    paddingBottom,
                }}
            >
                {hasItems && previewQuery.isLoading && (
                    <Skeleton height={CONTENTS_CARD_HEIGHT} borderRadius="card" />
                )}
                {hasItems && previewQuery.data && <ContentsCard preview={previewQuery.data} />}
                <ScheduleRow />
                {hasItems ? (
                    <QueueList
                        items={items}
                        scrollViewRef={scrollViewRef}
                        onPressItem={menu.open}
                    />
                ) : (
                    <EmptyQueue />
                )}
            </Animated.ScrollView>
            {menu.value && (
                <ActionSheet
                    {...menu.props}
                    title={menu.value.title}
                    subtitle={getSourceLabel(menu.value)}
                    actions={listMenuActions(menu.value)}
                />
            )}
        </>
    );
}
