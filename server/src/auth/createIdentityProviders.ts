import type { Logger } from 'pino';
import type { Environment } from '../config/environment.js';
import type { IdentityProviders } from './identityProvider.js';

export function createIdentityProviders(
    _environment: Environment,
    _logger?: Logger,
): IdentityProviders {
    return {};
}
