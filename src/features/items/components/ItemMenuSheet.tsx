import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/generated/schema';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useSheet, type SheetProps } from '@/components/sheets/useSheet';
import { deleteItem, retryItem } from '@/features/items/itemActions';
import {
    getArchiveCommand,
    getQueueCommand,
    getReadCommand,
    type ItemCommand,
} from '@/features/items/itemCommands';
import { getFailureMessage, getSourceLabel } from '@/features/items/itemText';
import { hasOriginal, openOriginal } from '@/features/items/openOriginal';
import { useServices } from '@/services/ServicesProvider';

interface ItemMenuSheetProps extends SheetProps {
    item: Item;
    /** Listed before the item's own actions. */
    extraActions?: SheetAction[];
    /** Runs after the item has been archived, deleted or marked as unread. */
    onCloseItem?: () => void;
}

export function ItemMenuSheet({
    item,
    extraActions = [],
    onCloseItem,
    ...sheetProps
}: ItemMenuSheetProps): ReactElement {
    const { t } = useTranslation(['inbox', 'common']);
    const services = useServices();
    const deleteSheet = useSheet();
    const hasFailed = item.status === 'failed';

    function createAction(command: ItemCommand | null): SheetAction | false {
        if (!command) return false;
        return {
            label: t(`commands.${command.name}.label`),
            icon: command.icon,
            onPress: () => {
                command.changeItem(item);
                if (command.name === 'archive' || command.name === 'markUnread') onCloseItem?.();
            },
        };
    }

    function confirmDeletion(): void {
        deleteSheet.close();
        deleteItem(item);
        onCloseItem?.();
    }

    const actions: (SheetAction | false)[] = [
        ...extraActions,
        hasFailed && {
            label: t('common:actions.retry'),
            icon: RotateCw,
            onPress: () => retryItem(item),
        },
        createAction(getQueueCommand(item)),
        createAction(getReadCommand(item)),
        hasOriginal(item) && {
            label: t('menu.openOriginal'),
            icon: ExternalLink,
            onPress: () => void openOriginal(services, item),
        },
        createAction(getArchiveCommand(item)),
        {
            label: t('common:actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: deleteSheet.open,
        },
    ];

    return (
        <>
            <ActionSheet
                {...sheetProps}
                title={item.title}
                subtitle={hasFailed ? getFailureMessage(item) : getSourceLabel(item)}
                actions={actions}
            />
            <ConfirmSheet
                {...deleteSheet.props}
                title={t('menu.deleteTitle')}
                message={t('menu.deleteMessage', { title: item.title })}
                confirmLabel={t('common:actions.delete')}
                isDestructive
                onConfirm={confirmDeletion}
            />
        </>
    );
}
