import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder } from '@/api/generated/schema';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useSheet, type SheetProps } from '@/components/sheets/useSheet';
import { NameSheet } from '@/features/sources/components/NameSheet';
import {
    useDeleteFolderMutation,
    useRenameFolderMutation,
} from '@/features/sources/hooks/folderQueries';

interface FolderMenuProps extends SheetProps {
    folder: Folder;
}

/** A folder's menu and the sheets that it opens. Key it by the folder's id, as it holds a draft. */
export function FolderMenu({ folder, ...sheetProps }: FolderMenuProps): ReactElement {
    const { t } = useTranslation('sources');
    const renameMutation = useRenameFolderMutation(folder.id);
    const deleteMutation = useDeleteFolderMutation(folder.id);
    const renameSheet = useSheet();
    const deleteSheet = useSheet();
    const actions = [
        { label: t('folder.rename'), icon: Pencil, onPress: renameSheet.open },
        { label: t('folder.delete'), icon: Trash, isDestructive: true, onPress: deleteSheet.open },
    ];

    return (
        <>
            <ActionSheet {...sheetProps} title={folder.name} actions={actions} />
            <NameSheet
                {...renameSheet.props}
                title={t('folder.rename')}
                resource="folder"
                currentName={folder.name}
                mutation={renameMutation}
            />
            <ConfirmSheet
                {...deleteSheet.props}
                title={t('folder.deleteTitle', { name: folder.name })}
                message={t('folder.deleteMessage')}
                confirmLabel={t('folder.delete')}
                isDestructive
                isLoading={deleteMutation.isPending}
                onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: deleteSheet.close })}
            />
        </>
    );
}
