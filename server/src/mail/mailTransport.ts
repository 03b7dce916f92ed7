import { createTransport, type SendMailOptions } from 'nodemailer';

const CONNECTION_TIMEOUT_MS = 10_000;
const INACTIVITY_TIMEOUT_MS = 60_000;

export interface MailTransport {
    sendMail: (message: SendMailOptions) => Promise<unknown>;
}

export function createSmtpTransport(smtpUrl: string): MailTransport {
    return createTransport({
        url: smtpUrl,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        greetingTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: INACTIVITY_TIMEOUT_MS,
    });
}
