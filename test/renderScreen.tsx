import { createStackNavigator } from '@react-navigation/stack';
import { render, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';
import { SESSION_STORAGE_KEY, type Session } from '@/features/auth/stores/sessionStore';
import { navigationRef } from '@/navigation/navigationRef';
import type { Services } from '@/services/services';
import { createFakeApi, type FakeApi } from '@test/fakeApi';
import { TEST_SESSION } from '@test/fixtures/account';
import { createTestServices } from '@test/testServices';

const TestStack = createStackNavigator();

export interface RenderOptions {
    api?: FakeApi;
    services?: Partial<Services>;
    /** Defaults to `TEST_SESSION`. `null` starts signed out. */
    session?: Session | null;
}

export interface TestContext {
    api: FakeApi;
    services: Services;
}

/** Renders `element` as the only screen, inside every provider. Use `renderApp` to navigate. */
export function renderScreen(element: ReactElement, options?: RenderOptions): Promise<TestContext> {
    return renderRoot(
        ({ services }) => (
            <AppProviders services={services}>
                <TestStack.Navigator screenOptions={{ headerShown: false }}>
                    <TestStack.Screen name="Test">{() => element}</TestStack.Screen>
                </TestStack.Navigator>
            </AppProviders>
        ),
        options,
    );
}

/** Stores the session, renders `Root` and waits until start-up has finished. */
export async function renderRoot(
    Root: ComponentType<{ services: Services }>,
    { api = createFakeApi(), services: overrides, session = TEST_SESSION }: RenderOptions = {},
): Promise<TestContext> {
    const services = createTestServices(overrides);
    if (session) await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));

    render(<Root services={services} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));

    return { api, services };
}
