import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { Touchable } from '@/components/Touchable';
import { DEVICE_ICONS, getDeviceSubtitle } from '@/features/devices/deviceKinds';

interface DeviceCardProps {
    device: Device;
    onOpenMenu: () => void;
    onRelink: () => void;
}

export function DeviceCard({ device, onOpenMenu, onRelink }: DeviceCardProps): ReactElement {
    const { t } = useTranslation('devices');
    const { kind, name, status } = device;
    const hasError = status === 'error';

    return (
        <Card gap="m">
            <Touchable
                role="button"
                onPress={onOpenMenu}
                flexDirection="row"
                alignItems="center"
                gap="m"
            >
                <Tile content={DEVICE_ICONS[kind]} size={48} />
                <Box flex={1} gap="xs">
                    <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s">
                        <Text variant="itemTitle">{name}</Text>
                        <StatusChip
                            label={t(`statuses.${status}`)}
                            tone={hasError ? 'error' : 'success'}
                        />
                    </Box>
                    <Text variant="metadata">{getDeviceSubtitle(device)}</Text>
                </Box>
                <Icon icon={Ellipsis} color="onSurfaceVariant" />
            </Touchable>
            {hasError && <Button label={t(`kinds.${kind}.relink`)} isCompact onPress={onRelink} />}
        </Card>
    );
}
