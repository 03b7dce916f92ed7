import { eq } from 'drizzle-orm';
import { callExternalService, requireConfigured } from '../externalServices.js';
import { ApiError } from '../http/apiError.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { ServerContext } from '../serverContext.js';
import { matchStorePurchase, recordPurchase } from './recordPurchase.js';
import { purchases, type Store } from './subscriptionTables.js';

export async function submitPurchase(
    { database, logger, purchaseVerifiers }: ServerContext,
    userId: string,
    { store, purchaseToken }: { store: Store; purchaseToken: string },
): Promise<void> {
    const verifier = requireConfigured(purchaseVerifiers[store], `store=${store}`);
    const storePurchase = await callExternalService(logger, 'store_unavailable', () =>
        verifier.verifyPurchase(purchaseToken),
    );
    const purchase = await recordPurchase(database, userId, store, storePurchase);
    // The job acknowledges the purchase, and retries if the store fails.
    if (storePurchase.needsAcknowledgement) {
        await enqueueJob(database, 'refreshPurchase', purchase.id);
    }
    if (purchase.userId !== userId) {
        throw new ApiError(
            'purchase_owned_by_other_account',
            `The purchase from store=${store} is bound to another account`,
        );
    }
}

/** Follows renewal, grace, expiry and refund without the app being opened. */
export async function refreshPurchase(
    { database, purchaseVerifiers }: ServerContext,
    purchaseId: string,
): Promise<void> {
    const [purchase] = await database.select().from(purchases).where(eq(purchases.id, purchaseId));
    if (!purchase || purchase.status === 'replaced') return;
    const { userId, store, lookupKey } = purchase;

    const verifier = requireConfigured(purchaseVerifiers[store], `store=${store}`);
    const storePurchase = await verifier.fetchPurchase(lookupKey);
    // Recording comes last because it reschedules this job, which would cancel a retry.
    if (storePurchase.needsAcknowledgement) await verifier.acknowledgePurchase?.(lookupKey);
    await recordPurchase(database, userId, store, storePurchase);
}

/** A notification only triggers a refresh, so a repeated or reordered one does no harm. */
export async function receiveAppStoreNotification(
    { database, logger, purchaseVerifiers }: ServerContext,
    signedPayload: string,
): Promise<void> {
    const verifier = requireConfigured(purchaseVerifiers.apple, 'store=apple');
    const storePurchaseId = await callExternalService(logger, 'store_unavailable', () =>
        verifier.verifyNotification(signedPayload),
    );
    if (!storePurchaseId) return;

    const [purchase] = await database
        .select({ id: purchases.id })
        .from(purchases)
        .where(matchStorePurchase('apple', storePurchaseId));
    if (purchase) await enqueueJob(database, 'refreshPurchase', purchase.id);
}
