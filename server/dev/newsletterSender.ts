import { json, Router } from 'express';
import { z } from 'zod';
import { createSmtpTransport } from '../src/mail/mailTransport.js';

const newsletterSchema = z.object({
    to: z.email(),
    from: z.string(),
    subject: z.string(),
    html: z.string(),
});

/** `POST /dev/newsletters` sends a message to the server's own SMTP listener, as a publisher would. */
export function createNewsletterSenderRouter(smtpPort: number): Router {
    const transport = createSmtpTransport(`smtp://127.0.0.1:${smtpPort}`);

    return Router().post('/newsletters', json(), async (request, response) => {
        await transport.sendMail(newsletterSchema.parse(request.body));
        response.status(204).end();
    });
}
