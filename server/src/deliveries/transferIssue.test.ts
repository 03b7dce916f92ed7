import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { linkKindle, refuseMail } from '../../test/fixtures/deviceFixtures.js';
import { buildAndSend, queueItems } from '../../test/fixtures/issueFixtures.js';
import { runJobsAfter } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';

const MAX_MESSAGE_BYTES = 1_000_000;
const BASE64_BYTES_PER_FILE_BYTE = 1.37;

const server = await startTestServer({ SMTP_MAX_MESSAGE_MEGABYTES: '1' });
const site = await startTestSite();

// Noise does not compress, so only one copy of this image fits a message.
const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
const image = await sharp({
    create: { width: 900, height: 800, channels: 3, background: 'white', noise },
})
    .jpeg()
    .toBuffer();
const article = { html: `<img src="${site.serveContent(image, 'image/jpeg')}" alt="Noise">` };

const EXPECTED_PARTS = [1, 2, 3].map((partNumber) => ({
    subject: expect.stringMatching(new RegExp(`part ${partNumber}`, 'i')),
}));

async function createSubscriberWithLargeQueue(): Promise<TestUser> {
    const user = await server.createUser({ isSubscribed: true });
    await queueItems(server, user, [article, article, article]);
    return user;
}

describe('an issue above the message size limit', () => {
    it('is mailed in parts that are each within the limit once encoded', async () => {
        const user = await createSubscriberWithLargeQueue();
        const kindle = await linkKindle(server, user);

        await buildAndSend(server, user);

        const partSizes = kindle
            .listMessages()
            .flatMap(({ attachments }) => attachments.map(({ size }) => size));
        expect(kindle.listMessages()).toMatchObject(EXPECTED_PARTS);
        expect(Math.max(...partSizes) * BASE64_BYTES_PER_FILE_BYTE).toBeLessThan(MAX_MESSAGE_BYTES);
    });

    it('gives each part its own Message-ID', async () => {
        const user = await createSubscriberWithLargeQueue();
        const kindle = await linkKindle(server, user);

        await buildAndSend(server, user);

        expect(new Set(kindle.listMessages().map(({ messageId }) => messageId)).size).toBe(3);
    });

    it('retries only the unsent parts', async () => {
        const user = await createSubscriberWithLargeQueue();
        const kindle = await linkKindle(server, user);
        const { acceptMail } = refuseMail(server, 451, /part 2/i);
        await buildAndSend(server, user);
        const firstAttemptMessages = kindle.listMessages();
        acceptMail();

        await runJobsAfter(server, [5]);

        expect(firstAttemptMessages).toHaveLength(1);
        expect(kindle.listMessages()).toMatchObject(EXPECTED_PARTS);
    });

    it('sends every part to an address that was linked during the retries', async () => {
        const user = await createSubscriberWithLargeQueue();
        await linkKindle(server, user);
        const { acceptMail } = refuseMail(server, 451, /part 2/i);
        await buildAndSend(server, user);
        acceptMail();

        const newKindle = await linkKindle(server, user);
        await server.runDueJobs();

        expect(newKindle.listMessages()).toMatchObject(EXPECTED_PARTS);
    });
});
