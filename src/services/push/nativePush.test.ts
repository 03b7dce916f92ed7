import { Platform } from 'react-native';

import { nativePush } from '@/services/push/nativePush';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    addNotificationReceivedListener: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');
const notification = { request: { content: { data: { kind: 'schedule' } } } };
const listener = jest.fn();

beforeEach(() => {
    jest.resetAllMocks();
    notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
    notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    notifications.getDevicePushTokenAsync.mockResolvedValue({
        type: Platform.OS,
        data: 'device-token',
    });
});

describe('getPermission', () => {
    it.each([
        { granted: true, canAskAgain: true, expectedPermission: 'granted' },
        { granted: false, canAskAgain: true, expectedPermission: 'undetermined' },
        { granted: false, canAskAgain: false, expectedPermission: 'denied' },
    ])(
        'returns $expectedPermission for granted=$granted canAskAgain=$canAskAgain',
        async ({ expectedPermission, ...response }) => {
            notifications.getPermissionsAsync.mockResolvedValue(response);

            expect(await nativePush.getPermission()).toBe(expectedPermission);
        },
    );
});

describe('register', () => {
    it('returns the device token with its platform', async () => {
        expect(await nativePush.register()).toEqual({
            platform: Platform.OS,
            token: 'device-token',
        });
    });

    it('returns null when permission is refused', async () => {
        notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

        expect(await nativePush.register()).toBeNull();
    });

    it('does not request a permission that is already granted', async () => {
        notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

        await nativePush.register();

        expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    });

    it('creates the deliveries channel on Android only', async () => {
        const channelCall = ['deliveries', expect.objectContaining({ name: 'Deliveries' })];

        await nativePush.register();

        expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(
            Platform.OS === 'android' ? [channelCall] : [],
        );
    });
});

describe('onMessage', () => {
    it('reports a foreground notification with isPressed=false', () => {
        nativePush.onMessage(listener);
        const [emitNotification] = notifications.addNotificationReceivedListener.mock.lastCall;

        emitNotification(notification);

        expect(listener).toHaveBeenCalledWith({ kind: 'schedule', isPressed: false });
    });

    it('reports a response with isPressed=true', () => {
        nativePush.onMessage(listener);
        const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

        emitResponse({ notification });

        expect(listener).toHaveBeenCalledWith({ kind: 'schedule', isPressed: true });
    });

    it('consumes the response that launched the app', () => {
        notifications.getLastNotificationResponse.mockReturnValue({ notification });

        nativePush.onMessage(listener);

        expect(listener).toHaveBeenCalledWith({ kind: 'schedule', isPressed: true });
        expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
    });

    it('removes both subscriptions on unsubscribe', () => {
        const remove = jest.fn();
        notifications.addNotificationReceivedListener.mockReturnValue({ remove });
        notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
        const unsubscribe = nativePush.onMessage(listener);

        unsubscribe();

        expect(remove).toHaveBeenCalledTimes(2);
    });
});
