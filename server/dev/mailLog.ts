import path from 'node:path';
import { Router } from 'express';
import type { ServerConfig } from '../src/config/serverConfig.js';
import { writeDataFile } from '../src/storage/dataFiles.js';
import type { SinkMessage, SmtpSink } from './smtpSink.js';

function getAttachmentPath(
    config: ServerConfig,
    message: SinkMessage,
    fileName = 'attachment',
): string {
    return path.join(
        config.dataDirectory,
        'sent-mail',
        path.basename(message.recipients.join()),
        path.basename(fileName),
    );
}

/** Prints the subject, which holds any sign-in code, and saves the attachments. */
export async function logMessage(config: ServerConfig, message: SinkMessage): Promise<void> {
    console.log(`Mail to ${message.recipients.join(', ')}: ${message.subject}`);
    for (const { filename, content } of message.attachments) {
        const filePath = getAttachmentPath(config, message, filename);
        await writeDataFile(filePath, content);
        console.log(`  Saved ${filePath}`);
    }
}

/** `GET /dev/mail/{recipient}` lists the mail sent to an address, newest first. */
export function createMailLogRouter(sink: SmtpSink, config: ServerConfig): Router {
    return Router().get('/mail/:recipient', (request, response) => {
        const messages = sink.messages.filter(({ recipients }) =>
            recipients.includes(request.params.recipient),
        );
        response.json(
            messages.reverse().map((message) => ({
                subject: message.subject,
                attachmentPaths: message.attachments.map(({ filename }) =>
                    getAttachmentPath(config, message, filename),
                ),
            })),
        );
    });
}
