import type { Logger } from 'pino';
import type { Environment } from '../src/config/environment.js';
import { readServerConfig, type ServerConfig } from '../src/config/serverConfig.js';
import { createUrlFetcher } from '../src/fetching/urlFetcher.js';
import { createSmtpTransport } from '../src/mail/mailTransport.js';
import type { ServerDependencies } from '../src/serverContext.js';
import { createFakeIdentityProviders } from './fakes/identityProviders.fake.js';
import {
    createFakePurchaseVerifiers,
    type FakePurchaseVerifiers,
} from './fakes/purchaseVerifiers.fake.js';
import { createFakePushSender, type FakePushSender } from './fakes/pushSender.fake.js';
import { createFakeTabletClient, type FakeTabletClient } from './fakes/tabletClient.fake.js';

export interface LocalDependencies extends ServerDependencies {
    purchaseVerifiers: FakePurchaseVerifiers;
    tabletClient: FakeTabletClient;
    pushSender: FakePushSender;
}

/** Completes `environment` with the values that the dev entry, tests and benchmarks share. */
export function createLocalConfig(environment: Environment): ServerConfig {
    return readServerConfig({
        PORT: '0',
        INBOUND_SMTP_PORT: '0',
        PUBLIC_URL: 'http://localhost:4000',
        MAIL_DOMAIN: 'in.inkfold.test',
        ENCRYPTION_KEY: Buffer.alloc(32, 'local').toString('base64'),
        FETCH_ALLOWED_CIDRS: '127.0.0.0/8,::1/128',
        ...environment,
    });
}

export function createLocalDependencies(config: ServerConfig, logger: Logger): LocalDependencies {
    return {
        logger,
        fetchUrl: createUrlFetcher(config),
        mailTransport: createSmtpTransport(config.smtpUrl),
        identityProviders: createFakeIdentityProviders(),
        purchaseVerifiers: createFakePurchaseVerifiers(),
        tabletClient: createFakeTabletClient(),
        pushSender: createFakePushSender(),
        httpMiddleware: [],
    };
}
