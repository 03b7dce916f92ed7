import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';
import { useSheet } from '@/components/sheets/useSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { ItemMenuSheet } from '@/features/items/components/ItemMenuSheet';
import { retryItem } from '@/features/items/itemActions';
import { getFailureMessage } from '@/features/items/itemText';
import { hasOriginal, openOriginal } from '@/features/items/openOriginal';
import { ProcessingState } from '@/features/reader/components/ProcessingState';
import { ReaderFallback } from '@/features/reader/components/ReaderFallback';
import { useServices } from '@/services/ServicesProvider';

interface UnreadableItemProps {
    item: Item;
}

/** The screen of an item that is processing, has failed or has no text. */
export function UnreadableItem({ item }: UnreadableItemProps): ReactElement {
    const { t } = useTranslation(['reader', 'inbox', 'common']);
    const navigation = useNavigation();
    const services = useServices();
    const menu = useSheet();
    const originalAction = hasOriginal(item)
        ? { label: t('inbox:menu.openOriginal'), onPress: () => void openOriginal(services, item) }
        : undefined;

    return (
        <>
            <ReaderFallback
                caption={item.title}
                action={
                    <IconButton
                        icon={Ellipsis}
                        accessibilityLabel={t('common:actions.more')}
                        onPress={menu.open}
                    />
                }
            >
                {item.status === 'processing' && <ProcessingState />}
                {item.status === 'failed' && (
                    <EmptyState
                        icon={CircleAlert}
                        tone="error"
                        title={t('states.failedTitle')}
                        message={getFailureMessage(item)}
                        action={{
                            label: t('common:actions.retry'),
                            onPress: () => retryItem(item),
                        }}
                        secondaryAction={originalAction}
                    />
                )}
                {item.status === 'ready' && (
                    <EmptyState
                        icon={FileText}
                        tone="neutral"
                        title={t('states.emptyTitle')}
                        message={t('states.emptyMessage')}
                        action={originalAction}
                    />
                )}
            </ReaderFallback>
            <ItemMenuSheet {...menu.props} item={item} onCloseItem={navigation.goBack} />
        </>
    );
}
