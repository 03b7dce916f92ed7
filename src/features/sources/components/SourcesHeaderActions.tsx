import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ImportIcon from 'lucide-react-native/icons/import';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { showToast } from '@/components/toast/showToast';
import { useExportMutation } from '@/features/library/hooks/exportMutations';
import { NewFolderSheet } from '@/features/sources/components/NewFolderSheet';

interface SourcesHeaderActionsProps {
    sources: Source[];
    onStartEditing: () => void;
    onImport: () => void;
}

export function SourcesHeaderActions({
    sources,
    onStartEditing,
    onImport,
}: SourcesHeaderActionsProps): ReactElement {
    const { t } = useTranslation(['sources', 'common']);
    const exportMutation = useExportMutation('opml');
    const newFolderSheet = useSheet();
    const menu = useSheet();
    const actions: SheetAction[] = [
        {
            label: t('listMenu.edit'),
            description: t('listMenu.editDescription'),
            icon: Pencil,
            isDisabled: sources.length === 0,
            onPress: onStartEditing,
        },
        {
            label: t('listMenu.importOpml'),
            description: t('listMenu.importDescription'),
            icon: ImportIcon,
            onPress: onImport,
        },
        {
            label: t('listMenu.exportOpml'),
            description: t('listMenu.exportDescription'),
            icon: Share,
            isDisabled: sources.every(({ kind }) => kind === 'newsletter'),
            onPress: exportMutation.mutate,
        },
    ];

    return (
        <>
            <IconButton
                icon={FolderPlus}
                accessibilityLabel={t('folder.create')}
                onPress={newFolderSheet.open}
            />
            <IconButton
                icon={Ellipsis}
                accessibilityLabel={t('common:actions.more')}
                onPress={menu.open}
            />
            <NewFolderSheet
                {...newFolderSheet.props}
                onCreated={({ name }) =>
                    showToast({ message: t('folder.created', { name }), tone: 'success' })
                }
            />
            <ActionSheet {...menu.props} title={t('sources.title')} actions={actions} />
        </>
    );
}
