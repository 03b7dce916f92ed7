import {
    expect,
    type FileChooser,
    type FrameLocator,
    type Locator,
    type Page,
} from '@playwright/test';

import { API_URL, APP_URL } from './addresses';
import type { TestAccount } from './TestAccount';

/** The key under which dev/secureStorage.fake.ts keeps the session. */
const SESSION_STORAGE_KEY = 'secureStorage.session';

export type PickedFile = Parameters<FileChooser['setFiles']>[0];

/** Operates the app by touch, and finds its controls by role and label. */
export class AppDriver {
    /** The open sheet, else the whole app. */
    readonly screen: Locator;
    /** The document that shows an article or an issue. */
    readonly reader: FrameLocator;

    constructor(readonly page: Page) {
        this.screen = page.locator('[aria-modal], body:not(:has([aria-modal]))');
        this.reader = page.frameLocator('iframe[title=Reader]');
    }

    /** Starts the app, signed in to `account` if there is one. */
    async launchApp(account?: TestAccount): Promise<void> {
        if (account) {
            const entry = { name: SESSION_STORAGE_KEY, value: JSON.stringify(account.session) };
            const origins = [{ origin: APP_URL, localStorage: [entry] }];
            await this.page.context().setStorageState({ cookies: [], origins });
        }
        await this.restartApp();
    }

    async restartApp(): Promise<void> {
        await this.page.goto(APP_URL);
        await expect(this.getButton('Dev menu')).toBeVisible();
    }

    /** Unlike `context.setOffline`, this lets the app restart, as an installed app can. */
    async enableAirplaneMode(): Promise<void> {
        await this.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
        await this.page.evaluate(() => window.dispatchEvent(new Event('offline')));
    }

    async disableAirplaneMode(): Promise<void> {
        await this.page.unroute(`${API_URL}/**`);
        await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
    }

    /** Matches a button by its label, or a row by its title. */
    getButton(name: string | RegExp): Locator {
        const title = this.page.getByText(name, { exact: true });
        return this.screen
            .getByRole('button', { name, exact: true })
            .or(this.screen.getByRole('button').filter({ has: title }));
    }

    getField(label: string): Locator {
        return this.screen
            .getByLabel(label, { exact: true })
            .and(this.page.locator('input, textarea'));
    }

    /** Ignores the screens and tabs that stay mounted behind the current one. */
    getText(text: string | RegExp): Locator {
        return this.page
            .getByText(text, { exact: true })
            .and(this.page.locator(':not([aria-hidden=true] *)'))
            .filter({ visible: true });
    }

    async tapButton(name: string | RegExp): Promise<void> {
        await this.getButton(name).tap();
    }

    async openTab(name: string): Promise<void> {
        await this.screen.getByRole('tab', { name }).tap();
    }

    async selectOption(name: string): Promise<void> {
        await this.screen.getByRole('radio', { name, exact: true }).tap();
    }

    async pickFile(buttonName: string, file: PickedFile): Promise<void> {
        const [fileChooser] = await Promise.all([
            this.page.waitForEvent('filechooser'),
            this.tapButton(buttonName),
        ]);
        await fileChooser.setFiles(file);
    }

    async saveLink(url: string): Promise<void> {
        await this.tapButton('Add');
        await this.getField('Web address').fill(url);
        await this.tapButton('Save link');
    }

    /** The dev menu stands in for the system's share sheet. */
    async shareText(text: string): Promise<void> {
        await this.tapButton('Dev menu');
        await this.getField('Shared text').fill(text);
        await this.tapButton('Share');
    }

    readClipboard(): Promise<string> {
        return this.page.evaluate(() => navigator.clipboard.readText());
    }
}
