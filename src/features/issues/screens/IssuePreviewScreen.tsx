import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryState } from '@/components/states/QueryState';
import { useFittedCoverWidth } from '@/components/useFittedCoverWidth';
import { OmittedItemList } from '@/features/issues/components/OmittedItemList';
import { PreviewContents } from '@/features/issues/components/PreviewContents';
import { PreviewCover } from '@/features/issues/components/PreviewCover';
import { useIssuePreviewQuery } from '@/features/issues/hooks/issuePreviewQueries';

const COVER_CONSTRAINTS = { reservedHeight: 380, minWidth: 128, maxWidth: 208 };

export function IssuePreviewScreen(): ReactElement {
    const { t } = useTranslation('issues');
    const previewQuery = useIssuePreviewQuery();
    const coverWidth = useFittedCoverWidth(COVER_CONSTRAINTS);

    return (
        <StackScreen title={t('issuePreview.title')}>
            <QueryState query={previewQuery}>
                {(preview) => (
                    <ScrollBody onRefresh={previewQuery.refetch}>
                        <Box alignItems="center" paddingVertical="s">
                            <PreviewCover preview={preview} width={coverWidth} />
                        </Box>
                        <PreviewContents preview={preview} />
                        {preview.omittedItems.length > 0 && (
                            <OmittedItemList items={preview.omittedItems} />
                        )}
                    </ScrollBody>
                )}
            </QueryState>
        </StackScreen>
    );
}
