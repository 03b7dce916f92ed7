import { eq } from 'drizzle-orm';
import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { authenticateRequest } from '../../src/auth/authenticateRequest.js';
import { ApiError } from '../../src/http/apiError.js';
import type { ServerContext } from '../../src/serverContext.js';
import { getSubscription } from '../../src/subscriptions/entitlement.js';
import { grantSubscription } from '../../src/subscriptions/grantSubscription.js';
import { submitPurchase } from '../../src/subscriptions/purchaseUpdates.js';
import type { PurchaseVerifiers, StorePurchase } from '../../src/subscriptions/purchaseVerifier.js';
import {
    billingPeriodEnum,
    purchases,
    type Purchase,
} from '../../src/subscriptions/subscriptionTables.js';
import { MS_PER_DAY } from '../../src/units.js';

const PERIOD_DAYS = { trial: 14, grace: 16, expired: 0, monthly: 30, annual: 365 };
const TOKEN_FORMAT = 'fake-purchase:<status>:<billingPeriod>:<userId>:<startedAtMs>';

const statusSchema = z.enum(['trial', 'active', 'grace', 'expired']);
const tokenFieldsSchema = z.tuple([
    z.literal('fake-purchase'),
    statusSchema,
    z.enum(billingPeriodEnum.enumValues),
    z.uuid(),
    z.coerce.number().int(),
]);

export type FakeStatus = z.output<typeof statusSchema>;

export interface FakePurchaseVerifiers extends PurchaseVerifiers {
    /** Makes the user's tokens up to now report `status`, and returns the token that says so. */
    overrideStatus: (
        userId: string,
        status: FakeStatus,
        billingPeriod: Purchase['billingPeriod'],
    ) => string;
}

/** A token describes its whole purchase, so the fake store needs no state across restarts. */
export function createFakePurchaseToken(
    userId: string,
    status: FakeStatus,
    billingPeriod: Purchase['billingPeriod'],
): string {
    return ['fake-purchase', status, billingPeriod, userId, Date.now()].join(':');
}

function parseToken(token: string): z.output<typeof tokenFieldsSchema> {
    const fields = tokenFieldsSchema.safeParse(token.split(':'));
    if (!fields.success) {
        throw new ApiError('invalid_purchase', `purchaseToken must be ${TOKEN_FORMAT}`);
    }
    return fields.data;
}

/** A trial or a paid period renews when it ends; a grace period expires. */
function simulatePurchase(token: string): StorePurchase {
    const [, initialStatus, billingPeriod, userId, startedAtMs] = parseToken(token);
    const firstPeriodDays = PERIOD_DAYS[initialStatus === 'active' ? billingPeriod : initialStatus];
    let endsAtMs = startedAtMs + firstPeriodDays * MS_PER_DAY;
    let status = initialStatus === 'grace' && endsAtMs <= Date.now() ? 'expired' : initialStatus;
    while (status !== 'expired' && endsAtMs <= Date.now()) {
        status = 'active';
        endsAtMs += PERIOD_DAYS[billingPeriod] * MS_PER_DAY;
    }
    return {
        storePurchaseId: userId,
        lookupKey: token,
        billingPeriod,
        status,
        willRenew: status !== 'expired',
        periodEndsAt: new Date(endsAtMs),
        buyerId: userId,
        replacedPurchaseId: null,
        needsAcknowledgement: false,
    };
}

export function createFakePurchaseVerifiers(): FakePurchaseVerifiers {
    const overrideByUserId = new Map<string, { token: string; createdAtMs: number }>();

    async function fetchPurchase(token: string): Promise<StorePurchase> {
        const [, , , userId, startedAtMs] = parseToken(token);
        const override = overrideByUserId.get(userId);
        const isOverridden = override && override.createdAtMs >= startedAtMs;
        return simulatePurchase(isOverridden ? override.token : token);
    }

    const verifier = { verifyPurchase: fetchPurchase, fetchPurchase };
    return {
        apple: { ...verifier, verifyNotification: async () => null },
        google: verifier,
        overrideStatus: (userId, status, billingPeriod) => {
            const token = createFakePurchaseToken(userId, status, billingPeriod);
            overrideByUserId.set(userId, { token, createdAtMs: Date.now() });
            return token;
        },
    };
}

/** Each route changes the caller's subscription, ends complimentary access and returns the result. */
export function createStoreControlRouter(
    fake: FakePurchaseVerifiers,
    context: ServerContext,
): Router {
    const { database } = context;
    const createStatusHandler =
        (status: FakeStatus): RequestHandler =>
        async (request, response) => {
            const { userId } = await authenticateRequest(context, request);
            const { store, billingPeriod } = await getSubscription(database, userId);
            const purchaseToken = fake.overrideStatus(userId, status, billingPeriod ?? 'monthly');

            await grantSubscription(database, userId, 0);
            await database.delete(purchases).where(eq(purchases.userId, userId));
            await submitPurchase(context, userId, { store: store ?? 'apple', purchaseToken });
            response.json(await getSubscription(database, userId));
        };

    return Router()
        .post('/store/expire', createStatusHandler('expired'))
        .post('/store/grace', createStatusHandler('grace'));
}
