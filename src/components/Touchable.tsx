import { createBox } from '@shopify/restyle';
import type { ComponentProps, ReactElement } from 'react';
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type Role,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

import { sizes, type Theme } from '@/theme/theme';

const PressableBox = createBox<Theme, PressableProps>(Pressable);

type TouchableProps = Omit<ComponentProps<typeof PressableBox>, 'style'> & {
    role: Role;
    style?: StyleProp<ViewStyle>;
};

/** The base of every control: a pressable `Box` with a pressed state and a minimum target size. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
    return (
        <PressableBox
            minWidth={sizes.touchTarget}
            minHeight={sizes.touchTarget}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
