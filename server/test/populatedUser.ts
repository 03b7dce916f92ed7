import { randomUUID } from 'node:crypto';
import type { Response, Test } from 'supertest';
import { enqueuePush } from '../src/push/enqueuePush.js';
import { createPost, serveFeed } from './feedFixtures.js';
import { sendNewsletter } from './inboundMail.js';
import { createImage, createParagraphs, insertReadyItem } from './itemFixtures.js';
import { createAssistant, requestSignInCode, signInByEmail } from './signInFixtures.js';
import { submitFakePurchase } from './subscriptionFixtures.js';
import type { TestServer, TestUser } from './testServer.js';
import type { TestSite } from './testSite.js';

export const SCHEDULE_BODY = { weekdays: [6], time: '07:00', maxMinutes: 60, enabled: true };
export const HIGHLIGHT_BODY = {
    text: 'The river',
    startBlockIndex: 0,
    startOffset: 0,
    endBlockIndex: 0,
    endOffset: 9,
};

/** Maps the first segment of an API path to the id of one of the user's resources there. */
type ResourceIds = Record<string, string>;

async function createResource(request: Test): Promise<string> {
    const response: Response = await request;
    if (!response.ok) throw new Error(`Request to url=${request.url} failed: ${response.text}`);
    return response.body.id;
}

async function populateLibrary(
    server: TestServer,
    site: TestSite,
    user: TestUser,
): Promise<ResourceIds> {
    const imageUrl = site.serveContent(await createImage(), 'image/jpeg');
    const html = `${createParagraphs(4)}<img src="${imageUrl}">`;
    const item = await insertReadyItem(server, user, { html, state: 'queued' });
    const feedUrl = serveFeed(site, [createPost(1)]).url;
    const csv = `URL,Title,Selection,Folder\n${imageUrl}/page,Old page,,Archive\n`;
    await sendNewsletter(server, { to: user.forwardingAddress });

    const { api } = user;
    return {
        images: item.thumbnailImageId ?? '',
        items: await createResource(
            api.post('/items/files').attach('file', Buffer.from('Walking notes'), 'notes.txt'),
        ),
        highlights: await createResource(
            api.put(`/highlights/${randomUUID()}`).send({ ...HIGHLIGHT_BODY, itemId: item.id }),
        ),
        folders: await createResource(api.post('/folders').send({ name: 'Rivers' })),
        sources: await createResource(api.post('/sources').send({ url: feedUrl })),
        imports: await createResource(
            api.post('/imports').attach('file', Buffer.from(csv), 'instapaper.csv'),
        ),
    };
}

async function populateDelivery(server: TestServer, { api, id }: TestUser): Promise<ResourceIds> {
    await createResource(api.put('/schedule').send({ ...SCHEDULE_BODY, folderIds: [] }));
    await createResource(api.post('/catalog/credential'));
    await createResource(api.put('/push-token').send({ platform: 'ios', token: randomUUID() }));
    await enqueuePush(server.context.database, id, {
        title: 'Nothing to send',
        body: '',
        data: { kind: 'schedule' },
    });
    await createResource(api.post('/devices').send({ kind: 'tablet', code: 'abcdefgh' }));
    return {
        devices: await createResource(
            api.post('/devices').send({ kind: 'mailin', address: 'reader@kindle.com' }),
        ),
        issues: await createResource(api.post('/issues')),
    };
}

async function populateSignIn(server: TestServer, { email }: TestUser): Promise<void> {
    const { body } = await server.api
        .post('/auth/google')
        .send({ identityToken: `fake-identity:${email}`, timezone: 'UTC' });
    await signInByEmail(server, email, { linkToken: body.linkToken });
    await requestSignInCode(server, email);
}

/** Creates a user who has used every feature. The jobs that this enqueues have not run yet. */
export async function createPopulatedUser(
    server: TestServer,
    site: TestSite,
): Promise<TestUser & { resourceIds: ResourceIds }> {
    const user = await server.createUser();
    await submitFakePurchase(user, 'trial');
    await populateSignIn(server, user);
    const assistant = await createAssistant(server, user);
    const resourceIds = {
        ...(await populateLibrary(server, site, user)),
        ...(await populateDelivery(server, user)),
        'assistant-tokens': assistant.id,
    };
    return { ...user, resourceIds };
}
