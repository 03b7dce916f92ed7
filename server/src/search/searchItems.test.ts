import { describe, expect, it } from 'vitest';
import { insertReadyItem } from '../../test/fixtures/itemFixtures.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { insertItems } from '../items/insertItems.js';

const server = await startTestServer();

async function searchAs(user: TestUser, query: string): Promise<object[]> {
    return (await user.api.get('/search').query({ q: query })).body.items;
}

describe('GET /search matching', async () => {
    const user = await server.createUser();
    const { id } = await insertReadyItem(server, user, {
        title: 'Night ferries',
        author: 'Zoë Marchetti',
        sourceTitle: 'Harbour Review',
        state: 'archived',
        html: '<p>The café stays open. Привет. 한국어로 我们在北京大学读书</p>',
    });

    it.each([
        ['a title prefix', 'ferr'],
        ['an author without accents', 'zoe'],
        ['a source', 'HARBOUR'],
        ['words of different fields', 'night cafe'],
        ['Cyrillic in another case', 'привет'],
        ['a Korean stem', '한국어'],
        ['a word inside a Chinese sentence', '北京大学'],
        ['words between tsquery operators', "night' & !(open\\ :*"],
    ])('finds an archived item by %s', async (_description, query) => {
        expect(await searchAs(user, query)).toMatchObject([{ id }]);
    });

    it.each(['night train', '', '&!'])('finds nothing for %j', async (query) => {
        expect(await searchAs(user, query)).toEqual([]);
    });

    it('does not match a single letter as a prefix', async () => {
        expect(await searchAs(user, 'f')).toEqual([]);
    });

    it("does not find another user's item", async () => {
        expect(await searchAs(await server.createUser(), 'night')).toEqual([]);
    });
});

describe('GET /search results', () => {
    it('ranks a title match above a newer body match', async () => {
        const user = await server.createUser();
        await insertReadyItem(server, user, { title: 'Lighthouses' });
        await insertReadyItem(server, user, { title: 'Coasts', html: '<p>A lighthouse.</p>' });

        const results = await searchAs(user, 'lighthouse');

        expect(results).toMatchObject([{ title: 'Lighthouses' }, { title: 'Coasts' }]);
    });

    it('finds an old item that is saved again after 200 newer matches', async () => {
        const user = await server.createUser();
        const url = 'http://127.0.0.1/lighthouses';
        const { id } = await insertReadyItem(server, user, {
            title: 'Lighthouses',
            url,
            savedAt: new Date('2020-01-01'),
        });
        const newerItem = {
            userId: user.id,
            origin: 'feed',
            title: 'Lighthouses',
            savedAt: new Date('2021-01-01'),
        } as const;
        await insertItems(
            server.context.database,
            Array.from({ length: 200 }, () => newerItem),
        );

        await user.api.post('/items').send({ url }).expect(200);

        const [firstResult] = await searchAs(user, 'lighthouse');
        expect(firstResult).toMatchObject({ id });
    });

    it('marks the match in a snippet from the middle of the text', async () => {
        const user = await server.createUser();
        await insertReadyItem(server, user, {
            html: `<p>${'Breakwaters everywhere. '.repeat(20)}One lighthouse.</p>`,
        });

        const results = await searchAs(user, 'lightho');

        const snippet = [
            { text: '…Breakwaters everywhere. One ', isMatch: false },
            { text: 'lighthouse', isMatch: true },
            { text: '.', isMatch: false },
        ];
        expect(results).toMatchObject([{ snippet }]);
    });

    it('takes the snippet from the first paragraph in which a word matches', async () => {
        const user = await server.createUser();
        await insertReadyItem(server, user, {
            html: `<p>Cybercafe. ${'Breakwaters everywhere. '.repeat(20)}</p><p>The CAFÉ.</p>`,
        });

        const results = await searchAs(user, 'cafe');

        const snippet = expect.arrayContaining([{ text: 'CAFÉ', isMatch: true }]);
        expect(results).toMatchObject([{ snippet }]);
    });

    it.each([
        [30, false],
        [31, true],
    ])('reports %i matches as isTruncated=%s', async (matchCount, expected) => {
        const user = await server.createUser();
        for (let index = 0; index < matchCount; index += 1) {
            await insertReadyItem(server, user, { title: 'Lighthouses' });
        }

        const { body } = await user.api.get('/search').query({ q: 'lighthouse' });

        expect(body.isTruncated).toBe(expected);
    });

    it('indexes a text with more distinct words than a tsvector holds', async () => {
        const user = await server.createUser();
        const words = Array.from({ length: 150_000 }, (_, index) => `слово${index}`);

        await insertReadyItem(server, user, { html: `<p>${words.join(' ')}</p>` });

        expect(await searchAs(user, 'слово7')).toHaveLength(1);
    });
});
