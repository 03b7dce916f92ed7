import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { copyText } from '@/components/copyText';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { PendingSaveRow } from '@/features/inbox/components/PendingSaveRow';
import { formatLink } from '@/features/items/itemText';
import { discardPendingSave, queueSavedLink } from '@/features/items/saveLink';
import { retryFailedOperations } from '@/features/offline/operationQueue';
import type { PendingSave } from '@/features/offline/operations';

interface PendingSaveListProps {
    saves: PendingSave[];
}

/** The links that have not reached the server, with their menu. */
export function PendingSaveList({ saves }: PendingSaveListProps): ReactElement {
    const { t } = useTranslation(['offline', 'inbox', 'common']);
    const menu = useSheet<PendingSave>();
    const isMenuSavePending = saves.some(({ id }) => id === menu.value?.id);

    function listActions(save: PendingSave): (SheetAction | false)[] {
        return [
            save.status === 'failed' && {
                label: t('common:actions.retry'),
                icon: RotateCw,
                onPress: retryFailedOperations,
            },
            !save.queue && {
                label: t('inbox:commands.queue.label'),
                icon: ListPlus,
                onPress: () => void queueSavedLink(save),
            },
            { label: t('pendingSave.copy'), icon: Copy, onPress: () => copyText(save.url) },
            {
                label: t('pendingSave.discard'),
                icon: Trash,
                isDestructive: true,
                onPress: () => void discardPendingSave(save),
            },
        ];
    }

    return (
        <>
            {saves.map((save) => (
                <PendingSaveRow key={save.id} save={save} onOpenMenu={() => menu.open(save)} />
            ))}
            {menu.value && (
                <ActionSheet
                    isOpen={menu.props.isOpen && isMenuSavePending}
                    onClose={menu.close}
                    title={formatLink(menu.value.url)}
                    subtitle={t(
                        menu.value.status === 'failed'
                            ? 'pendingSave.failedMessage'
                            : 'pendingSave.waitingMessage',
                    )}
                    actions={listActions(menu.value)}
                />
            )}
        </>
    );
}
