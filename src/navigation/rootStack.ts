import {
    CardStyleInterpolators,
    createStackNavigator,
    type StackNavigationOptions,
} from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList } from '@/navigation/routes';

export const Stack = createStackNavigator<RootStackParamList>();

/** Screens draw their own headers and scroll their own content. */
export function useStackScreenOptions(): StackNavigationOptions {
    const isMotionReduced = useReducedMotion();

    return {
        headerShown: false,
        cardStyle: { flex: 1 },
        // The navigator ignores the system's reduced-motion setting.
        cardStyleInterpolator: isMotionReduced
            ? CardStyleInterpolators.forFadeFromCenter
            : undefined,
    };
}
