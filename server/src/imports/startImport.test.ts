import { describe, expect, it } from 'vitest';
import { createZip, uploadImport } from '../../test/fixtures/importFixtures.js';
import { createImage } from '../../test/fixtures/itemFixtures.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();

const EMPTY_OPML = '<opml><body></body></opml>';
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

describe('POST /imports', () => {
    it('answers with a running import of the recognized format', async () => {
        const user = await server.createUser();

        const response = await uploadImport(user, EMPTY_OPML);

        expect(response).toMatchObject({
            status: 201,
            body: { format: 'opml', status: 'running', totalCount: null },
        });
    });

    it.each([
        { name: 'an empty file', content: '' },
        { name: 'an unrelated CSV', content: 'name,amount\nRent,900\n' },
        { name: 'an unrelated JSON array', content: '[{"name":"Rent"}]' },
        { name: 'an unrelated ZIP', content: createZip({ 'notes.txt': 'Buy ink' }) },
    ])('refuses $name and names the supported formats', async ({ content }) => {
        const user = await server.createUser();

        const response = await uploadImport(user, content);

        expect(response.body).toEqual({
            code: 'unsupported_import_format',
            message: expect.stringMatching(
                /OPML.*Pocket.*Instapaper.*Readwise.*Omnivore.*wallabag/,
            ),
        });
    });

    it('refuses a binary file', async () => {
        const user = await server.createUser();

        const response = await uploadImport(user, await createImage());

        expect(response.status).toBe(415);
    });

    it.each([
        {
            name: 'a truncated ZIP',
            content: createZip({ 'feeds.opml': EMPTY_OPML }).subarray(0, 50),
        },
        { name: 'OPML nested over 512 levels', content: `<opml>${'<outline>'.repeat(100_000)}` },
    ])('refuses $name as damaged', async ({ content }) => {
        const user = await server.createUser();

        const response = await uploadImport(user, content);

        expect(response.body.code).toBe('file_damaged');
    });

    it('refuses a ZIP over 4 GB decompressed', async () => {
        const user = await server.createUser();
        const zip = createZip({ 'a.csv': 'url', 'b.csv': 'url' });
        for (const offset of [
            zip.indexOf(CENTRAL_HEADER_SIGNATURE),
            zip.lastIndexOf(CENTRAL_HEADER_SIGNATURE),
        ]) {
            zip.writeUInt32LE(3e9, offset + UNCOMPRESSED_SIZE_OFFSET);
        }

        const response = await uploadImport(user, zip);

        expect(response.body).toEqual({
            code: 'file_too_large',
            message: expect.stringContaining('4 GB'),
        });
    });

    it('refuses OPML with more than 5,000 feeds', async () => {
        const user = await server.createUser();

        const response = await uploadImport(
            user,
            `<opml>${'<outline xmlUrl="x"/>'.repeat(5001)}</opml>`,
        );

        expect(response.body).toEqual({
            code: 'too_many_feeds',
            message: expect.stringContaining('5,000'),
        });
    });
});

describe('GET /imports', () => {
    it('lists the newest import first', async () => {
        const user = await server.createUser();
        const first = await uploadImport(user, EMPTY_OPML);
        advanceClock({ minutes: 1 });
        const second = await uploadImport(user, EMPTY_OPML);

        const response = await user.api.get('/imports');

        expect(response.body.imports).toEqual([second.body, first.body]);
    });

    it("answers 404 for another user's import", async () => {
        const upload = await uploadImport(await server.createUser(), EMPTY_OPML);
        const otherUser = await server.createUser();

        const response = await otherUser.api.get(`/imports/${upload.body.id}`);

        expect(response.status).toBe(404);
    });
});
