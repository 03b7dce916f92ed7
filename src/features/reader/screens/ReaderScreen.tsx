import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryFallback } from '@/components/states/QueryFallback';
import { hideToast } from '@/components/toast/showToast';
import { useItemQuery } from '@/features/items/hooks/itemDetailQueries';
import { ArticleReader } from '@/features/reader/components/ArticleReader';
import { ArticleSkeleton } from '@/features/reader/components/ArticleSkeleton';
import { ReaderFallback } from '@/features/reader/components/ReaderFallback';
import { UnreadableItem } from '@/features/reader/components/UnreadableItem';
import type { RootScreenProps } from '@/navigation/routes';

export function ReaderScreen({ route, navigation }: RootScreenProps<'Reader'>): ReactElement {
    const { t } = useTranslation('reader');
    const { itemId, highlightId } = route.params;
    const itemQuery = useItemQuery(itemId);
    const { data: item, error } = itemQuery;

    // A toast of the previous screen would cover the text, with an action on another item.
    useEffect(hideToast, []);

    if (item?.status === 'ready' && item.html) {
        // The key reloads the page if the full text replaces a cached summary.
        return (
            <ArticleReader key={item.html} item={item} html={item.html} highlightId={highlightId} />
        );
    }
    if (item) return <UnreadableItem item={item} />;

    return (
        <ReaderFallback>
            {hasErrorCode(error, 'not_found') ? (
                <EmptyState
                    icon={FileX}
                    tone="neutral"
                    title={t('states.deletedTitle')}
                    message={t('states.deletedMessage')}
                    action={{ label: t('states.goBack'), onPress: navigation.goBack }}
                />
            ) : (
                <QueryFallback query={itemQuery} skeleton={<ArticleSkeleton />} />
            )}
        </ReaderFallback>
    );
}
