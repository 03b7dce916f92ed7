import { createTransport, type SendMailOptions } from 'nodemailer';

/** Sends a newsletter to the inbound listener. A refusal rejects with its `responseCode`. */
export async function sendNewsletter(
    { smtpPort }: { smtpPort: number },
    message: SendMailOptions,
): Promise<void> {
    await createTransport({ host: '127.0.0.1', port: smtpPort }).sendMail({
        from: 'River Weekly <editor@example.org>',
        subject: 'High water',
        html: '<p>The gauge read four metres.</p>',
        ...message,
    });
}
