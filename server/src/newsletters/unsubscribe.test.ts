import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { fetchSources } from '../../test/fixtures/feedFixtures.js';
import { sendNewsletter } from '../../test/fixtures/newsletterFixtures.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';

const server = await startTestServer();
const site = await startTestSite();

async function createSubscriber(
    unsubscribeUrl: string,
    { isOneClick = true } = {},
): Promise<TestUser & { unsubscribePath: string }> {
    const user = await server.createUser();
    await sendNewsletter(server, {
        to: user.forwardingAddress,
        headers: {
            'List-Unsubscribe': `<${unsubscribeUrl}>`,
            ...(isOneClick && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
        },
    });
    await server.runDueJobs();
    const [source] = await fetchSources(user);
    return { ...user, unsubscribePath: `/sources/${source?.id}/unsubscribe` };
}

it('posts the one-click form to the publisher', async () => {
    const requests: string[] = [];
    const url = site.serveHandler(async (request, response) => {
        requests.push(`${request.method} ${await text(request)}`);
        response.end();
    });
    const user = await createSubscriber(url);

    await user.api.post(user.unsubscribePath).expect(204);

    expect(requests).toEqual(['POST List-Unsubscribe=One-Click']);
});

it('deletes the source once the publisher has accepted the request', async () => {
    const user = await createSubscriber(site.serveContent('Unsubscribed'));

    await user.api.post(user.unsubscribePath).expect(204);

    expect(await fetchSources(user)).toEqual([]);
});

it('keeps the source if the publisher refuses the request', async () => {
    const user = await createSubscriber(
        site.serveHandler((_request, response) => response.sendStatus(500)),
    );

    await user.api.post(user.unsubscribePath).expect(502);

    expect(await fetchSources(user)).toHaveLength(1);
});

it('answers 400 for a newsletter without List-Unsubscribe-Post', async () => {
    const user = await createSubscriber(site.serveContent('Confirm'), { isOneClick: false });

    const response = await user.api.post(user.unsubscribePath);

    expect(response.status).toBe(400);
});
