import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createBearerAgent, requestSignInCode } from '../test/fixtures/signInFixtures.js';
import { startTestServer } from '../test/testServer.js';
import type { Environment } from './config/environment.js';
import { grantSubscription } from './subscriptions/grantSubscription.js';

const ENTRY_PATH = fileURLToPath(new URL('main.ts', import.meta.url));
const HTTP_PORT_PATTERN = /"httpPort":(\d+)/;

const server = await startTestServer();
const { config } = server.context;

interface ServerProcess {
    readOutput: () => string;
    waitForUrl: () => Promise<string>;
    sendSigterm: () => void;
    exitCode: Promise<number | null>;
}

function startServerProcess(environment: Environment = {}): ServerProcess {
    const child = spawn(process.execPath, [ENTRY_PATH], {
        env: {
            NODE_OPTIONS: process.env.NODE_OPTIONS,
            DATABASE_URL: config.databaseUrl,
            PORT: '0',
            INBOUND_SMTP_PORT: '0',
            PUBLIC_URL: config.publicUrl,
            MAIL_DOMAIN: config.mailDomain,
            SMTP_URL: config.smtpUrl,
            DATA_DIRECTORY: config.dataDirectory,
            ENCRYPTION_KEY: config.encryptionKey.toString('base64'),
            ...environment,
        },
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (chunk) => (output += chunk));
    }
    return {
        readOutput: () => output,
        waitForUrl: async () => {
            await expect.poll(() => output).toMatch(HTTP_PORT_PATTERN);
            return `http://127.0.0.1:${HTTP_PORT_PATTERN.exec(output)?.[1]}`;
        },
        sendSigterm: () => child.kill('SIGTERM'),
        exitCode: new Promise((resolve) => child.on('close', resolve)),
    };
}

/** Creates each kind of secret, authenticates with it and returns it. */
async function authenticateWithEverySecret(url: string): Promise<string[]> {
    const api = supertest.agent(url);
    const email = 'reader@example.org';
    const code = await requestSignInCode({ ...server, api }, email);
    const session = await api.post('/auth/email/verify').send({ email, code, timezone: 'UTC' });
    const userApi = createBearerAgent({ url }, session.body.token);
    await grantSubscription(server.context.database, session.body.userId, 1);
    const assistant = await userApi.post('/assistant-tokens').send({ name: 'Laptop' });
    await createBearerAgent({ url }, assistant.body.token).get('/items').expect(200);
    const { username, password } = (await userApi.post('/catalog/credential')).body;
    await api.get('/opds').auth(username, password).expect(200);
    return [
        code,
        session.body.token,
        assistant.body.token,
        password,
        btoa(`${username}:${password}`),
    ];
}

describe('the production entry', () => {
    it('exits with code 0 on SIGTERM', async () => {
        const serverProcess = startServerProcess();
        await serverProcess.waitForUrl();

        serverProcess.sendSigterm();

        expect(await serverProcess.exitCode).toBe(0);
    });

    it('logs no token, code or password', async () => {
        const serverProcess = startServerProcess();

        const secrets = await authenticateWithEverySecret(await serverProcess.waitForUrl());
        serverProcess.sendSigterm();
        await serverProcess.exitCode;

        const loggedWords = serverProcess.readOutput().split(/[^\w+/]+/);
        expect(secrets.filter((secret) => loggedWords.includes(secret))).toEqual([]);
    });

    it.each([
        ['PORT', 'in use', String(server.smtpPort), 'Check HOST and PORT'],
        [
            'INBOUND_SMTP_PORT',
            'in use',
            String(server.smtpPort),
            'Check HOST and INBOUND_SMTP_PORT',
        ],
        ['DATA_DIRECTORY', 'a file', ENTRY_PATH, 'DATA_DIRECTORY must be writable'],
    ])(
        'exits with a message that names %s when it is %s',
        async (name, _problem, value, expectedMessage) => {
            const serverProcess = startServerProcess({ [name]: value });

            const exitCode = await serverProcess.exitCode;

            expect(exitCode).toBe(1);
            expect(serverProcess.readOutput()).toContain(expectedMessage);
        },
    );
});
