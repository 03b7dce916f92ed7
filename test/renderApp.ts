import { CommonActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList, TabParamList } from '@/navigation/routes';
import { renderRoot, type RenderOptions, type TestContext } from '@test/renderScreen';

type ParamList = RootStackParamList & TabParamList;

type Route = {
    [Name in keyof ParamList]: { name: Name; params?: ParamList[Name] };
}[keyof ParamList];

interface AppRenderOptions extends RenderOptions {
    /** A tab or a stack screen to open after start-up. */
    route?: Route;
}

/** Renders the whole app with fake services and a fake API. */
export async function renderApp({
    route,
    ...options
}: AppRenderOptions = {}): Promise<TestContext> {
    const context = await renderRoot(App, options);
    if (route) {
        await act(async () =>
            navigationRef.dispatch(CommonActions.navigate(route.name, route.params)),
        );
    }
    return context;
}

export function getCurrentRouteName(): string | undefined {
    return navigationRef.getCurrentRoute()?.name;
}
