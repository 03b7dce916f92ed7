import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeliveryTarget, Device, DeviceKind } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { OnlineButton } from '@/components/OnlineButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SelectableRow } from '@/components/SelectableRow';
import { DEVICE_ICONS, getDeviceSubtitle } from '@/features/devices/deviceKinds';
import { toggleValue } from '@/features/schedule/toggleValue';

interface TargetFormProps {
    devices: Device[];
    isSubmitting: boolean;
    errorMessage: string | null;
    onSubmit: (targets: DeliveryTarget[]) => void;
    onOpenDevices: () => void;
}

export function TargetForm({
    devices,
    isSubmitting,
    errorMessage,
    onSubmit,
    onOpenDevices,
}: TargetFormProps): ReactElement {
    const { t } = useTranslation('issues');
    const [excludedKinds, setExcludedKinds] = useState<DeviceKind[]>([]);
    const kinds = devices.map(({ kind }) => kind);
    const selectedKinds = kinds.filter((kind) => !excludedKinds.includes(kind));
    const isAppOnly = selectedKinds.length === 0;

    return (
        <>
            <RowGroup>
                {devices.map((device) => (
                    <SelectableRow
                        key={device.id}
                        role="checkbox"
                        title={device.name}
                        subtitle={getDeviceSubtitle(device)}
                        subtitleColor={device.status === 'error' ? 'error' : undefined}
                        tile={DEVICE_ICONS[device.kind]}
                        isSelected={selectedKinds.includes(device.kind)}
                        onPress={() => setExcludedKinds(toggleValue(excludedKinds, device.kind))}
                    />
                ))}
                {devices.length === 0 && (
                    <Row
                        title={t('targets.linkDevice')}
                        subtitle={t('targets.linkDescription')}
                        accessibilityLabel={t('targets.linkDevice')}
                        tile={DEVICE_ICONS.mailin}
                        onPress={onOpenDevices}
                    />
                )}
                <SelectableRow
                    role="checkbox"
                    title={t('targets.app')}
                    subtitle={t('targets.appDescription')}
                    tile={Smartphone}
                    isSelected={isAppOnly}
                    onPress={() => setExcludedKinds(isAppOnly ? [] : kinds)}
                />
            </RowGroup>
            {errorMessage ? <FieldError message={errorMessage} /> : null}
            <Box gap="xs">
                <OnlineButton
                    label={t(isAppOnly ? 'targets.build' : 'targets.send')}
                    icon={isAppOnly ? undefined : Send}
                    isLoading={isSubmitting}
                    onPress={() => onSubmit(isAppOnly ? ['app'] : selectedKinds)}
                />
                {devices.length > 0 && (
                    <Button
                        label={t('targets.manageDevices')}
                        variant="text"
                        isCompact
                        onPress={onOpenDevices}
                    />
                )}
            </Box>
        </>
    );
}
