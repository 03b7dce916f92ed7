import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { navigationRef } from '@/navigation/navigationRef';
import { useIsDarkTheme } from '@/theme/appearanceStore';
import { useAppTheme } from '@/theme/theme';

export function NavigationProvider({ children }: PropsWithChildren): ReactElement {
    const { colors } = useAppTheme();
    const navigationTheme: Theme = {
        ...DefaultTheme,
        dark: useIsDarkTheme(),
        colors: { ...DefaultTheme.colors, background: colors.background },
    };

    return (
        <NavigationContainer ref={navigationRef} theme={navigationTheme}>
            {children}
        </NavigationContainer>
    );
}
