import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

export function BackButton(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <IconButton
            icon={ChevronLeft}
            accessibilityLabel={t('actions.back')}
            onPress={navigation.goBack}
        />
    );
}
