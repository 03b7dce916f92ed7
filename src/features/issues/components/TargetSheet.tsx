import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { DeliveryTarget, IssuePreview } from '@/api/generated/schema';
import { getErrorMessage } from '@/api/getErrorMessage';
import { playHaptic } from '@/components/haptics';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import type { SheetProps } from '@/components/sheets/useSheet';
import { QueryFallback } from '@/components/states/QueryFallback';
import { useDevicesQuery } from '@/features/devices/hooks/deviceQueries';
import { TargetForm } from '@/features/issues/components/TargetForm';
import { formatIssueLength } from '@/features/issues/formatIssueLength';
import { useCreateIssueMutation } from '@/features/issues/hooks/issueMutations';
import { useIssuePreviewQuery } from '@/features/issues/hooks/issuePreviewQueries';
import { UnsyncedQueueError } from '@/features/issues/queueSync';
import { joinMetadata } from '@/i18n/formatters';

export function TargetSheet({ isOpen, onClose }: SheetProps): ReactElement {
    const { t } = useTranslation('issues');
    const navigation = useNavigation();
    const { data: preview } = useIssuePreviewQuery();
    const devicesQuery = useDevicesQuery();
    const createMutation = useCreateIssueMutation();

    function closeSheet(): void {
        if (createMutation.isError) createMutation.reset();
        onClose();
    }

    function openScreen(routeName: 'Devices' | 'IssueHistory'): void {
        closeSheet();
        navigation.navigate(routeName);
    }

    function createIssue(targets: DeliveryTarget[]): void {
        createMutation.mutate(targets, {
            onSuccess: () => {
                playHaptic('success');
                openScreen('IssueHistory');
            },
            onError: (error) => {
                if (!hasErrorCode(error, 'subscription_required')) return;
                // The API client has opened Paywall, which the sheet would cover.
                createMutation.reset();
                onClose();
            },
        });
    }

    function describeIssue({ title, itemCount, totalMinutes, omittedItems }: IssuePreview): string {
        return joinMetadata([
            title,
            formatIssueLength(itemCount, totalMinutes),
            omittedItems.length > 0 && t('targets.omittedCount', { count: omittedItems.length }),
        ]);
    }

    function describeError(error: Error): string {
        return error instanceof UnsyncedQueueError
            ? t('targets.unsyncedQueue')
            : getErrorMessage(error);
    }

    return (
        <BottomSheet
            isOpen={isOpen}
            onClose={closeSheet}
            title={t('targets.title')}
            subtitle={preview && describeIssue(preview)}
        >
            {devicesQuery.data ? (
                <TargetForm
                    devices={devicesQuery.data.devices}
                    isSubmitting={createMutation.isPending}
                    errorMessage={createMutation.error && describeError(createMutation.error)}
                    onSubmit={createIssue}
                    onOpenDevices={() => openScreen('Devices')}
                />
            ) : (
                <QueryFallback query={devicesQuery} />
            )}
        </BottomSheet>
    );
}
