import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { Device, Issue } from '@/api/generated/schema';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import type { SheetProps } from '@/components/sheets/useSheet';
import { hideToast, showToast } from '@/components/toast/showToast';
import { DEVICE_ICONS } from '@/features/devices/deviceKinds';
import { formatIssueLength } from '@/features/issues/formatIssueLength';
import {
    useReturnItemsMutation,
    useShareIssueMutation,
    type IssueFormat,
} from '@/features/issues/hooks/issueMutations';
import { useResendIssue } from '@/features/issues/hooks/useResendIssue';

const ICON_BY_FORMAT = { epub: BookOpen, pdf: FileText };

interface IssueMenuSheetProps extends SheetProps {
    issue: Issue;
    devices: Device[];
}

export function IssueMenuSheet({
    issue,
    devices,
    ...sheetProps
}: IssueMenuSheetProps): ReactElement {
    const { t } = useTranslation(['issues', 'common']);
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const resendIssue = useResendIssue();
    const shareMutation = useShareIssueMutation();
    const returnMutation = useReturnItemsMutation();

    function createSendAction(device: Device): SheetAction {
        const hasDelivery = issue.deliveries.some(({ target }) => target === device.kind);
        return {
            label: t(hasDelivery ? 'issueMenu.sendAgain' : 'issueMenu.send', { name: device.name }),
            icon: Send,
            onPress: () => resendIssue(issue, device),
        };
    }

    function createShareAction(format: IssueFormat): SheetAction | false {
        const fileName = issue.fileNames?.[format];
        if (!fileName) return false;
        return {
            label: t(`issueMenu.share.${format}`),
            icon: ICON_BY_FORMAT[format],
            onPress: () => {
                showToast({ message: t('issueMenu.preparingFile') });
                shareMutation.mutate(
                    { issueId: issue.id, format, fileName },
                    { onSuccess: hideToast },
                );
            },
        };
    }

    function returnItems(): void {
        returnMutation.mutate(issue, {
            onSuccess: ({ returnedCount }) =>
                showToast({ message: t('issueMenu.returned', { count: returnedCount }) }),
        });
    }

    const actions: (SheetAction | false)[] = [
        ...devices.map(createSendAction),
        devices.length === 0 && {
            label: t('targets.linkDevice'),
            icon: DEVICE_ICONS.mailin,
            onPress: () => navigation.navigate('Devices'),
        },
        createShareAction('epub'),
        createShareAction('pdf'),
        { label: t('issueMenu.returnItems'), icon: ArchiveRestore, onPress: returnItems },
    ];

    return (
        <ActionSheet
            {...sheetProps}
            title={issue.title}
            subtitle={
                isOnline
                    ? formatIssueLength(issue.itemCount, issue.totalMinutes)
                    : t('common:offline.needsConnection')
            }
            actions={actions.map((action) => action && { ...action, isDisabled: !isOnline })}
        />
    );
}
