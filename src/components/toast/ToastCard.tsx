import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { InlineAction } from '@/components/InlineAction';
import { Text } from '@/components/Text';
import { hideToast, type ToastContent } from '@/components/toast/showToast';
import { useAnnouncement } from '@/components/useAnnouncement';
import { shadows } from '@/theme/theme';

const TONE_ICONS = { success: CircleCheck, error: CircleAlert };

export function ToastCard({ message, detail, tone, action }: ToastContent): ReactElement {
    useAnnouncement(detail ? `${message}. ${detail}` : message);

    function runAction(): void {
        hideToast();
        action?.onPress();
    }

    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="m"
            paddingHorizontal="l"
            paddingVertical="xs"
            borderRadius="button"
            backgroundColor="inverseSurface"
            style={{ boxShadow: shadows.floating }}
        >
            {tone && <Icon icon={TONE_ICONS[tone]} color="onInverseSurface" />}
            <Box flex={1} paddingVertical={detail ? 's' : 'm'}>
                <Text role="alert" variant="controlLabel" color="onInverseSurface">
                    {message}
                </Text>
                {detail ? (
                    <Text variant="metadata" color="onInverseSurface" numberOfLines={1}>
                        {detail}
                    </Text>
                ) : null}
            </Box>
            {action && (
                <Box maxWidth="45%">
                    <InlineAction label={action.label} color="inverseAccent" onPress={runAction} />
                </Box>
            )}
        </Box>
    );
}
