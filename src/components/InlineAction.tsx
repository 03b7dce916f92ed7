import type { ReactElement } from 'react';

import type { LabeledAction } from '@/components/labeledAction';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/theme/theme';

interface InlineActionProps extends LabeledAction {
    color?: ColorName;
    /** Replaces `label` for screen readers where `label` alone is ambiguous. */
    accessibilityLabel?: string;
}

/** A text button without padding, for the end of a row. */
export function InlineAction({
    label,
    onPress,
    color = 'accent',
    accessibilityLabel,
}: InlineActionProps): ReactElement {
    return (
        <Touchable
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onPress()}
            justifyContent="center"
        >
            <Text variant="actionLabel" color={color} textAlign="right">
                {label}
            </Text>
        </Touchable>
    );
}
