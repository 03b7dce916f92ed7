import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Blocks touches on its siblings just after it mounts, so that the second tap of a double tap cannot
 * press a control that the first one revealed.
 */
export function DoubleTapGuard(): ReactElement | null {
    const [isActive, setIsActive] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timer);
    }, []);

    if (!isActive) return null;
    return <View testID="doubleTapGuard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
