import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated/schema';
import { copyText } from '@/components/copyText';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useSheet, type SheetProps } from '@/components/sheets/useSheet';
import { showToast } from '@/components/toast/showToast';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { useSubscriptionGate } from '@/features/billing/hooks/useSubscriptionGate';
import { getDeviceSubtitle } from '@/features/devices/deviceKinds';
import {
    useSendTestPageMutation,
    useUnlinkDeviceMutation,
} from '@/features/devices/hooks/deviceQueries';
import { useOpenLinkScreen } from '@/features/devices/hooks/useOpenLinkScreen';

interface DeviceMenuSheetProps extends SheetProps {
    device: Device;
}

export function DeviceMenuSheet({ device, ...sheetProps }: DeviceMenuSheetProps): ReactElement {
    const { t } = useTranslation('devices');
    const senderAddress = useAccountQuery().data?.senderAddress;
    const requireSubscription = useSubscriptionGate();
    const openLinkScreen = useOpenLinkScreen();
    const testMutation = useSendTestPageMutation();
    const unlinkMutation = useUnlinkDeviceMutation();
    const unlinkSheet = useSheet();
    const { kind, name } = device;
    const isMailIn = kind === 'mailin';

    function sendTestPage(): void {
        showToast({ message: t('deviceMenu.sendingTestPage') });
        testMutation.mutate(device, {
            onSuccess: () =>
                showToast({ message: t('deviceMenu.testPageSent', { name }), tone: 'success' }),
        });
    }

    const actions: (SheetAction | false)[] = [
        isMailIn && {
            label: t('deviceMenu.sendTestPage'),
            icon: Send,
            onPress: () => requireSubscription(sendTestPage),
        },
        isMailIn &&
            senderAddress !== undefined && {
                label: t('deviceMenu.copySender'),
                description: senderAddress,
                isDescriptionAddress: true,
                icon: Copy,
                onPress: () => copyText(senderAddress),
            },
        {
            label: t(`kinds.${kind}.relink`),
            icon: isMailIn ? Pencil : Link,
            onPress: () => openLinkScreen(kind),
        },
        {
            label: t('unlink.confirm'),
            icon: Unlink,
            isDestructive: true,
            onPress: unlinkSheet.open,
        },
    ];

    return (
        <>
            <ActionSheet
                {...sheetProps}
                title={name}
                subtitle={getDeviceSubtitle(device)}
                actions={actions}
            />
            <ConfirmSheet
                {...unlinkSheet.props}
                title={t('unlink.title', { name })}
                message={t('unlink.message')}
                confirmLabel={t('unlink.confirm')}
                isDestructive
                isLoading={unlinkMutation.isPending}
                onConfirm={() => unlinkMutation.mutate(device, { onSuccess: unlinkSheet.close })}
            />
        </>
    );
}
