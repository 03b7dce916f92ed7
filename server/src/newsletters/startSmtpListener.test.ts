import { execFileSync } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { eq } from 'drizzle-orm';
import { createTransport } from 'nodemailer';
import { describe, expect, it, onTestFinished } from 'vitest';
import { fetchItems, fetchItemTitles } from '../../test/fixtures/itemFixtures.js';
import { sendNewsletter } from '../../test/fixtures/newsletterFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { connectToDatabase } from '../database/database.js';
import type { ServerContext } from '../serverContext.js';
import { getUserDirectory, writeDataFile } from '../storage/dataFiles.js';
import { inboundMails } from './newsletterTables.js';
import { startSmtpListener } from './startSmtpListener.js';
import { storeMail } from './storeMail.js';

const LONGEST_LINE = `${'a'.repeat(998)}\r\n`;

const server = await startTestServer();
const { config, logger } = server.context;

async function startListener(overrides: Partial<ServerContext>): Promise<{ smtpPort: number }> {
    const listener = await startSmtpListener({ ...server.context, ...overrides });
    onTestFinished(listener.close);
    return { smtpPort: listener.port };
}

describe('routing', () => {
    it('matches the address case-insensitively', async () => {
        const user = await server.createUser();

        await sendNewsletter(server, { to: user.forwardingAddress.toUpperCase() });
        await server.runDueJobs();

        expect(await fetchItems(user)).toHaveLength(1);
    });

    it('delivers to each known envelope recipient, whatever the To header says', async () => {
        const [first, second] = [await server.createUser(), await server.createUser()];

        await sendNewsletter(server, {
            to: 'readers@example.org',
            bcc: [first.forwardingAddress, second.forwardingAddress],
        });
        await server.runDueJobs();

        expect(await fetchItems(first)).toHaveLength(1);
        expect(await fetchItems(second)).toHaveLength(1);
    });

    it('answers 550 to an unknown address', async () => {
        const delivery = sendNewsletter(server, { to: `nobody@${config.mailDomain}` });

        await expect(delivery).rejects.toMatchObject({ responseCode: 550 });
    });

    it('answers 550 to a known local part at a foreign domain', async () => {
        const user = await server.createUser();

        const delivery = sendNewsletter(server, {
            to: user.forwardingAddress.replace(/@.*/, '@example.org'),
        });

        await expect(delivery).rejects.toMatchObject({ responseCode: 550 });
    });
});

describe('malformed messages', () => {
    it.each([
        ['CR line endings', 'From: editor@example.org\rSubject: Rain\r\rAll day.'],
        ['CR line endings after a relay header', 'Received: by mx\r\nSubject: Rain\r\rAll day.'],
        ['a doubled CR', 'From: editor@example.org\r\r\nSubject: Rain\r\n\r\nAll day.'],
        ['a byte order mark', '\uFEFFSubject: Rain\r\n\r\nAll day.'],
    ])('reads a message with %s', async (_case, rawMessage) => {
        const user = await server.createUser();

        await storeMail(server.context, user.id, Buffer.from(rawMessage));
        await server.runDueJobs();

        expect(await fetchItems(user)).toMatchObject([{ title: 'Rain', wordCount: 2 }]);
    });
});

describe('duplicates', () => {
    it('stores a repeated Message-ID once', async () => {
        const user = await server.createUser();
        const message = { to: user.forwardingAddress, messageId: '<1@example.org>' };

        await sendNewsletter(server, message);
        await sendNewsletter(server, { ...message, headers: { received: 'by relay.example.org' } });
        await server.runDueJobs();

        expect(await fetchItems(user)).toHaveLength(1);
    });

    it('stores messages that share a Message-ID but not a subject', async () => {
        const user = await server.createUser();
        const message = { to: user.forwardingAddress, messageId: '<news@example.org>' };

        await sendNewsletter(server, { ...message, subject: 'Rain' });
        await sendNewsletter(server, { ...message, subject: 'Snow' });
        await server.runDueJobs();

        expect(await fetchItems(user)).toHaveLength(2);
    });

    it('compares messages without a Message-ID by content', async () => {
        const user = await server.createUser();

        for (const subject of ['Rain', 'Rain', 'Snow']) {
            await sendNewsletter(server, {
                envelope: { from: 'editor@example.org', to: user.forwardingAddress },
                raw: `From: editor@example.org\r\nSubject: ${subject}\r\n\r\nAll day.`,
            });
        }
        await server.runDueJobs();

        expect((await fetchItemTitles(user)).sort()).toEqual(['Rain', 'Snow']);
    });
});

describe('faults', () => {
    it('answers 552 to a message above 30 MB', async () => {
        const user = await server.createUser();

        const delivery = sendNewsletter(server, {
            envelope: { from: 'editor@example.org', to: user.forwardingAddress },
            raw: `Subject: Flood\r\n\r\n${LONGEST_LINE.repeat(32_000)}`,
        });

        await expect(delivery).rejects.toMatchObject({ responseCode: 552 });
    });

    it('answers 451 while the database is unavailable', async () => {
        const user = await server.createUser();
        const database = await connectToDatabase(config.databaseUrl, logger);
        await database.$client.end();

        const delivery = sendNewsletter(await startListener({ database }), {
            to: user.forwardingAddress,
        });

        await expect(delivery).rejects.toMatchObject({ responseCode: 451 });
    });

    it('stores the retry of a message that a disk failure answered with 451', async () => {
        const user = await server.createUser();
        const message = { to: user.forwardingAddress, messageId: '<2@example.org>' };
        const userDirectory = getUserDirectory(config, user.id);
        await writeDataFile(userDirectory, Buffer.from('A file at the path of the directory'));
        await expect(sendNewsletter(server, message)).rejects.toMatchObject({ responseCode: 451 });
        await rm(userDirectory);

        await sendNewsletter(server, message);
        await server.runDueJobs();

        expect(await fetchItems(user)).toHaveLength(1);
    });
});

describe('shutdown', () => {
    it('stores a message that is in flight', async () => {
        const user = await server.createUser();
        const listener = await startSmtpListener(server.context);
        const message = new PassThrough();
        const delivery = sendNewsletter(
            { smtpPort: listener.port },
            {
                envelope: { from: 'editor@example.org', to: user.forwardingAddress },
                raw: message,
            },
        );
        // More than the sockets can buffer, so this ends only once the listener is reading.
        await pipeline(
            ['Subject: Flood\r\n\r\n', ...new Array<string>(25_000).fill(LONGEST_LINE)],
            message,
            { end: false },
        );

        const closing = listener.close();
        message.end();
        await Promise.all([delivery, closing]);

        expect(
            await server.context.database.$count(inboundMails, eq(inboundMails.userId, user.id)),
        ).toBe(1);
    });
});

describe('extensions', () => {
    const connection = { host: '127.0.0.1', port: server.smtpPort };

    it('refuses AUTH', async () => {
        const transport = createTransport({
            ...connection,
            forceAuth: true,
            auth: { user: 'ada', pass: 'secret' },
        });

        await expect(transport.verify()).rejects.toMatchObject({ responseCode: 500 });
    });

    it('refuses STARTTLS without a configured certificate', async () => {
        const transport = createTransport({ ...connection, requireTLS: true });

        await expect(transport.verify()).rejects.toMatchObject({ responseCode: 500 });
    });

    it('names the variables when the certificate is not PEM', async () => {
        const filePath = path.join(config.dataDirectory, 'invalid.pem');
        await writeDataFile(filePath, Buffer.from('Not a certificate'));

        const starting = startListener({
            config: {
                ...config,
                inboundSmtpKeyFile: filePath,
                inboundSmtpCertificateFile: filePath,
            },
        });

        await expect(starting).rejects.toThrow('INBOUND_SMTP_CERTIFICATE_FILE');
    });

    it('offers STARTTLS with the configured certificate', async () => {
        const inboundSmtpKeyFile = path.join(config.dataDirectory, 'key.pem');
        const inboundSmtpCertificateFile = path.join(config.dataDirectory, 'certificate.pem');
        const command =
            'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
        execFileSync(
            'openssl',
            [
                ...command.split(' '),
                '-keyout',
                inboundSmtpKeyFile,
                '-out',
                inboundSmtpCertificateFile,
            ],
            { stdio: 'ignore' },
        );
        const { smtpPort } = await startListener({
            config: { ...config, inboundSmtpKeyFile, inboundSmtpCertificateFile },
        });
        const tls = { ca: await readFile(inboundSmtpCertificateFile) };

        const transport = createTransport({ ...connection, port: smtpPort, requireTLS: true, tls });

        expect(await transport.verify()).toBe(true);
    });
});
