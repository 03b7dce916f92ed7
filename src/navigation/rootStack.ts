import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';

import type { RootStackParamList } from '@/navigation/routes';

export const Stack = createStackNavigator<RootStackParamList>();

/** Screens draw their own headers and scroll their own content. */
export const stackScreenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
};
