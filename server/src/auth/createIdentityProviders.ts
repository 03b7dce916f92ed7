import type { Logger } from 'pino';
import { parseOptionalGroup, type Environment } from '../config/environment.js';
import {
    appleSignInVariablesSchema,
    createAppleIdentityProvider,
} from './appleIdentityProvider.js';
import {
    createGoogleIdentityProvider,
    googleSignInVariablesSchema,
} from './googleIdentityProvider.js';
import type { IdentityProviders } from './identityProvider.js';

export function createIdentityProviders(
    environment: Environment,
    logger: Logger,
): IdentityProviders {
    const googleVariables = parseOptionalGroup(
        'Google sign-in',
        googleSignInVariablesSchema,
        environment,
        logger,
    );
    const appleVariables = parseOptionalGroup(
        'Apple sign-in',
        appleSignInVariablesSchema,
        environment,
        logger,
    );
    return {
        google: googleVariables && createGoogleIdentityProvider(googleVariables),
        apple: appleVariables && createAppleIdentityProvider(appleVariables),
    };
}
