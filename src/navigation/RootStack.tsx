import { useIsFocused } from '@react-navigation/native';
import { CardStyleInterpolators, createStackNavigator } from '@react-navigation/stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import type { RootStackParamList } from '@/navigation/routes';

export const Stack = createStackNavigator<RootStackParamList>();

/** Its screens draw their own headers and scroll their own content. */
export function RootStack({ children }: PropsWithChildren): ReactElement {
    // The navigator ignores the system's reduced-motion setting.
    const cardStyleInterpolator = useReducedMotion()
        ? CardStyleInterpolators.forFadeFromCenter
        : undefined;

    return (
        <Stack.Navigator
            screenOptions={{
                headerShown: false,
                cardStyle: { flex: 1 },
                cardStyleInterpolator,
                // A virtualized list loses its scroll offset while its screen is detached.
                detachPreviousScreen: false,
            }}
            screenLayout={(props) => <ScreenLayout {...props} />}
        >
            {children}
        </Stack.Navigator>
    );
}

function ScreenLayout({ children }: PropsWithChildren): ReactElement {
    const isFocused = useIsFocused();

    return (
        <>
            {children}
            {isFocused && <DoubleTapGuard />}
        </>
    );
}
