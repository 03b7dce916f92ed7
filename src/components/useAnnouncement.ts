import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | false | undefined): void {
    useEffect(() => {
        if (!message) return;

        if (Platform.OS === 'ios') {
            // Without `queue`, each announcement interrupts the previous one.
            AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
        } else {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
