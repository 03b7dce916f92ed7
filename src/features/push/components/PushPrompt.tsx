import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { showToast } from '@/components/toast/showToast';
import { useEnablePushMutation, usePushPermissionQuery } from '@/features/push/hooks/pushQueries';
import {
    dismissPushPrompt,
    usePushPromptStore,
    type PushPromptLocation,
} from '@/features/push/stores/pushPromptStore';

interface PushPromptProps {
    location: PushPromptLocation;
}

/** Explains notifications before the system's dialog, which iOS shows only once. */
export function PushPrompt({ location }: PushPromptProps): ReactElement | null {
    const { t } = useTranslation('push');
    const { data: permission } = usePushPermissionQuery();
    const isDismissed = usePushPromptStore((state) => state.dismissedLocations.includes(location));
    const enableMutation = useEnablePushMutation();
    if (permission !== 'undetermined' || isDismissed) return null;

    function enablePush(): void {
        enableMutation.mutate(undefined, {
            onSuccess: (token) => {
                if (token) showToast({ message: t('prompt.enabled'), tone: 'success' });
                else dismissPushPrompt(location);
            },
        });
    }

    return (
        <Card gap="m">
            <Box flexDirection="row" gap="m">
                <Tile content={BellRing} tone="accent" />
                <Box flex={1}>
                    <Text variant="rowLabel">{t('prompt.title')}</Text>
                    <Text variant="metadata">{t('prompt.message')}</Text>
                </Box>
            </Box>
            <Box flexDirection="row" flexWrap="wrap" justifyContent="flex-end" gap="s">
                <Button
                    label={t('prompt.decline')}
                    variant="text"
                    isCompact
                    onPress={() => dismissPushPrompt(location)}
                />
                <Button
                    label={t('prompt.accept')}
                    isCompact
                    isLoading={enableMutation.isPending}
                    onPress={enablePush}
                />
            </Box>
        </Card>
    );
}
