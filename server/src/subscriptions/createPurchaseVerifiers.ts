import type { Logger } from 'pino';
import type { Environment } from '../config/environment.js';
import type { PurchaseVerifiers } from './purchaseVerifier.js';

export function createPurchaseVerifiers(
    _environment: Environment,
    _logger?: Logger,
): PurchaseVerifiers {
    return {};
}
