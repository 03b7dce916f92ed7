import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { Box } from '@/components/Box';
import { Divider } from '@/components/Divider';
import { playHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { SourceLine } from '@/components/SourceLine';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { RowStatus } from '@/features/inbox/itemStatus';
import { THUMBNAIL_SIZE } from '@/features/items/components/ItemThumbnail';
import { useAppTheme } from '@/theme/theme';

interface RowLayoutProps extends Pick<
    AccessibilityProps,
    'accessibilityActions' | 'onAccessibilityAction'
> {
    source: string;
    savedTime: string;
    title: string;
    isDimmed?: boolean;
    snippet?: ReactNode;
    statuses: RowStatus[];
    readingTime?: string;
    thumbnail: ReactNode;
    isDisabled?: boolean;
    onPress: () => void;
    onOpenMenu: () => void;
}

/** The layout that item rows and pending-save rows share. */
export function RowLayout({
    source,
    savedTime,
    title,
    isDimmed = false,
    snippet,
    statuses,
    readingTime,
    thumbnail,
    isDisabled = false,
    onOpenMenu,
    ...touchableProps
}: RowLayoutProps): ReactElement {
    const { t } = useTranslation('inbox');
    const { spacing } = useAppTheme();
    const labelParts = [
        title,
        source,
        savedTime,
        ...statuses.map(({ label }) => label),
        readingTime,
    ];

    return (
        <Box backgroundColor="background" paddingHorizontal="l">
            <Touchable
                role="button"
                aria-label={labelParts.filter(Boolean).join(', ')}
                disabled={isDisabled}
                onLongPress={() => {
                    playHaptic('impact');
                    onOpenMenu();
                }}
                flexDirection="row"
                alignItems="center"
                gap="m"
                paddingVertical="m"
                {...touchableProps}
            >
                <Box flex={1} gap="xs">
                    <SourceLine source={source} suffix={savedTime} />
                    <Text
                        variant="itemTitle"
                        color={isDimmed ? 'onSurfaceVariant' : 'onSurface'}
                        numberOfLines={3}
                    >
                        {title}
                    </Text>
                    {snippet}
                    <Box
                        flexDirection="row"
                        flexWrap="wrap"
                        alignItems="center"
                        columnGap="s"
                        rowGap="xs"
                        paddingRight="xxl"
                    >
                        {statuses.map((status) => (
                            <StatusChip key={status.label} {...status} />
                        ))}
                        {readingTime ? <Text variant="metadata">{readingTime}</Text> : null}
                    </Box>
                </Box>
                {thumbnail}
            </Touchable>
            {/* At the end of the status line, but outside the row's own touchable. */}
            <Box position="absolute" bottom={0} right={THUMBNAIL_SIZE + spacing.xl}>
                <IconButton
                    icon={Ellipsis}
                    variant="plain"
                    color="onSurfaceVariant"
                    accessibilityLabel={t('menu.open', { title })}
                    onPress={onOpenMenu}
                />
            </Box>
            <Divider />
        </Box>
    );
}
