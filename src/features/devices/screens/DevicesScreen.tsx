import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device, DeviceList } from '@/api/generated/schema';
import { FormHeading } from '@/components/FormHeading';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { useSheet } from '@/components/sheets/useSheet';
import { QueryState } from '@/components/states/QueryState';
import { CatalogRow } from '@/features/devices/components/CatalogRow';
import { DeviceCard } from '@/features/devices/components/DeviceCard';
import { DeviceMenuSheet } from '@/features/devices/components/DeviceMenuSheet';
import { DEVICE_ICONS, DEVICE_KINDS } from '@/features/devices/deviceKinds';
import { useDevicesQuery } from '@/features/devices/hooks/deviceQueries';
import { useOpenLinkScreen } from '@/features/devices/hooks/useOpenLinkScreen';

export function DevicesScreen(): ReactElement {
    const { t } = useTranslation('devices');
    const devicesQuery = useDevicesQuery();
    const openLinkScreen = useOpenLinkScreen();
    const menu = useSheet<Device>();

    function renderDevices({ devices }: DeviceList): ReactElement {
        const unlinkedKinds = DEVICE_KINDS.filter(
            (kind) => !devices.some((device) => device.kind === kind),
        );

        return (
            <ScrollBody onRefresh={devicesQuery.refetch}>
                {devices.length === 0 && (
                    <FormHeading
                        title={t('devices.emptyTitle')}
                        message={t('devices.emptyMessage')}
                    />
                )}
                {devices.map((device) => (
                    <DeviceCard
                        key={device.id}
                        device={device}
                        onOpenMenu={() => menu.open(device)}
                        onRelink={() => openLinkScreen(device.kind)}
                    />
                ))}
                {unlinkedKinds.length > 0 && (
                    <RowGroup label={t('devices.link')}>
                        {unlinkedKinds.map((kind) => (
                            <Row
                                key={kind}
                                title={t(`kinds.${kind}.title`)}
                                subtitle={t(`kinds.${kind}.description`)}
                                tile={DEVICE_ICONS[kind]}
                                onPress={() => openLinkScreen(kind)}
                            />
                        ))}
                    </RowGroup>
                )}
                <RowGroup label={t('devices.others')}>
                    <CatalogRow />
                </RowGroup>
            </ScrollBody>
        );
    }

    return (
        <StackScreen title={t('devices.title')}>
            <QueryState query={devicesQuery}>{renderDevices}</QueryState>
            {menu.value && <DeviceMenuSheet {...menu.props} device={menu.value} />}
        </StackScreen>
    );
}
