import { expect, it } from 'vitest';
import { createImage, insertReadyItem, openNewestItem } from '../../test/fixtures/itemFixtures.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';

const server = await startTestServer();
const site = await startTestSite();
const imageUrl = site.serveContent(await createImage(160, 160), 'image/jpeg');

/** Returns the stored HTML of an article that consists of the images at `urls`. */
async function storeArticle(user: TestUser, urls: string[]): Promise<string> {
    const images = urls.map((url, index) => `<img src="${url}" alt="Weir ${index + 1}">`);
    await insertReadyItem(server, user, { html: images.join('') });
    return (await openNewestItem(user)).html;
}

function getFirstImagePath(html: string): string {
    return /src="(\/images\/[^"]+)"/.exec(html)?.[1] ?? '';
}

it('serves a stored copy at the src in the article', async () => {
    const user = await server.createUser();
    const html = await storeArticle(user, [imageUrl]);

    const response = await user.api.get(getFirstImagePath(html));

    expect(response).toMatchObject({ status: 200, type: 'image/jpeg' });
});

it("does not serve another user's image", async () => {
    const html = `<img src="${imageUrl}">`;
    const { thumbnailImageId } = await insertReadyItem(server, await server.createUser(), { html });
    const otherUser = await server.createUser();

    const response = await otherUser.api.get(`/images/${thumbnailImageId}`);

    expect(response.status).toBe(404);
});

it('replaces an undecodable image with its alt text', async () => {
    const url = site.serveContent('not an image', 'image/png');

    const html = await storeArticle(await server.createUser(), [url]);

    expect(html).toContain('Weir 1');
    expect(html).not.toContain('<img');
});

it('replaces the 201st image with its alt text', async () => {
    const urls = Array.from({ length: 201 }, (_, index) => `${imageUrl}?${index}`);

    const html = await storeArticle(await server.createUser(), urls);

    expect(html).toContain('Weir 201');
    expect(html.match(/<img/g)).toHaveLength(200);
});
