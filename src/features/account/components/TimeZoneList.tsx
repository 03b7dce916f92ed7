import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/states/EmptyState';
import { showToast } from '@/components/toast/showToast';
import { VirtualList } from '@/components/VirtualList';
import { TimeZoneRow } from '@/features/account/components/TimeZoneRow';
import { useChangeTimeZoneMutation } from '@/features/account/hooks/accountMutations';
import { getPhoneTimeZone } from '@/features/account/phoneTimeZone';
import { filterTimeZones, listTimeZones, type TimeZoneOption } from '@/features/account/timeZones';

interface TimeZoneListProps {
    selectedId: string;
    query: string;
}

export function TimeZoneList({ selectedId, query }: TimeZoneListProps): ReactElement {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const changeTimeZone = useChangeTimeZoneMutation();
    const phoneZoneId = getPhoneTimeZone();
    const options = useMemo(
        () => listTimeZones([selectedId, phoneZoneId]),
        [selectedId, phoneZoneId],
    );

    function selectOption({ id, city }: TimeZoneOption): void {
        changeTimeZone.mutate(id, {
            onSuccess: () => {
                showToast({ message: t('timeZone.changed', { city }), tone: 'success' });
                navigation.goBack();
            },
        });
    }

    return (
        <VirtualList
            // The key resets the scroll position, so that the first match is in view.
            key={query}
            data={filterTimeZones(options, query)}
            keyExtractor={({ id }) => id}
            renderItem={({ item: option }) => (
                <TimeZoneRow
                    option={option}
                    isPhoneZone={option.id === phoneZoneId}
                    isSelected={option.id === selectedId}
                    isSaving={changeTimeZone.isPending && changeTimeZone.variables === option.id}
                    onPress={() => selectOption(option)}
                />
            )}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
                <EmptyState
                    icon={Globe}
                    tone="neutral"
                    title={t('timeZone.noMatchTitle')}
                    message={t('timeZone.noMatchMessage')}
                />
            }
        />
    );
}
