import type { ReactElement } from 'react';

import type { LabeledAction } from '@/components/labeledAction';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/theme/theme';

interface InlineActionProps extends LabeledAction {
    color?: ColorName;
}

/** A text button without padding, which aligns with the text around it. */
export function InlineAction({
    label,
    onPress,
    color = 'accent',
}: InlineActionProps): ReactElement {
    return (
        <Touchable role="button" onPress={() => onPress()} justifyContent="center">
            <Text variant="actionLabel" color={color}>
                {label}
            </Text>
        </Touchable>
    );
}
