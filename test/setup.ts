import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { hideToast } from '@/components/toast/showToast';
import { endSession } from '@/features/auth/stores/sessionStore';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// Query garbage collection timers would otherwise keep the Jest process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
    setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delay) => setInterval(callback, delay).unref(),
    clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
    endSession();
    hideToast();
    await AsyncStorage.clear();
});

afterEach(() => {
    jest.useRealTimers();
});
