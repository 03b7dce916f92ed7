import { useNavigation } from '@react-navigation/native';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { useSheet } from '@/components/sheets/useSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryState } from '@/components/states/QueryState';
import { HighlightList } from '@/features/highlights/components/HighlightList';
import { HighlightListSkeleton } from '@/features/highlights/components/HighlightListSkeleton';
import { HighlightSheet } from '@/features/highlights/components/HighlightSheet';
import { useHighlightedArticlesQuery } from '@/features/highlights/hooks/highlightQueries';
import type { LocalHighlight } from '@/features/highlights/pendingHighlights';

export function HighlightsScreen(): ReactElement {
    const { t } = useTranslation('highlights');
    const navigation = useNavigation();
    const articlesQuery = useHighlightedArticlesQuery();
    const editSheet = useSheet<LocalHighlight>();

    const emptyState = (
        <ScrollBody onRefresh={articlesQuery.refetch}>
            <EmptyState
                icon={Highlighter}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{
                    label: t('empty.action'),
                    onPress: () => navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true }),
                }}
            />
        </ScrollBody>
    );

    return (
        <StackScreen title={t('title')}>
            <QueryState query={articlesQuery} skeleton={<HighlightListSkeleton />}>
                {(articles) =>
                    articles.length === 0 ? (
                        emptyState
                    ) : (
                        <HighlightList
                            articles={articles}
                            query={articlesQuery}
                            onEdit={editSheet.open}
                        />
                    )
                }
            </QueryState>
            {editSheet.value && <HighlightSheet {...editSheet.props} highlight={editSheet.value} />}
        </StackScreen>
    );
}
