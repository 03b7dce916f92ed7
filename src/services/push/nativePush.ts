import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import type { Push, PushMessage } from '@/services/push/push';

/** The server names this channel in each FCM message. */
const ANDROID_CHANNEL_ID = 'deliveries';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
};

export const nativePush: Push = {
    async getPermission() {
        // Android 13 reports status=denied before the first request, so only canAskAgain is reliable.
        const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
        if (granted) return 'granted';
        return canAskAgain ? 'undetermined' : 'denied';
    },

    async register() {
        // Android 13 shows the permission dialog only once a channel exists.
        if (Platform.OS === 'android') await createAndroidChannel();

        if (!(await requestPermission())) return null;

        const { type, data } = await Notifications.getDevicePushTokenAsync();
        return { platform: type === 'ios' ? 'ios' : 'android', token: data };
    },

    onMessage(listener) {
        function reportPress({ notification }: Notifications.NotificationResponse): void {
            // Otherwise the next listener, after another sign-in, would get this press again.
            Notifications.clearLastNotificationResponse();
            listener({ kind: readKind(notification), isPressed: true });
        }

        Notifications.setNotificationHandler({
            handleNotification: async () => FOREGROUND_BEHAVIOR,
        });
        const subscriptions = [
            Notifications.addNotificationResponseReceivedListener(reportPress),
            Notifications.addNotificationReceivedListener((notification) =>
                listener({ kind: readKind(notification), isPressed: false }),
            ),
        ];

        const launchResponse = Notifications.getLastNotificationResponse();
        if (launchResponse) reportPress(launchResponse);

        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};

/** Skips the request if permission is granted, because on Android a request can pause the activity. */
async function requestPermission(): Promise<boolean> {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted || (await Notifications.requestPermissionsAsync()).granted;
}

async function createAndroidChannel(): Promise<void> {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: i18n.t('push:channel.name'),
        description: i18n.t('push:channel.description'),
        importance: Notifications.AndroidImportance.HIGH,
    });
}

function readKind({ request }: Notifications.Notification): PushMessage['kind'] {
    return request.content.data?.kind === 'schedule' ? 'schedule' : 'issue';
}
