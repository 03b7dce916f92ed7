import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useSheet } from '@/components/sheets/useSheet';

interface DiscardChangesGuardProps {
    hasChanges: boolean;
}

/** Asks before the screen is removed, whether by its back button, a swipe or Android's back. */
export function DiscardChangesGuard({ hasChanges }: DiscardChangesGuardProps): ReactElement {
    const { t } = useTranslation('schedule');
    const navigation = useNavigation();
    const sheet = useSheet<NavigationAction>();

    usePreventRemove(hasChanges, ({ data }) => sheet.open(data.action));

    function discardChanges(): void {
        sheet.close();
        if (sheet.value) navigation.dispatch(sheet.value);
    }

    return (
        <ConfirmSheet
            {...sheet.props}
            title={t('discard.title')}
            message={t('discard.message')}
            confirmLabel={t('discard.confirm')}
            cancelLabel={t('discard.cancel')}
            isDestructive
            onConfirm={discardChanges}
        />
    );
}
