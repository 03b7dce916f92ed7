import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { LIMITED_FONT_SCALE, toneColors, type Tone } from '@/theme/theme';

/** An icon, a letter or a step number. */
export type TileContent = LucideIcon | string | number;

interface TileProps {
    content: TileContent;
    tone?: Tone;
    size?: number;
}

export function Tile({ content, tone = 'neutral', size = 36 }: TileProps): ReactElement {
    const { foreground, background } = toneColors[tone];
    const color = tone === 'neutral' ? 'onSurface' : foreground;

    return (
        <Box
            aria-hidden
            width={size}
            height={size}
            alignItems="center"
            justifyContent="center"
            backgroundColor={background}
            style={{ borderRadius: size * 0.3 }}
        >
            {typeof content === 'string' || typeof content === 'number' ? (
                <Text
                    variant="compactTitle"
                    color={color}
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                    {content}
                </Text>
            ) : (
                <Icon icon={content} size={size / 2} color={color} />
            )}
        </Box>
    );
}
