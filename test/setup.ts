import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { version as reactNativeVersion } from 'react-native/package.json';
import { setUpTests } from 'react-native-reanimated';

import { hideToast } from '@/components/toast/showToast';
import { endSession } from '@/features/auth/stores/sessionStore';

setUpTests();
// With a cold cache, a wait includes transforming the modules that React Native requires lazily.
configure({ asyncUtilTimeout: 60_000 });

// The preset reports version 1000, for which React Navigation uses a deprecated API.
const [major, minor] = reactNativeVersion.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

// The preset reports 200% text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Query garbage collection timers would otherwise keep the Jest process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
    setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delay) => setInterval(callback, delay).unref(),
    clearInterval: (timer) => clearInterval(timer),
});

// Polls and transitions update the rendered app at any time, and tests wait for the outcome.
// Testing Library still enables the flag during each act().
beforeAll(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

beforeEach(async () => {
    endSession();
    hideToast();
    await AsyncStorage.clear();
});

afterEach(() => {
    jest.useRealTimers();
});
