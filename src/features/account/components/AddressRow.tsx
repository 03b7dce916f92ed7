import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyField } from '@/components/CopyField';
import { CopyRow } from '@/components/CopyRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast/showToast';
import { useReplaceAddressMutation } from '@/features/account/hooks/accountMutations';

interface AddressRowProps {
    address: string;
}

export function AddressRow({ address }: AddressRowProps): ReactElement {
    const { t } = useTranslation('account');
    const addressSheet = useSheet();
    const confirmSheet = useSheet();
    const replaceAddress = useReplaceAddressMutation();

    function openConfirmation(): void {
        addressSheet.close();
        confirmSheet.open();
    }

    function showNewAddress(): void {
        confirmSheet.close();
        addressSheet.open();
        showToast({ message: t('address.replaced'), tone: 'success' });
    }

    return (
        <>
            <CopyRow
                title={t('address.title')}
                value={address}
                label={t('address.copyLabel')}
                tile={Mail}
                onPress={addressSheet.open}
            />
            <BottomSheet {...addressSheet.props} title={t('address.title')}>
                <Text color="onSurfaceVariant">{t('address.message')}</Text>
                <CopyField label={t('address.copyLabel')} value={address} />
                <RowGroup>
                    <Row
                        title={t('address.replace')}
                        subtitle={t('address.replaceHint')}
                        tile={RefreshCw}
                        onPress={openConfirmation}
                    />
                </RowGroup>
            </BottomSheet>
            <ConfirmSheet
                {...confirmSheet.props}
                title={t('address.confirmTitle')}
                message={t('address.confirmMessage')}
                confirmLabel={t('address.confirm')}
                isDestructive
                isLoading={replaceAddress.isPending}
                onConfirm={() => replaceAddress.mutate(undefined, { onSuccess: showNewAddress })}
            />
        </>
    );
}
