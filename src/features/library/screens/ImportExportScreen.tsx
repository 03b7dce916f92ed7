import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/RowGroup';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { ExportRow } from '@/features/library/components/ExportRow';
import { ImportCard } from '@/features/library/components/ImportCard';
import { ImportGuides } from '@/features/library/components/ImportGuides';
import { RecentImports } from '@/features/library/components/RecentImports';
import { useImportUpload } from '@/features/library/hooks/useImportUpload';

export function ImportExportScreen(): ReactElement {
    const { t } = useTranslation('library');
    const upload = useImportUpload();

    return (
        <StackScreen title={t('importExport.title')}>
            <ScrollBody>
                <ImportCard upload={upload} />
                <ImportGuides onChooseFile={upload.pickFile} />
                <RowGroup label={t('exports.title')}>
                    <ExportRow kind="library" />
                    <ExportRow kind="opml" />
                </RowGroup>
                <RecentImports />
            </ScrollBody>
        </StackScreen>
    );
}
