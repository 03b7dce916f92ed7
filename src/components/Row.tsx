import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { RowContent, type RowContentProps } from '@/components/RowContent';
import { Touchable } from '@/components/Touchable';
import { DISABLED_OPACITY, useAppTheme } from '@/theme/theme';

type RowAccessibilityProps = Pick<
    AccessibilityProps,
    'accessibilityLabel' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface RowProps extends RowContentProps, RowAccessibilityProps {
    onPress?: () => void;
    onLongPress?: () => void;
    isDisabled?: boolean;
    /** A switch or a button. It sits outside the pressable area, so screen readers can reach it. */
    control?: ReactNode;
    /** Defaults to true for a pressable row without `trailing` or `control`. */
    hasChevron?: boolean;
}

export function Row({
    onPress,
    onLongPress,
    isDisabled = false,
    control,
    trailing,
    hasChevron = Boolean(onPress && !trailing && !control),
    accessibilityLabel,
    accessibilityActions,
    onAccessibilityAction,
    ...contentProps
}: RowProps): ReactElement {
    const { spacing } = useAppTheme();
    const accessibilityProps = {
        'aria-label': accessibilityLabel,
        accessibilityActions,
        onAccessibilityAction,
    };
    const chevron = hasChevron && <Icon icon={ChevronRight} size={18} color="onSurfaceVariant" />;
    const content = (
        <RowContent
            {...contentProps}
            trailing={
                <>
                    {trailing}
                    {chevron}
                </>
            }
        />
    );

    return (
        <Box flexDirection="row" alignItems="center" opacity={isDisabled ? DISABLED_OPACITY : 1}>
            {onPress ? (
                <Touchable
                    role="button"
                    disabled={isDisabled}
                    onPress={() => onPress()}
                    onLongPress={onLongPress}
                    flex={1}
                    {...accessibilityProps}
                >
                    {content}
                </Touchable>
            ) : (
                <Box accessible flex={1} {...accessibilityProps}>
                    {content}
                </Box>
            )}
            {/* A control has its own padding, so it overlaps the padding of the content. */}
            {control ? (
                <Box
                    flexDirection="row"
                    alignItems="center"
                    marginRight="s"
                    style={{ marginLeft: -spacing.m }}
                >
                    {control}
                </Box>
            ) : null}
        </Box>
    );
}
