import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '@/api/generated/schema';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { SheetProps } from '@/components/sheets/useSheet';
import { showToast } from '@/components/toast/showToast';
import {
    useRemoveSourceMutation,
    type RemovalKind,
} from '@/features/sources/hooks/sourceMutations';

interface RemoveSourceSheetProps extends SheetProps {
    source: Source;
    kind: RemovalKind;
}

export function RemoveSourceSheet({
    source: { id, title },
    kind,
    ...sheetProps
}: RemoveSourceSheetProps): ReactElement {
    const { t } = useTranslation('sources');
    const removeMutation = useRemoveSourceMutation(id);

    function finishRemoval(): void {
        sheetProps.onClose();
        showToast({ message: t(`removal.${kind}.success`, { title }), tone: 'success' });
    }

    return (
        <ConfirmSheet
            {...sheetProps}
            title={t(`removal.${kind}.title`, { title })}
            message={t(`removal.${kind}.message`)}
            confirmLabel={t(`removal.${kind}.action`)}
            isDestructive
            isLoading={removeMutation.isPending}
            onConfirm={() => removeMutation.mutate(kind, { onSuccess: finishRemoval })}
        />
    );
}
