import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { copyToNewAccount, downloadExport } from '../../test/fixtures/exportFixtures.js';
import { createZip, importFile, listLibraryItems } from '../../test/fixtures/importFixtures.js';
import {
    createImage,
    failExtractionTask,
    insertReadyItem,
} from '../../test/fixtures/itemFixtures.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { startTestSite } from '../../test/testSite.js';
import type { Item } from '../items/itemTables.js';

const server = await startTestServer();
const site = await startTestSite();
const missingUrl = site.serveHandler((_request, response) => response.sendStatus(404));
const imageUrl = site.serveContent(await createImage(), 'image/jpeg');

const HIGHLIGHT = {
    text: 'The *river*',
    note: 'Which one?',
    startBlockIndex: 0,
    startOffset: 0,
    endBlockIndex: 0,
    endOffset: 9,
};
const STRUCTURED_HTML = `<h2>Gauges</h2><p>D&amp;D <em>at</em> <math><mi>x</mi></math><sup><a role="doc-noteref" href="#n1">1</a></sup></p>
<pre><code>if (high)\n    warn();</code></pre><blockquote><p>Quoted</p></blockquote><ol start="3"><li>Third</li></ol>
<table><tr><th>Day</th><th>Level</th></tr><tr><td>1</td><td>2</td></tr></table>
<section role="doc-endnotes"><ol><li id="n1"><p>In metres.</p></li></ol></section>`;

async function readExportedText(user: TestUser, path: string): Promise<string> {
    return Buffer.from(unzipSync(await downloadExport(user))[path] ?? []).toString();
}

async function openFirstItem(user: TestUser): Promise<Item & { html: string }> {
    const [item] = await listLibraryItems(user);
    await user.api.get(`/items/${item?.id}`);
    await server.runDueJobs();
    return (await user.api.get(`/items/${item?.id}`)).body;
}

async function insertHighlightedItem(user: TestUser): Promise<void> {
    const item = await insertReadyItem(server, user);
    await user.api.put(`/highlights/${randomUUID()}`).send({ ...HIGHLIGHT, itemId: item.id });
}

describe('GET /exports/library', () => {
    it("holds a page that refers to the article's image beside it", async () => {
        const user = await server.createUser();
        const item = await insertReadyItem(server, user, { html: `<img src="${imageUrl}">` });

        const files = unzipSync(await downloadExport(user));

        const page = Buffer.from(files[`articles/${item.id}/article.html`] ?? []).toString();
        expect(Object.keys(files)).toContain(
            `articles/${item.id}/${/src="(.+?)"/.exec(page)?.[1]}`,
        );
    });

    it.each([
        { path: 'index.html', title: 'D&D <5e>', expectedText: '>D&amp;D &lt;5e&gt;</a>' },
        { path: 'articles.csv', title: '=SUM(A1)', expectedText: `"'=SUM(A1)"` },
    ])('keeps the title $title as text in $path', async ({ path, title, expectedText }) => {
        const user = await server.createUser();
        await insertReadyItem(server, user, { title });

        const text = await readExportedText(user, path);

        expect(text).toContain(expectedText);
    });

    it('holds the highlights as Markdown', async () => {
        const user = await server.createUser();
        await insertHighlightedItem(user);

        const markdown = await readExportedText(user, 'highlights.md');

        expect(markdown).toContain('## Measuring the river\n\n> The \\*river\\*\n\nWhich one?\n');
    });

    it('holds the sanitized text of a deferred item', async () => {
        const user = await server.createUser();
        const entry = {
            is_archived: 1,
            url: missingUrl,
            content: '<p>Kept</p><script>run()</script>',
        };
        await importFile(server, user, JSON.stringify([entry]));
        const [item] = await listLibraryItems(user);

        const page = await readExportedText(user, `articles/${item?.id}/article.html`);

        expect(page).toContain('<main dir="auto"><p>Kept</p></main>');
    });
});

describe('importing an export into a new account', () => {
    it.each(['inbox', 'queued', 'archived'] as const)(
        'restores the fields of an item with state %s',
        async (state) => {
            const user = await server.createUser();
            const values = {
                url: missingUrl,
                author: 'Ines Hale',
                language: 'de',
                isRead: true,
                readProgress: 0.4,
                readPosition: 2.5,
                state,
            };
            const { title, sourceTitle, savedAt } = await insertReadyItem(server, user, values);

            const newUser = await copyToNewAccount(server, user);

            expect(await listLibraryItems(newUser)).toMatchObject([
                {
                    ...values,
                    title,
                    sourceTitle,
                    origin: 'link',
                    status: 'ready',
                    savedAt: savedAt.toISOString(),
                },
            ]);
        },
    );

    it('restores the article HTML unchanged, so that highlight ranges hold', async () => {
        const user = await server.createUser();
        await insertReadyItem(server, user, { html: STRUCTURED_HTML });

        const newUser = await copyToNewAccount(server, user);

        expect((await openFirstItem(newUser)).html).toBe((await openFirstItem(user)).html);
    });

    it.each(['inbox', 'archived'] as const)(
        'restores the images of an item with state %s',
        async (state) => {
            const user = await server.createUser();
            await insertReadyItem(server, user, {
                html: `<p>Map</p><img src="${imageUrl}">`,
                state,
            });

            const newUser = await copyToNewAccount(server, await copyToNewAccount(server, user));

            const { html } = await openFirstItem(newUser);
            const image = await newUser.api.get(/src="(.+?)"/.exec(html)?.[1] ?? '');
            expect(image).toMatchObject({ status: 200, type: 'image/jpeg' });
        },
    );

    it('restores an uploaded original', async () => {
        const user = await server.createUser();
        await user.api
            .post('/items/files')
            .attach('file', Buffer.from('Walk to the weir.'), 'Notes.txt');

        const newUser = await copyToNewAccount(server, user);

        const { id } = await openFirstItem(newUser);
        expect((await newUser.api.get(`/items/${id}/original`)).text).toBe('Walk to the weir.');
    });

    it('reports an original whose format detection exceeds its timeout as failed', async () => {
        const user = await server.createUser();
        await user.api.post('/items/files').attach('file', Buffer.from('Noon'), 'tides.txt');
        const zip = await downloadExport(user);
        failExtractionTask(server, 'detectDocumentFormat');

        const result = await importFile(server, await server.createUser(), zip);

        expect(result).toMatchObject({ status: 'completed', failedCount: 1 });
    });

    it('restores highlights', async () => {
        const user = await server.createUser();
        await insertHighlightedItem(user);

        const newUser = await copyToNewAccount(server, user);

        const response = await newUser.api.get('/highlights/articles');
        expect(response.body.articles).toMatchObject([{ highlights: [HIGHLIGHT] }]);
    });

    it('reads articles.csv alone, without its formula escapes', async () => {
        const [user, newUser] = [await server.createUser(), await server.createUser()];
        const values = { title: '=SUM(A1)', url: missingUrl, state: 'archived' } as const;
        await insertReadyItem(server, user, values);

        await importFile(server, newUser, await readExportedText(user, 'articles.csv'));

        expect(await listLibraryItems(newUser)).toMatchObject([values]);
    });

    it('reports an invalid item as failed', async () => {
        const user = await server.createUser();

        const result = await importFile(
            server,
            user,
            createZip({ 'index.html': '', 'inkfold/items.json': '[{"title":1}]' }),
        );

        expect(result).toMatchObject({
            format: 'inkfold',
            failures: [{ reason: 'invalid_entry' }],
        });
    });
});

describe('importing an export into its own account', () => {
    it('duplicates neither an item without a URL nor its highlight', async () => {
        const user = await server.createUser();
        await insertHighlightedItem(user);

        const result = await importFile(server, user, await downloadExport(user));

        expect(result).toMatchObject({ addedCount: 0, skippedCount: 1 });
        expect((await user.api.get('/highlights/articles')).body.articles).toMatchObject([
            { highlights: [HIGHLIGHT] },
        ]);
    });
});
