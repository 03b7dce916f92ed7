import { randomBytes } from 'node:crypto';

import { expect } from '@playwright/test';
import type { Client } from 'openapi-fetch';

import type { Item, paths, Session } from '@/api/generated/schema';

import { callControlRoute, createApiClient, readBody } from './devServer';

export const TIME_ZONE = 'Europe/Lisbon';

export function createEmailAddress(domain = 'inkfold.test'): string {
    return `reader-${randomBytes(4).toString('hex')}@${domain}`;
}

/** Signs in through the fake provider, since a run would exceed the hourly limit of mailed codes. */
export async function signInToAccount(email: string): Promise<TestAccount> {
    const body = { identityToken: `fake-identity:${email}`, timezone: TIME_ZONE };
    const result = await readBody(createApiClient().POST('/auth/google', { body }));
    if (result.status !== 'signed_in') {
        throw new Error(`Received status=${result.status} for email=${email}`);
    }
    return new TestAccount(email, { token: result.token, userId: result.userId });
}

/** Each test has its own account, so tests can run in any order. */
export function createAccount(email = createEmailAddress()): Promise<TestAccount> {
    return signInToAccount(email);
}

/** Arranges and inspects an account through the API. */
export class TestAccount {
    readonly api: Client<paths>;

    constructor(
        readonly email: string,
        readonly session: Session,
    ) {
        this.api = createApiClient(session.token);
    }

    async listItems(): Promise<Item[]> {
        return (await readBody(this.api.GET('/items'))).items;
    }

    getItem(id: string): Promise<Item> {
        return readBody(this.api.GET('/items/{id}', { params: { path: { id } } }));
    }

    /** Returns the id of the item once the server has processed it. */
    async saveArticle({ url }: { url: string }, { queue = false } = {}): Promise<string> {
        const { id } = await readBody(this.api.POST('/items', { body: { url, queue } }));
        await expect.poll(async () => (await this.getItem(id)).status).not.toBe('processing');
        return id;
    }

    /** Uses the token format of server/dev/fakes/purchaseVerifiers.fake.ts. */
    async setMonthlyPlan(status: 'trial' | 'active' | 'grace' | 'expired'): Promise<void> {
        const purchaseToken = `fake-purchase:${status}:monthly:${this.session.userId}:${Date.now()}`;
        await this.api.POST('/purchases', { body: { store: 'apple', purchaseToken } });
    }

    /** Builds an issue from the queue and waits for its files. */
    async buildIssue(): Promise<void> {
        const { id } = await readBody(this.api.POST('/issues', { body: {} }));
        await expect
            .poll(() => readBody(this.api.GET('/issues/{id}', { params: { path: { id } } })))
            .toMatchObject({ status: 'ready' });
    }

    async revokeTabletLink(): Promise<void> {
        await callControlRoute('POST', '/tablet/revoke', this.session.token);
    }

    async listTabletDocuments(): Promise<{ title: string }[]> {
        const response = await callControlRoute('GET', '/tablet/documents', this.session.token);
        return (await response.json()).documents;
    }
}
