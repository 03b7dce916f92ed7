import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Fragment } from 'react';

jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    registerRootComponent: jest.fn(),
}));

// jest-expo has no usable mock of these native modules.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('expo-network', () => ({
    addNetworkStateListener: () => ({ remove: jest.fn() }),
    getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-webview', () => ({}));

it('starts on Welcome with the native services', async () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://localhost';
    process.env.EXPO_PUBLIC_TERMS_URL = 'http://localhost/terms';
    process.env.EXPO_PUBLIC_PRIVACY_URL = 'http://localhost/privacy';
    jest.requireActual('../index');
    const Root = jest.mocked(registerRootComponent).mock.lastCall?.[0] ?? Fragment;

    render(<Root />);

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeEnabled();
});
