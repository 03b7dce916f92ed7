import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectableRow } from '@/components/SelectableRow';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { formatCurrentTime, type TimeZoneOption } from '@/features/account/timeZones';
import { joinMetadata } from '@/i18n/formatters';

interface TimeZoneRowProps {
    option: TimeZoneOption;
    isPhoneZone: boolean;
    isSelected: boolean;
    isSaving: boolean;
    onPress: () => void;
}

export function TimeZoneRow({
    option,
    isPhoneZone,
    isSelected,
    isSaving,
    onPress,
}: TimeZoneRowProps): ReactElement {
    const { t } = useTranslation('account');
    const currentTime = formatCurrentTime(option.id);

    return (
        <SelectableRow
            role="radio"
            title={option.city}
            subtitle={joinMetadata([isPhoneZone && t('timeZone.phoneZone'), option.country])}
            trailing={isSaving ? <Spinner /> : <Text variant="metadata">{currentTime}</Text>}
            isSelected={isSelected}
            isDisabled={currentTime === null}
            onPress={onPress}
        />
    );
}
