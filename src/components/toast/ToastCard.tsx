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

export function ToastCard({ message, tone, action }: ToastContent): ReactElement {
    useAnnouncement(message);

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
            <Text
                role="alert"
                variant="controlLabel"
                color="onInverseSurface"
                flex={1}
                paddingVertical="m"
            >
                {message}
            </Text>
            {action && (
                <Box maxWidth="45%">
                    <InlineAction label={action.label} color="inverseAccent" onPress={runAction} />
                </Box>
            )}
        </Box>
    );
}
