import FolderIcon from 'lucide-react-native/icons/folder';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { SelectableRow } from '@/components/SelectableRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useSheet, type SheetProps } from '@/components/sheets/useSheet';
import { QueryFallback } from '@/components/states/QueryFallback';
import { showToast } from '@/components/toast/showToast';
import { NewFolderSheet } from '@/features/sources/components/NewFolderSheet';
import { useFoldersQuery } from '@/features/sources/hooks/folderQueries';
import { useUpdateSourceMutation } from '@/features/sources/hooks/sourceMutations';

interface MoveSourceSheetProps extends SheetProps {
    source: Source;
}

interface Destination {
    id: string | null;
    name: string;
}

export function MoveSourceSheet({ source, ...sheetProps }: MoveSourceSheetProps): ReactElement {
    const { t } = useTranslation('sources');
    const foldersQuery = useFoldersQuery();
    const updateMutation = useUpdateSourceMutation();
    const newFolderSheet = useSheet();
    const unfiled: Destination = { id: null, name: t('sources.unfiled') };

    function moveSource({ id: folderId, name }: Destination): void {
        sheetProps.onClose();
        if (folderId === source.folderId) return;
        updateMutation.mutate(
            { source, changes: { folderId } },
            { onSuccess: () => showToast({ message: t('move.success', { name }) }) },
        );
    }

    function openNewFolderSheet(): void {
        sheetProps.onClose();
        newFolderSheet.open();
    }

    return (
        <>
            <BottomSheet {...sheetProps} title={t('move.title')} subtitle={source.title}>
                {foldersQuery.data ? (
                    <RowGroup>
                        {[...foldersQuery.data.folders, unfiled].map((destination) => (
                            <SelectableRow
                                key={destination.id ?? 'unfiled'}
                                role="radio"
                                tile={destination.id ? FolderIcon : FolderMinus}
                                title={destination.name}
                                isSelected={destination.id === source.folderId}
                                onPress={() => moveSource(destination)}
                            />
                        ))}
                    </RowGroup>
                ) : (
                    <QueryFallback query={foldersQuery} />
                )}
                <Button
                    label={t('folder.create')}
                    icon={FolderPlus}
                    variant="secondary"
                    onPress={openNewFolderSheet}
                />
            </BottomSheet>
            <NewFolderSheet {...newFolderSheet.props} onCreated={moveSource} />
        </>
    );
}
