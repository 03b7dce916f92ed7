import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder } from '@/api/generated/schema';
import type { SheetProps } from '@/components/sheets/useSheet';
import { NameSheet } from '@/features/sources/components/NameSheet';
import { useCreateFolderMutation } from '@/features/sources/hooks/folderQueries';

interface NewFolderSheetProps extends SheetProps {
    onCreated: (folder: Folder) => void;
}

export function NewFolderSheet({ onCreated, ...sheetProps }: NewFolderSheetProps): ReactElement {
    const { t } = useTranslation('sources');
    const createMutation = useCreateFolderMutation();

    return (
        <NameSheet
            {...sheetProps}
            title={t('folder.create')}
            resource="folder"
            submitLabel={t('folder.submitCreate')}
            mutation={createMutation}
            onSaved={onCreated}
        />
    );
}
