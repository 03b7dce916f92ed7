import GripVertical from 'lucide-react-native/icons/grip-vertical';
import ListMinus from 'lucide-react-native/icons/list-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import type { Item } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import type { LabeledAction } from '@/components/labeledAction';
import { SourceLine } from '@/components/SourceLine';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SwipeableRow } from '@/features/inbox/components/SwipeableRow';
import { unqueueItem } from '@/features/items/itemActions';
import { getSourceLabel } from '@/features/items/itemText';
import { formatMinutes } from '@/i18n/formatters';
import { sizes } from '@/theme/theme';

interface QueueRowProps {
    item: Item;
    /** Offered to screen readers in place of dragging. */
    actions: LabeledAction[];
    onPress: () => void;
}

export function QueueRow({ item, actions, onPress }: QueueRowProps): ReactElement {
    const { t } = useTranslation('issues');
    const { status } = item;
    const removeSwipe = {
        label: t('queue.removeSwipe'),
        icon: ListMinus,
        onSwipe: () => unqueueItem(item),
    };

    return (
        <SwipeableRow resetKey={`queue:${item.id}`} leftSwipe={removeSwipe} rightSwipe={null}>
            {(isSwiping) => (
                <Box
                    flexDirection="row"
                    borderBottomWidth={1}
                    borderColor="outline"
                    backgroundColor="surface"
                >
                    <Touchable
                        role="button"
                        disabled={isSwiping}
                        onPress={onPress}
                        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
                        onAccessibilityAction={({ nativeEvent }) =>
                            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
                        }
                        flex={1}
                        paddingLeft="l"
                        paddingVertical="m"
                    >
                        <Text variant="compactTitle" numberOfLines={2}>
                            {item.title}
                        </Text>
                        {status === 'ready' ? (
                            <SourceLine
                                source={getSourceLabel(item)}
                                suffix={formatMinutes(item.minutes)}
                            />
                        ) : (
                            <Text
                                variant="metadata"
                                color={status === 'failed' ? 'error' : 'onSurfaceVariant'}
                            >
                                {t(`omissionReasons.${status}`)}
                            </Text>
                        )}
                    </Touchable>
                    <Sortable.Handle style={styles.handle}>
                        <Icon icon={GripVertical} size={20} color="onSurfaceVariant" />
                    </Sortable.Handle>
                </Box>
            )}
        </SwipeableRow>
    );
}

const styles = StyleSheet.create({
    handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
