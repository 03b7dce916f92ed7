import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/routes';

/** Navigates from code outside a screen. Screens use `useNavigation`. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

export function openPaywall(): void {
    if (navigationRef.isReady()) navigationRef.navigate('Paywall');
}
