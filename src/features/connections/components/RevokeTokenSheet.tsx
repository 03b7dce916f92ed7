import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssistantToken } from '@/api/generated/schema';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { SheetProps } from '@/components/sheets/useSheet';
import { showToast } from '@/components/toast/showToast';
import { useRevokeTokenMutation } from '@/features/connections/hooks/assistantTokenQueries';

interface RevokeTokenSheetProps extends SheetProps {
    token: AssistantToken;
}

export function RevokeTokenSheet({ token, ...sheetProps }: RevokeTokenSheetProps): ReactElement {
    const { t } = useTranslation('connections');
    const revokeToken = useRevokeTokenMutation();

    function handleRevoked(): void {
        sheetProps.onClose();
        showToast({ message: t('revoke.revoked'), tone: 'success' });
    }

    return (
        <ConfirmSheet
            {...sheetProps}
            title={t('revoke.title', { name: token.name })}
            message={t('revoke.message')}
            confirmLabel={t('revoke.confirm')}
            isDestructive
            isLoading={revokeToken.isPending}
            onConfirm={() => revokeToken.mutate(token.id, { onSuccess: handleRevoked })}
        />
    );
}
