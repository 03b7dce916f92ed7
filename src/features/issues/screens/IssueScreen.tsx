import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { TabScreen } from '@/components/screen/TabScreen';
import { useSheet } from '@/components/sheets/useSheet';
import { QueryState } from '@/components/states/QueryState';
import { RowGroupSkeleton } from '@/components/states/RowGroupSkeleton';
import { Skeleton } from '@/components/states/Skeleton';
import { BuildButton } from '@/features/issues/components/BuildButton';
import { CONTENTS_CARD_HEIGHT } from '@/features/issues/components/ContentsCard';
import { IssueDraft } from '@/features/issues/components/IssueDraft';
import { TargetSheet } from '@/features/issues/components/TargetSheet';
import { formatIssueLength } from '@/features/issues/formatIssueLength';
import { useIssuePreviewQuery } from '@/features/issues/hooks/issuePreviewQueries';
import { sumMinutes } from '@/features/issues/sumMinutes';
import { useQueueQuery } from '@/features/items/hooks/queueQueries';

const skeleton = (
    <Box gap="m">
        <Skeleton height={CONTENTS_CARD_HEIGHT} borderRadius="card" />
        <RowGroupSkeleton />
    </Box>
);

export function IssueScreen(): ReactElement {
    const { t } = useTranslation('issues');
    const navigation = useNavigation();
    const queueQuery = useQueueQuery();
    const title = useIssuePreviewQuery().data?.title ?? t('issue.title');
    const targetSheet = useSheet();
    const items = queueQuery.data?.items ?? [];
    const hasItems = items.length > 0;
    const hasReadyItem = items.some(({ status }) => status === 'ready');
    const summary = hasItems
        ? formatIssueLength(items.length, sumMinutes(items))
        : t('issue.nothingQueued');
    const mainAction = hasItems ? (
        <BuildButton hasReadyItem={hasReadyItem} onPress={targetSheet.open} />
    ) : (
        <Button
            label={t('queue.emptyAction')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Inbox' })}
        />
    );

    return (
        <TabScreen
            title={title}
            subtitle={queueQuery.data && summary}
            actions={
                <IconButton
                    icon={History}
                    accessibilityLabel={t('issueHistory.title')}
                    onPress={() => navigation.navigate('IssueHistory')}
                />
            }
            footer={queueQuery.data && mainAction}
        >
            <QueryState query={queueQuery} skeleton={skeleton}>
                {() => <IssueDraft items={items} onRefreshItems={queueQuery.refetch} />}
            </QueryState>
            <TargetSheet {...targetSheet.props} />
        </TabScreen>
    );
}
