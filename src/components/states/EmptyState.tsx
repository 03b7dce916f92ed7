import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import type { LabeledAction } from '@/components/labeledAction';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { LIMITED_FONT_SCALE, type Tone } from '@/theme/theme';
import { useIsShortWindow } from '@/theme/useIsShortWindow';

const MAX_MESSAGE_WIDTH = 280;
const MIN_ACTION_WIDTH = 160;

interface EmptyStateProps {
    icon: LucideIcon;
    title: string;
    /** Says what to do next. */
    message: string;
    tone?: Tone;
    action?: LabeledAction;
    secondaryAction?: LabeledAction;
}

export function EmptyState({
    icon,
    title,
    message,
    tone = 'accent',
    action,
    secondaryAction,
}: EmptyStateProps): ReactElement {
    const isCompact = useIsShortWindow();

    return (
        <Box
            flexGrow={1}
            alignItems="center"
            justifyContent="center"
            gap="s"
            paddingHorizontal="l"
            paddingVertical={isCompact ? 'xl' : 'xxl'}
        >
            <Tile content={icon} tone={tone} size={isCompact ? 40 : 56} />
            <Text
                role="heading"
                variant="sheetTitle"
                textAlign="center"
                marginTop={isCompact ? 'none' : 's'}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
                {title}
            </Text>
            <Text
                color="onSurfaceVariant"
                textAlign="center"
                maxWidth={MAX_MESSAGE_WIDTH}
                marginBottom={isCompact ? 'xs' : 'm'}
            >
                {message}
            </Text>
            {action && (
                <Box minWidth={MIN_ACTION_WIDTH}>
                    <Button {...action} isCompact={isCompact} />
                </Box>
            )}
            {secondaryAction && <Button {...secondaryAction} variant="text" isCompact />}
        </Box>
    );
}
