import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../test/testServer.js';
import { createSmtpTransport, type MailTransport } from '../mail/mailTransport.js';
import { linkDevice } from './linkDevice.js';
import { mailEpub } from './mailEpub.js';

const server = await startTestServer();

async function startRefusingRelay(
    refusedCommand: string,
    responseCode: number,
): Promise<MailTransport> {
    const createReply = (command: string): Error | null =>
        command === refusedCommand ? Object.assign(new Error('Refused'), { responseCode }) : null;
    const relay = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onMailFrom: (_address, _session, callback) => callback(createReply('MAIL')),
        onRcptTo: (_address, _session, callback) => callback(createReply('RCPT')),
        onData: (stream, _session, callback) =>
            stream.resume().on('end', () => callback(createReply('DATA'))),
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => relay.close());
    return createSmtpTransport(`smtp://127.0.0.1:${(relay.server.address() as AddressInfo).port}`);
}

describe('mailEpub', () => {
    it.each([
        [550, 'RCPT', 'address_rejected'],
        [450, 'RCPT', 'mail_unavailable'],
        [552, 'DATA', 'too_large'],
        [550, 'MAIL', 'mail_unavailable'],
    ])('reports the reply %i to %s as %s', async (responseCode, command, failureCause) => {
        const user = await server.createUser();
        const device = await linkDevice(server.context, user.id, {
            kind: 'mailin',
            address: 'ada@example.org',
        });
        const mailTransport = await startRefusingRelay(command, responseCode);
        const message = {
            messageKey: 'key',
            fileName: 'Inkfold 1.epub',
            source: { content: Buffer.from('PK') },
        };

        const result = mailEpub({ ...server.context, mailTransport }, device, message);

        await expect(result).rejects.toMatchObject({ failureCause });
    });
});
