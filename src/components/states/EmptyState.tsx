import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import type { LabeledAction } from '@/components/labeledAction';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import type { Tone } from '@/theme/theme';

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
    return (
        <Box
            flexGrow={1}
            alignItems="center"
            justifyContent="center"
            gap="s"
            paddingHorizontal="l"
            paddingVertical="xxl"
        >
            <Tile content={icon} tone={tone} size={56} />
            <Text role="heading" variant="sheetTitle" textAlign="center" marginTop="s">
                {title}
            </Text>
            <Text
                color="onSurfaceVariant"
                textAlign="center"
                maxWidth={MAX_MESSAGE_WIDTH}
                marginBottom="m"
            >
                {message}
            </Text>
            {action && (
                <Box minWidth={MIN_ACTION_WIDTH}>
                    <Button {...action} />
                </Box>
            )}
            {secondaryAction && <Button {...secondaryAction} variant="text" isCompact />}
        </Box>
    );
}
