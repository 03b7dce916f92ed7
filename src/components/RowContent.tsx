import type { ReactElement, ReactNode } from 'react';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { Tile, type TileContent } from '@/components/Tile';
import type { ColorName } from '@/theme/theme';
import { useHasLargeText } from '@/theme/useHasLargeText';

export interface RowContentProps {
    title: string;
    subtitle?: string;
    /** Shows `subtitle` on one line, in the font of addresses. */
    isSubtitleAddress?: boolean;
    tile?: TileContent;
    titleColor?: ColorName;
    subtitleColor?: ColorName;
    isDestructive?: boolean;
    /** Non-interactive content at the end of the row, such as a chip or an icon. */
    trailing?: ReactNode;
}

/** The layout that `Row` and `SelectableRow` share. */
export function RowContent({
    title,
    subtitle,
    isSubtitleAddress = false,
    tile,
    titleColor = 'onSurface',
    subtitleColor = 'onSurfaceVariant',
    isDestructive = false,
    trailing,
}: RowContentProps): ReactElement {
    const hasLargeText = useHasLargeText();
    // Large text needs the width of a decorative tile. A step number stays.
    const isTileVisible = !hasLargeText || typeof tile === 'number';

    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="m"
            minHeight={48}
            paddingHorizontal="l"
            paddingVertical="m"
        >
            {tile !== undefined && isTileVisible && (
                <Tile content={tile} tone={isDestructive ? 'error' : 'neutral'} />
            )}
            <Box flex={1}>
                <Text
                    variant="rowLabel"
                    color={isDestructive ? 'error' : titleColor}
                    textAlign="left"
                    numberOfLines={hasLargeText ? undefined : 3}
                >
                    {title}
                </Text>
                {subtitle ? (
                    <Text
                        variant={isSubtitleAddress ? 'code' : 'metadata'}
                        color={subtitleColor}
                        numberOfLines={isSubtitleAddress ? 1 : undefined}
                    >
                        {subtitle}
                    </Text>
                ) : null}
            </Box>
            {trailing}
        </Box>
    );
}
