import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { eq } from 'drizzle-orm';
import {
    SMTPServer,
    type SMTPServerDataStream,
    type SMTPServerOptions,
    type SMTPServerSession,
} from 'smtp-server';
import { users } from '../accounts/accountTables.js';
import { ConfigurationError } from '../config/environment.js';
import type { ServerConfig } from '../config/serverConfig.js';
import { CLOSE_TIMEOUT_MS, waitUntilListening, type Listener } from '../listener.js';
import type { ServerContext } from '../serverContext.js';
import { BYTES_PER_MEGABYTE } from '../units.js';
import { storeMail } from './storeMail.js';

const MAX_MESSAGE_MEGABYTES = 30;
/** Bounds memory, since each connection buffers its message. Further senders are told to retry. */
const MAX_CONNECTION_COUNT = 100;

class SmtpError extends Error {
    constructor(
        readonly responseCode: number,
        message: string,
    ) {
        super(message);
    }
}

async function findRecipientId(
    { database }: ServerContext,
    address: string,
): Promise<string | undefined> {
    const [user] = await database
        .select({ id: users.id })
        .from(users)
        .where(eq(users.forwardingAddress, address.toLowerCase()));
    return user?.id;
}

async function checkRecipient(context: ServerContext, address: string): Promise<void> {
    if (!(await findRecipientId(context, address))) throw new SmtpError(550, 'Unknown recipient');
}

async function readMessage(stream: SMTPServerDataStream): Promise<Buffer> {
    const chunks: Buffer[] = [];
    for await (const chunk of stream as AsyncIterable<Buffer>) {
        if (!stream.sizeExceeded) chunks.push(chunk);
    }
    if (stream.sizeExceeded) {
        throw new SmtpError(552, `Message exceeds the limit of ${MAX_MESSAGE_MEGABYTES} MB`);
    }
    return Buffer.concat(chunks);
}

/** Routes by the envelope, because an automatic forward keeps the original `To` header. */
async function receiveMessage(
    context: ServerContext,
    stream: SMTPServerDataStream,
    { envelope }: SMTPServerSession,
): Promise<void> {
    const rawMessage = await readMessage(stream);
    for (const { address } of envelope.rcptTo) {
        const userId = await findRecipientId(context, address);
        if (userId) await storeMail(context, userId, rawMessage);
    }
}

/** smtp-server's built-in key is public, so STARTTLS is offered only with a configured one. */
async function readTlsOptions(config: ServerConfig): Promise<SMTPServerOptions> {
    const { inboundSmtpCertificateFile: certificateFile, inboundSmtpKeyFile: keyFile } = config;
    if (!certificateFile && !keyFile) return { disabledCommands: ['AUTH', 'STARTTLS'] };
    try {
        const cert = await readFile(certificateFile ?? '');
        const key = await readFile(keyFile ?? '');
        createSecureContext({ cert, key });
        return { cert, key };
    } catch {
        throw new ConfigurationError(
            'INBOUND_SMTP_CERTIFICATE_FILE and INBOUND_SMTP_KEY_FILE must name a matching PEM certificate and key',
        );
    }
}

export async function startSmtpListener(context: ServerContext): Promise<Listener> {
    const { config, logger } = context;

    /** An unexpected error must be temporary: smtp-server's default of 550 would bounce the mail. */
    function sendReply(command: Promise<void>, callback: (error?: Error) => void): void {
        command.then(
            () => callback(),
            (error: unknown) => {
                if (error instanceof SmtpError) return callback(error);
                logger.error({ error }, 'Inbound mail failed');
                callback(new SmtpError(451, 'Cannot store the message; try again later'));
            },
        );
    }

    const server = new SMTPServer({
        name: config.mailDomain,
        size: MAX_MESSAGE_MEGABYTES * BYTES_PER_MEGABYTE,
        maxClients: MAX_CONNECTION_COUNT,
        closeTimeout: CLOSE_TIMEOUT_MS,
        disableReverseLookup: true,
        disabledCommands: ['AUTH'],
        ...(await readTlsOptions(config)),
        onRcptTo: ({ address }, _session, callback) =>
            sendReply(checkRecipient(context, address), callback),
        onData: (stream, session, callback) =>
            sendReply(receiveMessage(context, stream, session), callback),
    });
    server.on('error', (error) => logger.warn(`Inbound SMTP error: ${error.message}`));
    const tcpServer = server.listen(config.inboundSmtpPort, config.host);
    return {
        port: await waitUntilListening(tcpServer, 'INBOUND_SMTP_PORT'),
        close: () => new Promise((resolve) => server.close(resolve)),
    };
}
