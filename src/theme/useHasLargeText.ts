import { useWindowDimensions } from 'react-native';

import { LIMITED_FONT_SCALE } from '@/theme/theme';

/** Returns true at the system text sizes that need more room than the default layout has. */
export function useHasLargeText(): boolean {
    return useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
}
