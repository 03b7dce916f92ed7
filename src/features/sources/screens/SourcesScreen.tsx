import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder, Source } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { TabScreen } from '@/components/screen/TabScreen';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryState } from '@/components/states/QueryState';
import { ImportBanner } from '@/features/library/components/ImportBanner';
import { useImportUpload } from '@/features/library/hooks/useImportUpload';
import { FolderMenu } from '@/features/sources/components/FolderMenu';
import { FollowFeedForm } from '@/features/sources/components/FollowFeedForm';
import { GroupedSourceList } from '@/features/sources/components/GroupedSourceList';
import { SourceMenu } from '@/features/sources/components/SourceMenu';
import { SourcesHeaderActions } from '@/features/sources/components/SourcesHeaderActions';
import { useEditMode } from '@/features/sources/hooks/useEditMode';
import { useSourceListQuery } from '@/features/sources/hooks/useSourceListQuery';
import { formatSourceCounts } from '@/features/sources/sourceText';

export function SourcesScreen(): ReactElement {
    const { t } = useTranslation(['sources', 'common']);
    const listQuery = useSourceListQuery();
    const upload = useImportUpload();
    const followSheet = useSheet();
    const sourceMenu = useSheet<Source>();
    const folderMenu = useSheet<Folder>();
    const sources = listQuery.data?.sources ?? [];
    const { isEditing, startEditing, stopEditing } = useEditMode(sources.length > 0);

    const isEmpty = sources.length === 0 && listQuery.data?.folders.length === 0;
    const summary = listQuery.data && formatSourceCounts(sources);
    const followAction = { label: t('follow.title'), onPress: followSheet.open };
    const headerActions = isEditing ? (
        <Button label={t('common:actions.done')} isCompact onPress={stopEditing} />
    ) : (
        <SourcesHeaderActions
            sources={sources}
            onStartEditing={startEditing}
            onImport={upload.pickFile}
        />
    );

    return (
        <TabScreen
            title={t('sources.title')}
            subtitle={isEditing ? t('sources.editHint') : summary}
            actions={headerActions}
            addAction={isEditing || isEmpty ? undefined : followAction}
        >
            <ImportBanner upload={upload} />
            {isEmpty ? (
                <ScrollBody onRefresh={listQuery.refetch}>
                    <EmptyState
                        icon={Rss}
                        title={t('empty.title')}
                        message={t('empty.message')}
                        action={followAction}
                        secondaryAction={{
                            label: t('listMenu.importOpml'),
                            onPress: upload.pickFile,
                        }}
                    />
                </ScrollBody>
            ) : (
                <QueryState query={listQuery}>
                    {({ folders }) => (
                        <GroupedSourceList
                            sources={sources}
                            folders={folders}
                            isEditing={isEditing}
                            onStartEditing={startEditing}
                            onOpenSourceMenu={sourceMenu.open}
                            onOpenFolderMenu={folderMenu.open}
                            onRefresh={listQuery.refetch}
                        />
                    )}
                </QueryState>
            )}
            <BottomSheet {...followSheet.props} title={t('follow.title')}>
                <FollowFeedForm onFollowed={followSheet.close} />
            </BottomSheet>
            {sourceMenu.value && (
                <SourceMenu
                    key={sourceMenu.value.id}
                    {...sourceMenu.props}
                    source={sourceMenu.value}
                />
            )}
            {folderMenu.value && (
                <FolderMenu
                    key={folderMenu.value.id}
                    {...folderMenu.props}
                    folder={folderMenu.value}
                />
            )}
        </TabScreen>
    );
}
