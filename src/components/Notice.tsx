import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { InlineAction } from '@/components/InlineAction';
import type { LabeledAction } from '@/components/labeledAction';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { toneColors, type Tone } from '@/theme/theme';

interface NoticeProps {
    message: string;
    tone?: Tone;
    icon?: LucideIcon;
    action?: LabeledAction;
    /** Has the screen reader speak `message` when it appears. Defaults to true for an error. */
    isAnnounced?: boolean;
}

export function Notice({
    message,
    tone = 'neutral',
    icon,
    action,
    isAnnounced = tone === 'error',
}: NoticeProps): ReactElement {
    const { foreground: color, background } = toneColors[tone];
    useAnnouncement(isAnnounced && message);

    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="s"
            paddingHorizontal="m"
            borderRadius="input"
            backgroundColor={background}
        >
            {icon && <Icon icon={icon} size={16} color={color} />}
            <Text
                role={tone === 'error' ? 'alert' : undefined}
                variant="metadata"
                color={color}
                flex={1}
                paddingVertical="m"
            >
                {message}
            </Text>
            {action && (
                <Box maxWidth="40%">
                    <InlineAction {...action} color={tone === 'neutral' ? 'accent' : color} />
                </Box>
            )}
        </Box>
    );
}
