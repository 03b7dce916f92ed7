import { EventEmitter } from 'node:events';

import { addEventListener, getLinkingURL } from 'expo-linking';
import { AppState, Platform } from 'react-native';

import { nativeShareIntent } from '@/services/shareIntent/nativeShareIntent';

const LINK = 'https://example.org/a';
const EXTENSION_URL = 'inkfold://dataUrl=inkfoldShareKey?nonce=1#weburl';
const isIos = Platform.OS === 'ios';

// The payloads of ExpoShareIntentModule.swift and ExpoShareIntentModule.kt.
const linkPayload = isIos
    ? JSON.stringify({ weburls: [{ url: LINK, meta: '{}' }], type: 'weburl' })
    : { text: LINK, type: 'text', meta: { title: null } };

const mockModuleEvents = new EventEmitter();
let mockStoredPayload: unknown;

jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'inkfold' } }));
jest.mock('expo-linking', () => ({
    getLinkingURL: jest.fn(),
    addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-share-intent', () => ({
    ...jest.requireActual('expo-share-intent'),
    ShareIntentModule: {
        addListener(eventName: string, eventListener: () => void) {
            mockModuleEvents.on(eventName, eventListener);
            return { remove: () => mockModuleEvents.off(eventName, eventListener) };
        },
        getShareIntent() {
            if (mockStoredPayload) mockModuleEvents.emit('onChange', { value: mockStoredPayload });
        },
        clearShareIntent(key: string) {
            if (key === 'inkfoldShareKey') mockStoredPayload = null;
        },
    },
}));

const listener = jest.fn();

function storeLaunchShare(): void {
    mockStoredPayload = linkPayload;
    jest.mocked(getLinkingURL).mockReturnValue(isIos ? EXTENSION_URL : null);
}

beforeEach(() => {
    jest.clearAllMocks();
    mockModuleEvents.removeAllListeners();
    mockStoredPayload = null;
    jest.mocked(getLinkingURL).mockReturnValue(null);
});

describe('nativeShareIntent', () => {
    it('reports the share that launched the app', () => {
        storeLaunchShare();

        nativeShareIntent.onShare(listener);

        expect(listener.mock.calls).toEqual([[LINK]]);
    });

    it('does not report the launch share to a later subscriber', () => {
        storeLaunchShare();
        const unsubscribe = nativeShareIntent.onShare(jest.fn());
        unsubscribe();

        nativeShareIntent.onShare(listener);

        expect(listener).not.toHaveBeenCalled();
    });

    it('reports a share that brings the app to the foreground once', () => {
        nativeShareIntent.onShare(listener);
        mockStoredPayload = linkPayload;

        jest.mocked(addEventListener).mock.lastCall?.[1]({ url: EXTENSION_URL });
        jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

        expect(listener.mock.calls).toEqual([[LINK]]);
    });

    it('reports the whole of a shared text', () => {
        const payload = { text: `Headline ${LINK}`, type: 'text' };
        nativeShareIntent.onShare(listener);

        mockModuleEvents.emit('onChange', { value: isIos ? JSON.stringify(payload) : payload });

        expect(listener.mock.calls).toEqual([[payload.text]]);
    });

    it('reports empty text for a share that the module cannot read', () => {
        nativeShareIntent.onShare(listener);

        mockModuleEvents.emit('onError', { value: 'empty uri for file sharing' });

        expect(listener.mock.calls).toEqual([['']]);
    });

    it('reports nothing after unsubscribing', () => {
        const unsubscribe = nativeShareIntent.onShare(listener);

        unsubscribe();
        mockModuleEvents.emit('onChange', { value: linkPayload });

        expect(listener).not.toHaveBeenCalled();
    });
});
