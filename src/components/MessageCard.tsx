import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { LIMITED_FONT_SCALE } from '@/theme/theme';

interface MessageCardProps {
    icon: LucideIcon;
    title: string;
    message: string;
    children?: ReactNode;
}

/** Introduces a feature. `children` hold its control. */
export function MessageCard({ icon, title, message, children }: MessageCardProps): ReactElement {
    return (
        <Card gap="m">
            <Tile content={icon} tone="accent" />
            <Box gap="s">
                <Text
                    role="heading"
                    variant="sheetTitle"
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                    {title}
                </Text>
                <Text color="onSurfaceVariant">{message}</Text>
            </Box>
            {children}
        </Card>
    );
}
