import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createFakePurchaseToken } from '../../dev/fakes/purchaseVerifiers.fake.js';
import { startAppStoreMock } from '../../test/mocks/appStoreMock.js';
import { startGooglePlayMock } from '../../test/mocks/googlePlayMock.js';
import { createLogger } from '../logger.js';
import { createPurchaseVerifiers } from './createPurchaseVerifiers.js';

const logger = createLogger('silent');
const appStore = await startAppStoreMock();
const play = await startGooglePlayMock();

describe('createPurchaseVerifiers', () => {
    it.each(['apple', 'google'] as const)(
        "refuses the fake store's token for %s",
        async (store) => {
            const verifiers = createPurchaseVerifiers(
                { ...appStore.environment, ...play.environment },
                logger,
            );
            const fakeToken = createFakePurchaseToken(randomUUID(), 'active', 'annual');

            const verification = verifiers[store]?.verifyPurchase(fakeToken);

            await expect(verification).rejects.toMatchObject({ code: 'invalid_purchase' });
        },
    );

    it('creates no verifier for an unset group', () => {
        expect(createPurchaseVerifiers({}, logger)).toEqual({ apple: null, google: null });
    });

    it('names the missing variable of an incomplete group', () => {
        const variables = { ...appStore.environment, APP_STORE_KEY_ID: undefined };

        expect(() => createPurchaseVerifiers(variables, logger)).toThrow(
            'APP_STORE_KEY_ID: must be set',
        );
    });

    it('names the variable whose file has the wrong content', () => {
        const variables = {
            ...play.environment,
            GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: appStore.environment.APP_STORE_KEY_FILE,
        };

        expect(() => createPurchaseVerifiers(variables, logger)).toThrow(
            'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: must be the path of a readable file that holds a service account JSON key',
        );
    });
});
