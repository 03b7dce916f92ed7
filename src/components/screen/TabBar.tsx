import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Box } from '@/components/Box';
import { playHaptic } from '@/components/haptics';
import { TAB_BAR_CONTENT_HEIGHT, useTabBarInset } from '@/components/screen/screenInsets';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsDarkTheme } from '@/theme/appearanceStore';
import { contentColumnProps, LIMITED_FONT_SCALE, useAppTheme } from '@/theme/theme';

const ICON_SIZE = 24;
/** iOS has no trait for `tablist` or `tab`. VoiceOver calls the children of a `tabbar` tabs. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
    const { colors } = useAppTheme();
    const isDark = useIsDarkTheme();
    const height = useTabBarInset();
    // BlurView only tints on Android, where text would show through a translucent bar.
    const backgroundColor = Platform.OS === 'android' ? 'background' : 'translucentBackground';

    function selectTab(route: Route<string>, isSelected: boolean): void {
        const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
        });
        if (isSelected || event.defaultPrevented) return;

        playHaptic('selection');
        navigation.navigate(route.name, route.params);
    }

    return (
        <Box position="absolute" left={0} right={0} bottom={0} height={height}>
            <BlurView
                intensity={60}
                tint={isDark ? 'dark' : 'light'}
                style={StyleSheet.absoluteFill}
            />
            <Box
                borderTopWidth={1}
                borderColor="outline"
                backgroundColor={backgroundColor}
                style={StyleSheet.absoluteFill}
            />
            <Box
                accessibilityRole={TAB_LIST_ROLE}
                collapsable={false}
                flexDirection="row"
                {...contentColumnProps}
            >
                {state.routes.map((route, index) => {
                    const options = descriptors[route.key]?.options;
                    const isSelected = index === state.index;
                    const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
                    return (
                        <Touchable
                            key={route.key}
                            role="tab"
                            aria-selected={isSelected}
                            onPress={() => selectTab(route, isSelected)}
                            flex={1}
                            height={TAB_BAR_CONTENT_HEIGHT}
                            alignItems="center"
                            justifyContent="center"
                            gap="xs"
                            paddingTop="xs"
                        >
                            {options?.tabBarIcon?.({
                                focused: isSelected,
                                color: colors[color],
                                size: ICON_SIZE,
                            })}
                            <Text
                                variant="tabLabel"
                                color={color}
                                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                            >
                                {options?.title}
                            </Text>
                        </Touchable>
                    );
                })}
            </Box>
        </Box>
    );
}
