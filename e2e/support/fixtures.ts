import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { createAccount, type TestAccount } from './TestAccount';

/** A `data:` or `blob:` URL has an empty hostname. */
const LOCAL_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]', ''];

interface Fixtures {
    /** Fails the test on an uncaught page error, and on a non-loopback request, which it blocks. */
    app: AppDriver;
    /** A new account without items or a subscription. */
    account: TestAccount;
    /** A page on a server that resets every connection. */
    deadSiteUrl: string;
}

export const test = baseTest.extend<Fixtures>({
    app: async ({ context, page }, runTest) => {
        const pageErrors: Error[] = [];
        const externalUrls: string[] = [];
        context.on('weberror', (webError) => pageErrors.push(webError.error()));
        await context.route(
            ({ hostname }) => !LOCAL_HOSTNAMES.includes(hostname),
            (route) => {
                externalUrls.push(route.request().url());
                return route.abort();
            },
        );

        await runTest(new AppDriver(page));

        await context.unrouteAll({ behavior: 'ignoreErrors' });
        expect(pageErrors, 'uncaught page errors').toEqual([]);
        expect(externalUrls, 'non-loopback requests').toEqual([]);
    },
    account: async ({}, runTest) => runTest(await createAccount()),
    deadSiteUrl: async ({}, runTest) => {
        const server = createServer((socket) => socket.resetAndDestroy());
        await once(server.listen(0, '127.0.0.1'), 'listening');
        await runTest(`http://127.0.0.1:${(server.address() as AddressInfo).port}/article`);
        server.close();
    },
});
