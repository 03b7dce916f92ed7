import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/RowGroup';
import { SelectableRow } from '@/components/SelectableRow';
import { QueryFallback } from '@/components/states/QueryFallback';
import type { ScheduleSectionProps } from '@/features/schedule/components/scheduleSectionProps';
import { hasSelectedFolder } from '@/features/schedule/scheduleDraft';
import { toggleValue } from '@/features/schedule/toggleValue';
import { useFoldersQuery } from '@/features/sources/hooks/folderQueries';

export function FolderSection({ draft, onEdit }: ScheduleSectionProps): ReactElement {
    const { t } = useTranslation('schedule');
    const foldersQuery = useFoldersQuery();
    if (!foldersQuery.data) return <QueryFallback query={foldersQuery} />;

    const { folderIds, includeUnfiled } = draft;

    return (
        <RowGroup
            label={t('folders.label')}
            footnote={t(hasSelectedFolder(draft) ? 'folders.hint' : 'folders.emptyHint')}
        >
            {foldersQuery.data.folders.map(({ id, name }) => (
                <SelectableRow
                    key={id}
                    role="checkbox"
                    title={name}
                    isSelected={folderIds.includes(id)}
                    onPress={() => onEdit({ folderIds: toggleValue(folderIds, id) })}
                />
            ))}
            <SelectableRow
                role="checkbox"
                title={t('folders.unfiled')}
                subtitle={t('folders.unfiledDescription')}
                isSelected={includeUnfiled}
                onPress={() => onEdit({ includeUnfiled: !includeUnfiled })}
            />
        </RowGroup>
    );
}
