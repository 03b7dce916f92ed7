import { describe, expect, it } from 'vitest';
import { startGooglePlayMock } from '../../test/mocks/googlePlayMock.js';
import { addDays } from '../../test/testClock.js';
import { createGooglePlayVerifier, googlePlayVariablesSchema } from './googlePlayVerifier.js';

const play = await startGooglePlayMock();
const verifier = createGooglePlayVerifier(googlePlayVariablesSchema.parse(play.environment));

describe('createGooglePlayVerifier', () => {
    it.each([
        ['ACTIVE', 'active'],
        ['CANCELED', 'active'],
        ['IN_GRACE_PERIOD', 'grace'],
        ['PENDING', 'suspended'],
        ['ON_HOLD', 'suspended'],
        ['PAUSED', 'suspended'],
        ['PENDING_PURCHASE_CANCELED', 'expired'],
        ['EXPIRED', 'expired'],
    ])('maps the state %s to the status %s', async (state, expectedStatus) => {
        const { purchaseToken } = play.createSubscription({ state });

        const purchase = await verifier.verifyPurchase(purchaseToken);

        expect(purchase.status).toBe(expectedStatus);
    });

    it('reports a cancelled purchase as expired after its expiry time', async () => {
        const { purchaseToken } = play.createSubscription({
            state: 'CANCELED',
            expiryTime: addDays(-1),
        });

        const purchase = await verifier.verifyPurchase(purchaseToken);

        expect(purchase).toMatchObject({ status: 'expired', willRenew: false });
    });

    it.each([{ productId: 'app.other' }, { basePlanId: 'weekly' }])(
        'refuses %o',
        async (fields) => {
            const { purchaseToken } = play.createSubscription(fields);

            const verification = verifier.verifyPurchase(purchaseToken);

            await expect(verification).rejects.toMatchObject({ code: 'invalid_purchase' });
        },
    );
});
