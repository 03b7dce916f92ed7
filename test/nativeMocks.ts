jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => ({
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
}));

jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }],
    getCalendars: () => [{ timeZone: 'Europe/Lisbon', uses24hourClock: true, firstWeekday: 2 }],
}));

jest.mock('react-native/Libraries/Modal/Modal', () => ({
    __esModule: true,
    default: jest.requireActual('./MockModal').MockModal,
}));

// FlashList renders no row without measurements, and its own jestSetup does not work in 2.0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// Animations finish at once; a repeating one would keep fake timers running forever.
jest.mock('react-native-reanimated', () => {
    const { useScrollViewOffset, withRepeat, withSpring, withTiming } = jest.requireActual(
        'react-native-reanimated/mock',
    );
    return {
        __esModule: true,
        ...jest.requireActual('react-native-reanimated'),
        // The real hook needs a native scroll view.
        useScrollViewOffset,
        withRepeat,
        withSpring,
        withTiming,
    };
});
