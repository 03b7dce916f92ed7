import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/states/EmptyState';

export function EmptyQueue(): ReactElement {
    const { t } = useTranslation('issues');
    const navigation = useNavigation();

    return (
        <EmptyState
            icon={ListPlus}
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
            action={{
                label: t('queue.emptyAction'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Inbox' }),
            }}
        />
    );
}
