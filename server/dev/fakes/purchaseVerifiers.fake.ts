import { Router } from 'express';
import type { PurchaseVerifiers } from '../../src/subscriptions/purchaseVerifier.js';
import type { ServerContext } from '../../src/serverContext.js';

export type FakePurchaseVerifiers = PurchaseVerifiers;

export function createFakePurchaseVerifiers(): FakePurchaseVerifiers {
    return {};
}

export function createStoreControlRouter(
    _fake: FakePurchaseVerifiers,
    _context: ServerContext,
): Router {
    return Router();
}
