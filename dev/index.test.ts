import { registerRootComponent } from 'expo';

function mockMissingModule(): never {
    throw new Error('Expo Go lacks this native module');
}

jest.mock('@react-native-google-signin/google-signin', () => mockMissingModule());
jest.mock('expo-iap', () => mockMissingModule());
jest.mock('expo-notifications', () => mockMissingModule());
jest.mock('expo-share-intent', () => mockMissingModule());

// Expo Go has these, but Jest cannot load them.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

it('loads without the native modules that Expo Go lacks', () => {
    jest.requireActual('./index');

    expect(registerRootComponent).toHaveBeenCalledTimes(1);
});
