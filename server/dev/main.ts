import cors from 'cors';
import { Router } from 'express';
import pretty from 'pino-pretty';
import { runEntryPoint, waitForShutdownSignal } from '../src/config/runEntryPoint.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/startServer.js';
import { createStoreControlRouter } from './fakes/purchaseVerifiers.fake.js';
import { createPushControlRouter } from './fakes/pushSender.fake.js';
import { createTabletControlRouter } from './fakes/tabletClient.fake.js';
import { createJobControlRouter } from './jobControl.js';
import { createLocalDependencies } from './localSetup.js';
import { createMailLogRouter, logMessage } from './mailLog.js';
import { createNewsletterSenderRouter } from './newsletterSender.js';
import { prepareDevConfig } from './prepareDevConfig.js';
import { startSampleSite } from './sampleSite/startSampleSite.js';
import { seedDemoAccount } from './seedDemoAccount.js';
import { startSmtpSink } from './smtpSink.js';

const LEGAL_PAGE_TEXT =
    'A store build opens EXPO_PUBLIC_TERMS_URL or EXPO_PUBLIC_PRIVACY_URL here.';

await runEntryPoint(async () => {
    const sink = await startSmtpSink();
    const config = await prepareDevConfig(sink.url);
    sink.onMessage = (message) => logMessage(config, message);

    const sampleSite = await startSampleSite({ host: '127.0.0.1', port: config.port + 1 });

    const dependencies = createLocalDependencies(
        config,
        createLogger('warn', pretty({ ignore: 'pid,hostname' })),
    );
    const controlRouter = Router();
    const server = await startServer(config, {
        ...dependencies,
        httpMiddleware: [
            cors({ exposedHeaders: ['Content-Disposition', 'Retry-After'], maxAge: 600 }),
            controlRouter,
        ],
    });
    controlRouter.use(
        '/dev',
        createJobControlRouter(server.context),
        createMailLogRouter(sink, config),
        createNewsletterSenderRouter(server.smtpPort),
        createStoreControlRouter(dependencies.purchaseVerifiers, server.context),
        createTabletControlRouter(dependencies.tabletClient, server.context),
        createPushControlRouter(dependencies.pushSender, server.context),
    );
    controlRouter.get('/dev/legal', (_request, response) => response.send(LEGAL_PAGE_TEXT));
    console.log(`API: ${config.publicUrl}`);
    console.log(`Inbound mail: smtp://localhost:${server.smtpPort}`);
    console.log(`Sample site: ${sampleSite.url}`);

    await seedDemoAccount(server, sampleSite.url);
    controlRouter.get('/dev/ready', (_request, response) => response.end());
    console.log('The demo account is ready: tap "Continue with Google".');

    await waitForShutdownSignal();
    await server.close();
    process.exit(0);
});
