import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, useAppTheme } from '@/theme/theme';

export const TAB_BAR_CONTENT_HEIGHT = 56;

/** Returns the padding that clears the system bars and leaves a margin where there are none. */
export function useScreenInsets(): { top: number; bottom: number } {
    const { top, bottom } = useSafeAreaInsets();
    const { spacing } = useAppTheme();

    return {
        top: Math.max(top, spacing.l) + spacing.s,
        bottom: Math.max(bottom, spacing.m) + spacing.s,
    };
}

/** Returns the height of the tab bar, which overlays the bottom of each tab's content. */
export function useTabBarInset(): number {
    const { bottom } = useSafeAreaInsets();
    const { spacing } = useAppTheme();

    return TAB_BAR_CONTENT_HEIGHT + Math.max(bottom, spacing.s);
}

/** Returns the bottom padding that clears both the tab bar and the floating button. */
export function useFloatingButtonInset(): number {
    const { spacing } = useAppTheme();

    return useTabBarInset() + spacing.l + sizes.floatingButton + spacing.m;
}
