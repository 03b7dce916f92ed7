import { createIdentityProviders } from './auth/createIdentityProviders.js';
import { runEntryPoint, waitForShutdownSignal } from './config/runEntryPoint.js';
import { readServerConfig } from './config/serverConfig.js';
import { createRemarkableClient } from './devices/remarkableClient.js';
import { createUrlFetcher } from './fetching/urlFetcher.js';
import { createLogger } from './logger.js';
import { createSmtpTransport } from './mail/mailTransport.js';
import { createPushSender } from './push/createPushSender.js';
import { startServer } from './startServer.js';
import { createPurchaseVerifiers } from './subscriptions/createPurchaseVerifiers.js';

await runEntryPoint(async () => {
    const config = readServerConfig(process.env);
    const logger = createLogger('info');
    const server = await startServer(config, {
        logger,
        fetchUrl: createUrlFetcher(config),
        mailTransport: createSmtpTransport(config.smtpUrl),
        identityProviders: createIdentityProviders(process.env, logger),
        purchaseVerifiers: createPurchaseVerifiers(process.env, logger),
        tabletClient: createRemarkableClient(process.env),
        pushSender: createPushSender(process.env, logger),
        httpMiddleware: [],
    });
    const shutdownSignal = waitForShutdownSignal();
    logger.info({ httpPort: server.httpPort, smtpPort: server.smtpPort }, 'Listening');

    logger.info({ signal: await shutdownSignal }, 'Shutting down');
    await server.close();
    // Clients of outside services keep idle connections open.
    process.exit(0);
});
