import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { describeOperation } from '@/features/offline/describeOperation';
import {
    discardUnreadableOperations,
    loadOperations,
    removeOperation,
    retryFailedOperations,
} from '@/features/offline/operationQueue';
import { useOperationStore } from '@/features/offline/stores/operationStore';

/** Reports changes that the server refused or storage could not return. A save has its own row. */
export function SyncProblemNotice(): ReactElement {
    const { t } = useTranslation(['offline', 'common']);
    const sheet = useSheet();
    const isOnline = useIsOnline();
    const { operations, storageStatus } = useOperationStore();
    const isUnreadable = storageStatus === 'unreadable';
    const failedOperations = operations
        .filter((operation) => operation.type !== 'saveLink')
        .filter(({ status }) => status !== 'waiting');
    const count = failedOperations.length;
    const hasProblems = (isOnline && count > 0) || isUnreadable;

    // An automatic retry can succeed while the sheet is open.
    if (sheet.props.isOpen && !hasProblems) sheet.close();

    function retryChanges(): void {
        sheet.close();
        retryFailedOperations();
        if (isUnreadable) void loadOperations();
    }

    function discardChanges(): void {
        sheet.close();
        for (const { id } of failedOperations) void removeOperation(id);
        if (isUnreadable) void discardUnreadableOperations();
    }

    return (
        <>
            {hasProblems && (
                <Box paddingHorizontal="l" paddingBottom="s">
                    <Notice
                        tone="error"
                        icon={CloudAlert}
                        message={
                            count > 0 ? t('problems.failed', { count }) : t('problems.unreadable')
                        }
                        action={{ label: t('problems.review'), onPress: sheet.open }}
                    />
                </Box>
            )}
            <BottomSheet
                {...sheet.props}
                title={t('problems.title')}
                subtitle={t('problems.message')}
            >
                <RowGroup>
                    {failedOperations.map((operation) => (
                        <Row
                            key={operation.id}
                            title={describeOperation(operation)}
                            subtitle={'item' in operation ? operation.item.title : undefined}
                        />
                    ))}
                    {isUnreadable && <Row title={t('problems.unreadableChanges')} />}
                </RowGroup>
                <Box gap="s">
                    <Button label={t('common:actions.retry')} onPress={retryChanges} />
                    <Button label={t('problems.discard')} variant="text" onPress={discardChanges} />
                </Box>
            </BottomSheet>
        </>
    );
}
