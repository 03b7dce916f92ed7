import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { AddressRow } from '@/features/account/components/AddressRow';
import { useAssistantTokensQuery } from '@/features/connections/hooks/assistantTokenQueries';
import { useDevicesQuery } from '@/features/devices/hooks/deviceQueries';

interface DeliveryRowsProps {
    forwardingAddress: string;
}

export function DeliveryRows({ forwardingAddress }: DeliveryRowsProps): ReactElement {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const tokens = useAssistantTokensQuery().data?.tokens;
    const devices = useDevicesQuery().data?.devices;
    const failedDevice = devices?.find(({ status }) => status === 'error');
    const deviceSummary = failedDevice
        ? t('account.failedDevice', { name: failedDevice.name })
        : devices?.map(({ name }) => name).join(', ');

    return (
        <RowGroup label={t('account.sections.delivery')}>
            <Row
                title={t('account.devices')}
                subtitle={devices?.length === 0 ? t('account.noDevices') : deviceSummary}
                subtitleColor={failedDevice && 'error'}
                tile={Tablet}
                onPress={() => navigation.navigate('Devices')}
            />
            <AddressRow address={forwardingAddress} />
            <Row
                title={t('account.connections')}
                subtitle={tokens && t('account.assistantCount', { count: tokens.length })}
                tile={Plug}
                onPress={() => navigation.navigate('Connections')}
            />
        </RowGroup>
    );
}
