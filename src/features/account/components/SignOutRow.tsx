import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { useSignOutMutation } from '@/features/auth/hooks/authMutations';
import { usePendingSaveCount } from '@/features/offline/stores/operationStore';

export function SignOutRow(): ReactElement {
    const { t } = useTranslation('account');
    const sheet = useSheet();
    const signOut = useSignOutMutation();
    const pendingSaveCount = usePendingSaveCount();
    const hasPendingSaves = pendingSaveCount > 0;

    return (
        <>
            <Row title={t('signOut.label')} tile={LogOut} hasChevron={false} onPress={sheet.open} />
            <ConfirmSheet
                {...sheet.props}
                title={t('signOut.title')}
                message={
                    hasPendingSaves
                        ? t('signOut.pendingMessage', { count: pendingSaveCount })
                        : t('signOut.message')
                }
                confirmLabel={t(hasPendingSaves ? 'signOut.confirmPending' : 'signOut.confirm')}
                isDestructive={hasPendingSaves}
                isLoading={signOut.isPending}
                onConfirm={signOut.mutate}
            />
        </>
    );
}
