import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { createLocalDatabase, dropLocalDatabase } from '../dev/localDatabases.js';
import {
    createLocalConfig,
    createLocalDependencies,
    type LocalDependencies,
} from '../dev/localSetup.js';
import { startSmtpSink, type SmtpSink } from '../dev/smtpSink.js';
import { findOrCreateUser } from '../src/accounts/accountQueries.js';
import type { User } from '../src/accounts/accountTables.js';
import { allJobs } from '../src/allJobs.js';
import { allRoutes } from '../src/allRoutes.js';
import { createSession } from '../src/auth/sessions.js';
import type { Environment } from '../src/config/environment.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { startHttpServer } from '../src/http/startHttpServer.js';
import { createRunnerOptions, createTaskList } from '../src/jobs/jobRunners.js';
import { createLogger } from '../src/logger.js';
import { startSmtpListener } from '../src/newsletters/startSmtpListener.js';
import { generateReadableSecret } from '../src/security/secrets.js';
import { closeServerContext, openServerContext, type ServerContext } from '../src/serverContext.js';
import { grantSubscription } from '../src/subscriptions/grantSubscription.js';

export interface TestUser extends User {
    token: string;
    /** Sends the user's session token. */
    api: supertest.Agent;
}

export interface TestServer {
    url: string;
    smtpPort: number;
    /** Sends no token. */
    api: supertest.Agent;
    context: ServerContext;
    dependencies: LocalDependencies;
    sink: SmtpSink;
    createUser: (options?: { isSubscribed?: boolean; timezone?: string }) => Promise<TestUser>;
    /** Runs jobs until none is due by `Date.now()`. No job runs outside this call. */
    runDueJobs: () => Promise<void>;
}

/** Starts a server on a new database for one test file, and removes both after its tests. */
export async function startTestServer(environment: Environment = {}): Promise<TestServer> {
    const databaseName = `inkfold_test_${generateReadableSecret(10)}`;
    const sink = await startSmtpSink();
    const config = createLocalConfig({
        DATABASE_URL: await createLocalDatabase(databaseName),
        DATA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'inkfold-test-')),
        SMTP_URL: sink.url,
        ...environment,
    });
    const dependencies = createLocalDependencies(
        config,
        createLogger(process.env.TEST_LOG ? 'warn' : 'silent'),
    );
    const context = await openServerContext(config, dependencies);
    await migrateDatabase(context.database);
    const httpServer = await startHttpServer(context, allRoutes);
    const smtpListener = await startSmtpListener(context);
    const url = `http://127.0.0.1:${httpServer.port}`;

    afterAll(async () => {
        await Promise.all([httpServer.close(), smtpListener.close(), sink.close()]);
        await closeServerContext(context);
        await dropLocalDatabase(databaseName);
        await rm(config.dataDirectory, { recursive: true, force: true });
    });

    const runnerOptions = {
        ...createRunnerOptions(context),
        taskList: createTaskList(context, allJobs),
        useNodeTime: true,
    };
    return {
        url,
        smtpPort: smtpListener.port,
        api: supertest.agent(url),
        context,
        dependencies,
        sink,
        createUser: async ({ isSubscribed = false, timezone = 'UTC' } = {}) => {
            const user = await findOrCreateUser(
                context.database,
                { email: `${randomUUID()}@example.org`, authProvider: 'email', timezone },
                config.mailDomain,
            );
            if (isSubscribed) await grantSubscription(context.database, user.id, 365);
            const { token } = await createSession(context.database, user.id);
            return { ...user, token, api: supertest.agent(url).auth(token, { type: 'bearer' }) };
        },
        runDueJobs: () => runOnce(runnerOptions),
    };
}
