import { parseOpml } from 'feedsmith';
import { describe, expect, it } from 'vitest';
import { serveFeed } from '../../test/fixtures/feedFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import { findOrCreateNewsletterSource } from '../newsletters/newsletterSources.js';

const server = await startTestServer();
const site = await startTestSite();

describe('GET /exports/opml', () => {
    it('groups feeds by folder, with markup in names escaped', async () => {
        const user = await server.createUser();
        const url = `${serveFeed(site).url}?a=1&b=2`;
        const folder = await user.api.post('/folders').send({ name: 'D&D <"5e">' });
        const source = await user.api.post('/sources').send({ url });
        await user.api.patch(`/sources/${source.body.id}`).send({ folderId: folder.body.id });

        const response = await user.api.get('/exports/opml');

        expect(parseOpml(response.text).body?.outlines).toMatchObject([
            { text: 'D&D <"5e">', outlines: [{ text: 'River Notes', xmlUrl: url }] },
        ]);
    });

    it('has an empty body if the only source is a newsletter', async () => {
        const user = await server.createUser();
        const newsletter = { sourceKey: 'weekly.example.org', sourceTitle: 'Weekly' };
        await findOrCreateNewsletterSource(server.context.database, user.id, newsletter);

        const response = await user.api.get('/exports/opml');

        expect(response.text).toContain('<body>\n</body>');
    });
});
