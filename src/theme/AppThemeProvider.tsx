import { ThemeProvider } from '@shopify/restyle';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useIsDarkTheme } from '@/theme/appearanceStore';
import { darkTheme, lightTheme } from '@/theme/theme';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
    const isDark = useIsDarkTheme();
    const theme = isDark ? darkTheme : lightTheme;

    // The native root view shows behind the keyboard and during screen transitions.
    useEffect(() => {
        void setBackgroundColorAsync(theme.colors.background);
    }, [theme]);

    return (
        <ThemeProvider theme={theme}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            {children}
        </ThemeProvider>
    );
}
