import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryState } from '@/components/states/QueryState';
import { Skeleton } from '@/components/states/Skeleton';
import { ImportFailureList } from '@/features/library/components/ImportFailureList';
import { ImportSummaryCard } from '@/features/library/components/ImportSummaryCard';
import { useImportQuery } from '@/features/library/hooks/importQueries';
import { isRunning } from '@/features/library/importProgress';
import type { RootScreenProps } from '@/navigation/routes';

export function ImportProgressScreen({
    navigation,
    route,
}: RootScreenProps<'ImportProgress'>): ReactElement {
    const { t } = useTranslation('library');
    const importQuery = useImportQuery(route.params.importId);
    const targetTab = importQuery.data?.format === 'opml' ? 'Sources' : 'Inbox';

    const footer = importQuery.data && (
        <Button
            label={t(`importProgress.openTab.${targetTab}`)}
            variant={isRunning(importQuery.data) ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('Tabs', { screen: targetTab }, { pop: true })}
        />
    );

    return (
        <StackScreen title={t('importProgress.title')} footer={footer}>
            <QueryState
                query={importQuery}
                skeleton={<Skeleton height={200} borderRadius="card" />}
            >
                {(libraryImport) => (
                    <ScrollBody>
                        <ImportSummaryCard libraryImport={libraryImport} />
                        {libraryImport.failedCount > 0 && (
                            <ImportFailureList
                                failures={libraryImport.failures}
                                failedCount={libraryImport.failedCount}
                            />
                        )}
                    </ScrollBody>
                )}
            </QueryState>
        </StackScreen>
    );
}
