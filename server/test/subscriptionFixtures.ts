import { createFakePurchaseToken, type FakeStatus } from '../dev/fakes/purchaseVerifiers.fake.js';
import type { Subscription } from '../src/subscriptions/subscriptionSchemas.js';
import { setClock } from './testClock.js';
import type { TestServer, TestUser } from './testServer.js';

const MS_PER_DAY = 86_400_000;

/** Returns the time `dayCount` days from now. */
export function addDays(dayCount: number): Date {
    return new Date(Date.now() + dayCount * MS_PER_DAY);
}

export async function runJobsAfterDays(server: TestServer, dayCount: number): Promise<void> {
    setClock(addDays(dayCount));
    await server.runDueJobs();
}

export async function fetchSubscription(user: TestUser): Promise<Subscription> {
    return (await user.api.get('/account')).body.subscription;
}

/** Creates or updates the user's monthly purchase in the fake store. */
export async function submitFakePurchase(user: TestUser, status: FakeStatus): Promise<void> {
    const purchaseToken = createFakePurchaseToken(user.id, status, 'monthly');
    await user.api.post('/purchases').send({ store: 'apple', purchaseToken }).expect(200);
}
