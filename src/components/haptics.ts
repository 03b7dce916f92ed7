import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
    selection: () => Haptics.selectionAsync(),
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTIC_PLAYERS): void {
    // The call rejects on a device without a vibrator, where no feedback is the right result.
    HAPTIC_PLAYERS[kind]().catch(() => undefined);
}
