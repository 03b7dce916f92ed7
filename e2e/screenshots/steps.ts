import type { Route } from '@playwright/test';

import { API_URL } from '../support/addresses';
import type { AppDriver, PickedFile } from '../support/AppDriver';

export type Step = (app: AppDriver) => Promise<unknown>;

export const enableAirplaneMode: Step = (app) => app.enableAirplaneMode();

/** Taps the first match of each name in turn. */
export function tapButtons(...names: (string | RegExp)[]): Step {
    return async (app) => {
        for (const name of names) await app.getButton(name).first().tap();
    };
}

export function openTab(name: string): Step {
    return (app) => app.openTab(name);
}

export function selectOption(name: string): Step {
    return (app) => app.selectOption(name);
}

export function fillField(label: string, value: string): Step {
    return (app) => app.getField(label).fill(value);
}

export function pickFile(buttonName: string, file: PickedFile): Step {
    return (app) => app.pickFile(buttonName, file);
}

export function shareText(text: string): Step {
    return (app) => app.shareText(text);
}

export function scrollToText(text: string | RegExp): Step {
    return (app) => app.getText(text).first().scrollIntoViewIfNeeded();
}

function routeRequests(path: string | RegExp, handleRoute: (route: Route) => unknown): Step {
    const isMatch = ({ origin, pathname }: URL): boolean =>
        origin === API_URL && (typeof path === 'string' ? pathname === path : path.test(pathname));
    return (app) => app.page.context().route(isMatch, handleRoute);
}

export function stallRequests(path: string | RegExp): Step {
    return routeRequests(path, () => undefined);
}

export function failRequests(path: string | RegExp): Step {
    const json = { code: 'internal_error', message: 'Simulated failure' };
    return routeRequests(path, (route) => route.fulfill({ status: 500, json }));
}

/** Edits real responses, for a state that the server takes hours to reach or leaves at once. */
export function editResponses<Body>(path: string | RegExp, editBody: (body: Body) => Body): Step {
    return routeRequests(path, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: editBody(await response.json()) });
    });
}
