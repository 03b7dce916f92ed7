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
import { useFormError } from '@/components/useFormError';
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
    const [errorMessage, setErrorMessage] = useFormError(isOpen);

    function closeSheet(): void {
        setErrorMessage(null);
        onClose();
    }

    function openScreen(routeName: 'Devices' | 'IssueHistory'): void {
        closeSheet();
        navigation.navigate(routeName);
    }

    function confirmIssue(): void {
        playHaptic('success');
        openScreen('IssueHistory');
    }

    function showError(error: unknown): void {
        // The API client has opened Paywall, which the sheet would cover.
        if (hasErrorCode(error, 'subscription_required')) onClose();
        else if (error instanceof UnsyncedQueueError) setErrorMessage(t('targets.unsyncedQueue'));
        else setErrorMessage(getErrorMessage(error));
    }

    function createIssue(targets: DeliveryTarget[]): void {
        setErrorMessage(null);
        createMutation.mutateAsync(targets, { onSuccess: confirmIssue }).catch(showError);
    }

    function describeIssue({ title, itemCount, totalMinutes, omittedItems }: IssuePreview): string {
        return joinMetadata([
            title,
            formatIssueLength(itemCount, totalMinutes),
            omittedItems.length > 0 && t('targets.omittedCount', { count: omittedItems.length }),
        ]);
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
                    errorMessage={errorMessage}
                    onSubmit={createIssue}
                    onOpenDevices={() => openScreen('Devices')}
                />
            ) : (
                <QueryFallback query={devicesQuery} />
            )}
        </BottomSheet>
    );
}
