import type { AppDriver } from '../support/AppDriver';

/** Accepts the visible push prompt. Resolves once the server has the token. */
export async function allowNotifications(app: AppDriver): Promise<void> {
    await Promise.all([app.page.waitForResponse('**/push-token'), app.tapButton('Notify me')]);
}
