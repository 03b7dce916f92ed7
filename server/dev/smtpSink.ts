import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type SinkMessage = ParsedMail & { recipients: string[] };

export interface SmtpSink {
    url: string;
    messages: SinkMessage[];
    /** Runs before a message is accepted. If it throws, the sink refuses the message. */
    onMessage: (message: SinkMessage) => void | Promise<void>;
    close: () => Promise<void>;
}

/** Starts a loopback SMTP server that records messages and delivers none. */
export async function startSmtpSink(): Promise<SmtpSink> {
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData: (stream, { envelope }, callback) => {
            simpleParser(stream)
                .then(async (mail) => {
                    const message = {
                        ...mail,
                        recipients: envelope.rcptTo.map(({ address }) => address),
                    };
                    await sink.onMessage(message);
                    sink.messages.push(message);
                })
                .then(() => callback(), callback);
        },
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const sink: SmtpSink = {
        url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
        messages: [],
        onMessage: () => undefined,
        close: () => new Promise((resolve) => server.close(resolve)),
    };
    return sink;
}
