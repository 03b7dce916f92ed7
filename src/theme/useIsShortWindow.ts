import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 700;

/** Returns true on a small phone, where decoration would push a screen's action out of view. */
export function useIsShortWindow(): boolean {
    return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
