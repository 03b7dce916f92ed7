import { describe, expect, it, vi } from 'vitest';
import {
    createZip,
    importFile,
    listLibraryItems,
    readSampleExport,
} from '../../test/fixtures/importFixtures.js';
import {
    createArticlePage,
    fetchItemTitles,
    insertReadyItem,
} from '../../test/fixtures/itemFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';

const server = await startTestServer();
const site = await startTestSite();
const baseUrl = site.serveHandler((_request, response) => response.sendStatus(404));

const pocketCsv = await readSampleExport('pocket.csv', baseUrl);
const [pocketHeader, ...pocketRows] = pocketCsv.split('\n');
const wallabagJson = await readSampleExport('wallabag.json', baseUrl);
const omnivoreZip = createZip({
    'content/maps.html': '<p>The cartographer drew every café by hand.</p>',
    'content/clocks.html': '<p>The pendulums fell into step.</p>',
    'metadata_0_to_2.json': await readSampleExport('omnivore.json', baseUrl),
});
const pocketZip = createZip({
    'pocket/part_000000.csv': `${pocketHeader}\n${pocketRows[0]}`,
    'pocket/part_000001.csv': `${pocketHeader}\n${pocketRows[1]}`,
    'pocket/annotations/part_000000.json': '[]',
    '__MACOSX/pocket/._part_000000.csv': '\0',
});

describe.each([
    { name: 'Pocket CSV', format: 'pocket', content: pocketCsv },
    { name: 'Pocket ZIP', format: 'pocket', content: pocketZip },
    {
        name: 'Pocket HTML',
        format: 'pocket',
        content: await readSampleExport('pocket.html', baseUrl),
    },
    {
        name: 'Instapaper CSV',
        format: 'instapaper',
        content: await readSampleExport('instapaper.csv', baseUrl),
    },
    {
        name: 'Readwise CSV',
        format: 'readwise',
        content: await readSampleExport('readwise.csv', baseUrl),
    },
    { name: 'Omnivore ZIP', format: 'omnivore', content: omnivoreZip },
    { name: 'wallabag JSON', format: 'wallabag', content: wallabagJson },
])('$name', ({ format, content }) => {
    it('is recognized and counted', async () => {
        const user = await server.createUser();

        const result = await importFile(server, user, content);

        expect(result).toMatchObject({ format, status: 'completed', totalCount: 2, addedCount: 2 });
    });

    it('keeps titles, saved dates and the archived state', async () => {
        const user = await server.createUser();

        await importFile(server, user, content);

        expect(await listLibraryItems(user)).toMatchObject([
            {
                origin: 'import',
                title: 'Café “maps”, revisited',
                url: `${baseUrl}/maps?a=1&b=2`,
                savedAt: '2023-11-14T22:13:20.000Z',
                state: 'inbox',
            },
            { title: 'Two clocks', savedAt: '2024-02-01T10:00:00.000Z', state: 'archived' },
        ]);
    });

    it('adds nothing when imported twice', async () => {
        const user = await server.createUser();
        await importFile(server, user, content);

        const result = await importFile(server, user, content);

        expect(result).toMatchObject({ addedCount: 0, skippedCount: 2, failedCount: 0 });
    });
});

describe.each([
    { name: 'Omnivore', content: omnivoreZip },
    { name: 'wallabag', content: wallabagJson },
])('text exported by $name', ({ content }) => {
    it('becomes the article although the page is gone', async () => {
        const user = await server.createUser();
        await importFile(server, user, content);
        const [item] = await listLibraryItems(user);

        const response = await user.api.get(`/items/${item?.id}`);

        expect(response.body.html).toBe('<p>The cartographer drew every café by hand.</p>');
    });

    it('makes an archived article searchable', async () => {
        const user = await server.createUser();
        await importFile(server, user, content);

        const response = await user.api.get('/search?q=pendulums');

        expect(response.body.items).toMatchObject([{ title: 'Two clocks' }]);
    });
});

describe('imported links', () => {
    it('fetches the pages of unarchived links only', async () => {
        const user = await server.createUser();
        const recordPath = vi.fn();
        const url = site.serveHandler((request, response) => {
            recordPath(request.path);
            response.send(createArticlePage());
        });

        await importFile(server, user, await readSampleExport('pocket.csv', url));

        expect(recordPath.mock.calls).toEqual([['/maps']]);
    });

    it('leaves an existing item with the same normalized URL unchanged', async () => {
        const user = await server.createUser();
        await insertReadyItem(server, user, { url: `${baseUrl}/clocks?utm_source=mail` });
        const expectedItems = await listLibraryItems(user);

        await importFile(server, user, `${pocketHeader}\n${pocketRows[1]}`);

        expect(await listLibraryItems(user)).toEqual(expectedItems);
    });

    it('skips a link that the file repeats', async () => {
        const user = await server.createUser();

        const result = await importFile(server, user, `${pocketCsv}${pocketRows[1]}`);

        expect(result).toMatchObject({ totalCount: 3, addedCount: 2, skippedCount: 1 });
    });

    it('lists links without a saved date in the order of the file', async () => {
        const user = await server.createUser();
        const titles = [...'ABCDEFGH'];
        const rows = titles.map((title) => `${baseUrl}/${title},${title},Unread`);

        await importFile(server, user, ['URL,Title,Folder', ...rows].join('\n'));

        expect(await fetchItemTitles(user)).toEqual(titles);
    });

    it('lists an entry without a web address as failed', async () => {
        const user = await server.createUser();

        const result = await importFile(
            server,
            user,
            `${pocketCsv}Weekly,mailto:weekly,1700000000,,unread`,
        );

        expect(result.failures).toEqual([
            { reason: 'invalid_url', title: 'Weekly', url: 'mailto:weekly' },
        ]);
    });

    it('stores a title with a NUL character and a lone surrogate', async () => {
        const user = await server.createUser();
        const entry = { is_archived: 1, url: baseUrl, title: 'Two\0clocks\ud800' };

        await importFile(server, user, JSON.stringify([entry]));

        expect(await listLibraryItems(user)).toMatchObject([{ title: 'Two clocks' }]);
    });

    it('keeps the entries before the point where a file is truncated', async () => {
        const user = await server.createUser();

        const result = await importFile(server, user, wallabagJson.slice(0, -60));

        expect(result).toMatchObject({ addedCount: 1, failures: [{ reason: 'file_damaged' }] });
    });
});
