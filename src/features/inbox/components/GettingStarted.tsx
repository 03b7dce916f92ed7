import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { AddressCard } from '@/features/inbox/components/AddressCard';

interface GettingStartedProps {
    onSaveLink: () => void;
    onRefresh: () => Promise<unknown>;
}

/** The inbox of an account that has no item yet. */
export function GettingStarted({ onSaveLink, onRefresh }: GettingStartedProps): ReactElement {
    const { t } = useTranslation('inbox');
    const navigation = useNavigation();
    const steps = [
        { name: 'save', onPress: onSaveLink },
        { name: 'follow', onPress: () => navigation.navigate('Tabs', { screen: 'Sources' }) },
        { name: 'deliver', onPress: () => navigation.navigate('Devices') },
    ] as const;

    return (
        <ScrollBody onRefresh={onRefresh}>
            <AddressCard
                icon={Mail}
                title={t('gettingStarted.addressTitle')}
                message={t('gettingStarted.addressMessage')}
            />
            <RowGroup label={t('gettingStarted.steps')}>
                {steps.map(({ name, onPress }, index) => (
                    <Row
                        key={name}
                        tile={index + 1}
                        title={t(`gettingStarted.${name}.title`)}
                        subtitle={t(`gettingStarted.${name}.subtitle`)}
                        onPress={onPress}
                    />
                ))}
            </RowGroup>
        </ScrollBody>
    );
}
