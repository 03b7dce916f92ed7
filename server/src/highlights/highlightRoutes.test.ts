import { randomUUID } from 'node:crypto';
import type supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { insertReadyItem } from '../../test/fixtures/itemFixtures.js';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import type { HighlightInput } from './highlightSchemas.js';

const server = await startTestServer();

const PASSAGE = {
    text: 'at dawn. The river',
    startBlockIndex: 0,
    startOffset: 286,
    endBlockIndex: 1,
    endOffset: 9,
};

async function createUserWithItem(): Promise<{ user: TestUser; itemId: string }> {
    const user = await server.createUser();
    return { user, itemId: (await insertReadyItem(server, user)).id };
}

function putHighlight(
    user: TestUser,
    input: Partial<HighlightInput>,
    id: string = randomUUID(),
): Promise<supertest.Response> {
    advanceClock({ minutes: 1 });
    return user.api.put(`/highlights/${id}`).send({ ...PASSAGE, ...input });
}

async function listHighlights(user: TestUser, itemId: string): Promise<unknown[]> {
    return (await user.api.get('/highlights').query({ itemId })).body.highlights;
}

describe('PUT /highlights/{id}', () => {
    it("creates a highlight across blocks under the client's id", async () => {
        const { user, itemId } = await createUserWithItem();
        const id = randomUUID();

        await putHighlight(user, { itemId }, id);

        expect(await listHighlights(user, itemId)).toMatchObject([{ ...PASSAGE, id, note: null }]);
    });

    it('changes nothing when repeated', async () => {
        const { user, itemId } = await createUserWithItem();
        const first = await putHighlight(user, { itemId });

        await putHighlight(user, { itemId }, first.body.id);

        expect(await listHighlights(user, itemId)).toEqual([first.body]);
    });

    it.each([
        { note: 'Check this', expectedNote: 'Check this' },
        { note: 'Check\0 this', expectedNote: 'Check this' },
        { note: ' ', expectedNote: null },
        { note: undefined, expectedNote: null },
    ])('replaces the note with $expectedNote when sent $note', async ({ note, expectedNote }) => {
        const { user, itemId } = await createUserWithItem();
        const first = await putHighlight(user, { itemId, note: 'Earlier note' });

        const response = await putHighlight(user, { itemId, note }, first.body.id);

        expect(response.body.note).toBe(expectedNote);
    });

    it('refuses a range that ends before it starts', async () => {
        const { user, itemId } = await createUserWithItem();

        const response = await putHighlight(user, { itemId, endBlockIndex: 0 });

        expect(response.status).toBe(400);
    });

    it("answers 404 for another user's item", async () => {
        const { itemId } = await createUserWithItem();

        const response = await putHighlight(await server.createUser(), { itemId });

        expect(response.status).toBe(404);
    });

    it("leaves another user's highlight with the same id unchanged", async () => {
        const { user, itemId } = await createUserWithItem();
        const other = await createUserWithItem();
        const first = await putHighlight(user, { itemId });

        await putHighlight(other.user, { itemId: other.itemId, note: 'Mine' }, first.body.id);

        expect(await listHighlights(user, itemId)).toEqual([first.body]);
    });
});

describe('DELETE /highlights/{id}', () => {
    it('deletes the highlight', async () => {
        const { user, itemId } = await createUserWithItem();
        const highlight = await putHighlight(user, { itemId });

        await user.api.delete(`/highlights/${highlight.body.id}`);

        expect(await listHighlights(user, itemId)).toEqual([]);
    });

    it("answers 404 for another user's highlight", async () => {
        const { user, itemId } = await createUserWithItem();
        const highlight = await putHighlight(user, { itemId });
        const otherUser = await server.createUser();

        const response = await otherUser.api.delete(`/highlights/${highlight.body.id}`);

        expect(response.status).toBe(404);
    });
});

describe('GET /highlights/articles', () => {
    it("groups an article's highlights in reading order", async () => {
        const { user, itemId } = await createUserWithItem();
        await putHighlight(user, { itemId, text: 'Second', startOffset: 20 });
        await putHighlight(user, { itemId, text: 'First', startOffset: 10 });

        const response = await user.api.get('/highlights/articles');

        expect(response.body.articles).toMatchObject([
            {
                itemId,
                title: 'Measuring the river',
                sourceTitle: 'River Notes',
                highlights: [{ text: 'First' }, { text: 'Second' }],
            },
        ]);
    });

    it('puts the least recently highlighted article on the last page', async () => {
        const { user, itemId } = await createUserWithItem();
        await putHighlight(user, { itemId });
        for (let index = 0; index < 20; index += 1) {
            await putHighlight(user, { itemId: (await insertReadyItem(server, user)).id });
        }
        const firstPage = await user.api.get('/highlights/articles');

        const response = await user.api
            .get('/highlights/articles')
            .query({ cursor: firstPage.body.nextCursor });

        expect(response.body).toMatchObject({ articles: [{ itemId }], nextCursor: null });
    });
});
