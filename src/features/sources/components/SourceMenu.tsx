import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '@/api/generated/schema';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { useSheet, type SheetProps } from '@/components/sheets/useSheet';
import { MoveSourceSheet } from '@/features/sources/components/MoveSourceSheet';
import { NameSheet } from '@/features/sources/components/NameSheet';
import { RemoveSourceSheet } from '@/features/sources/components/RemoveSourceSheet';
import {
    useRenameSourceMutation,
    type RemovalKind,
} from '@/features/sources/hooks/sourceMutations';
import { useSourceActions } from '@/features/sources/hooks/useSourceActions';

interface SourceMenuProps extends SheetProps {
    source: Source;
}

/** A source's menu and the sheets that it opens. Key it by the source's id, as it holds a draft. */
export function SourceMenu({ source, ...sheetProps }: SourceMenuProps): ReactElement {
    const { t } = useTranslation('sources');
    const renameMutation = useRenameSourceMutation(source.id);
    const moveSheet = useSheet();
    const renameSheet = useSheet();
    const removeSheet = useSheet<RemovalKind>();
    const actions = useSourceActions(source, {
        onMove: moveSheet.open,
        onRename: renameSheet.open,
        onRemove: removeSheet.open,
    });

    return (
        <>
            <ActionSheet
                {...sheetProps}
                title={source.title}
                subtitle={source.url}
                actions={actions}
            />
            <MoveSourceSheet {...moveSheet.props} source={source} />
            <NameSheet
                {...renameSheet.props}
                title={t('sourceMenu.renameTitle')}
                resource="source"
                currentName={source.title}
                mutation={renameMutation}
            />
            {removeSheet.value && (
                <RemoveSourceSheet
                    {...removeSheet.props}
                    source={source}
                    kind={removeSheet.value}
                />
            )}
        </>
    );
}
