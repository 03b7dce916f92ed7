import type { Logger } from 'pino';
import { parseOptionalGroup, type Environment } from '../config/environment.js';
import { appStoreVariablesSchema } from './appStoreClient.js';
import { createAppStoreVerifier } from './appStoreVerifier.js';
import { createGooglePlayVerifier, googlePlayVariablesSchema } from './googlePlayVerifier.js';
import type { PurchaseVerifiers } from './purchaseVerifier.js';

export function createPurchaseVerifiers(
    environment: Environment,
    logger: Logger,
): PurchaseVerifiers {
    const appleVariables = parseOptionalGroup(
        'App Store billing',
        appStoreVariablesSchema,
        environment,
        logger,
    );
    const googleVariables = parseOptionalGroup(
        'Google Play billing',
        googlePlayVariablesSchema,
        environment,
        logger,
    );
    return {
        apple: appleVariables && createAppStoreVerifier(appleVariables),
        google: googleVariables && createGooglePlayVerifier(googleVariables),
    };
}
