import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Issue } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { useSheet } from '@/components/sheets/useSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryState } from '@/components/states/QueryState';
import { useDevicesQuery } from '@/features/devices/hooks/deviceQueries';
import { IssueCardSkeleton } from '@/features/issues/components/IssueCardSkeleton';
import { IssueHistoryList } from '@/features/issues/components/IssueHistoryList';
import { IssueMenuSheet } from '@/features/issues/components/IssueMenuSheet';
import { useIssueHistoryQuery } from '@/features/issues/hooks/issueHistoryQueries';

const skeleton = (
    <Box gap="m">
        <IssueCardSkeleton />
        <IssueCardSkeleton />
        <IssueCardSkeleton />
    </Box>
);

export function IssueHistoryScreen(): ReactElement {
    const { t } = useTranslation('issues');
    const navigation = useNavigation();
    const historyQuery = useIssueHistoryQuery();
    const devices = useDevicesQuery().data?.devices ?? [];
    const menu = useSheet<Issue>();

    const emptyState = (
        <ScrollBody onRefresh={historyQuery.refetch}>
            <EmptyState
                icon={LibraryBig}
                title={t('issueHistory.emptyTitle')}
                message={t('issueHistory.emptyMessage')}
                action={{
                    label: t('issueHistory.emptyAction'),
                    onPress: () => navigation.navigate('Tabs', { screen: 'Issue' }, { pop: true }),
                }}
            />
        </ScrollBody>
    );

    return (
        <StackScreen title={t('issueHistory.title')}>
            <QueryState query={historyQuery} skeleton={skeleton}>
                {(issues) =>
                    issues.length > 0 ? (
                        <IssueHistoryList query={historyQuery} onOpenMenu={menu.open} />
                    ) : (
                        emptyState
                    )
                }
            </QueryState>
            {menu.value && <IssueMenuSheet {...menu.props} issue={menu.value} devices={devices} />}
        </StackScreen>
    );
}
