import { Router } from 'express';
import type { IdentityProviders } from '../../src/auth/identityProvider.js';
import type { ServerContext } from '../../src/serverContext.js';

export type FakeIdentityProviders = IdentityProviders;

export function createFakeIdentityProviders(): FakeIdentityProviders {
    return {};
}
