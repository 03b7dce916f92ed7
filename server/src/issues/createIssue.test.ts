import { describe, expect, it } from 'vitest';
import { linkKindle, linkTablet } from '../../test/fixtures/deviceFixtures.js';
import {
    createSubscriberWithQueue,
    insertIssueRows,
    listQueuedIds,
    queueItems,
} from '../../test/fixtures/issueFixtures.js';
import { advanceClock, setClock } from '../../test/testClock.js';
import { startTestServer, type TestUser } from '../../test/testServer.js';
import { getOnlyRow } from '../database/database.js';
import { insertItems, type NewItem } from '../items/insertItems.js';

const server = await startTestServer();

const UNBUILDABLE_ITEMS = [
    { values: { status: 'processing' }, reason: 'processing' },
    { values: { status: 'failed', failureCause: 'not_found' }, reason: 'failed' },
    { values: { status: 'ready', isDeferred: true }, reason: 'processing' },
] as const;

async function queueItemWithoutText(user: TestUser, values: Partial<NewItem>): Promise<string> {
    const rows = await insertItems(server.context.database, [
        {
            userId: user.id,
            origin: 'link',
            title: 'Tides',
            state: 'queued',
            queuePosition: 9,
            ...values,
        },
    ]);
    return getOnlyRow(rows).id;
}

describe('POST /issues', () => {
    it('creates a building issue from the queue', async () => {
        const user = await createSubscriberWithQueue(server);

        const response = await user.api.post('/issues');

        expect(response.status).toBe(201);
        expect(response.body).toMatchObject({
            number: 1,
            title: 'Issue 1',
            status: 'building',
            trigger: 'manual',
            itemIds: user.itemIds,
            totalMinutes: 10,
        });
    });

    it('removes the reserved items from the queue', async () => {
        const user = await createSubscriberWithQueue(server);

        await user.api.post('/issues');

        expect(await listQueuedIds(user)).toEqual([]);
    });

    it('creates one issue for two concurrent requests', async () => {
        const user = await createSubscriberWithQueue(server);

        const responses = await Promise.all([user.api.post('/issues'), user.api.post('/issues')]);

        expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    });

    it('refuses an empty queue', async () => {
        const user = await server.createUser({ isSubscribed: true });

        const response = await user.api.post('/issues');

        expect(response).toMatchObject({ status: 409, body: { code: 'queue_empty' } });
    });

    it("dates the issue in the user's time zone", async () => {
        setClock('2027-01-08T20:00:00Z');
        const user = await server.createUser({ isSubscribed: true, timezone: 'Asia/Tokyo' });
        await queueItems(server, user);

        const response = await user.api.post('/issues');

        expect(response.body.date).toBe('2027-01-09');
    });

    it('orders itemIds by section', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const itemIds = await queueItems(server, user, [{}, { sourceTitle: 'Harbour Review' }, {}]);

        const response = await user.api.post('/issues');

        expect(response.body.itemIds).toEqual([itemIds[0], itemIds[2], itemIds[1]]);
    });

    it.each(UNBUILDABLE_ITEMS)('leaves an item with $values queued', async ({ values }) => {
        const user = await createSubscriberWithQueue(server);
        const itemId = await queueItemWithoutText(user, values);

        await user.api.post('/issues');

        expect(await listQueuedIds(user)).toEqual([itemId]);
    });

    it.each([
        { targets: undefined, expectedTargets: ['mailin', 'tablet'] },
        { targets: ['tablet', 'tablet'], expectedTargets: ['tablet'] },
        { targets: ['app', 'mailin'], expectedTargets: ['mailin'] },
        { targets: ['app'], expectedTargets: ['app'] },
        { targets: [], expectedTargets: ['app'] },
    ])(
        'delivers to $expectedTargets for targets=$targets',
        async ({ targets, expectedTargets }) => {
            const user = await createSubscriberWithQueue(server);
            await linkKindle(server, user);
            await linkTablet(server, user);

            const response = await user.api.post('/issues').send({ targets });

            expect(response.body.deliveries).toMatchObject(
                expectedTargets.map((target) => ({ target })),
            );
        },
    );

    it('reads targets from a body that is not declared as JSON', async () => {
        const user = await createSubscriberWithQueue(server);
        await linkKindle(server, user);

        const response = await user.api.post('/issues').type('form').send('{"targets":["app"]}');

        expect(response.body.deliveries).toMatchObject([{ target: 'app' }]);
    });

    it('refuses a misspelled targets field', async () => {
        const user = await createSubscriberWithQueue(server);

        const response = await user.api.post('/issues').send({ target: 'app' });

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    });

    it('refuses a target without a device', async () => {
        const user = await createSubscriberWithQueue(server);

        const response = await user.api.post('/issues').send({ targets: ['tablet'] });

        expect(response).toMatchObject({ status: 409, body: { code: 'device_not_linked' } });
    });

    it('accepts the 50th issue within 24 hours', async () => {
        const user = await createSubscriberWithQueue(server);
        await insertIssueRows(server, user, 49);

        const response = await user.api.post('/issues');

        expect(response.body.number).toBe(50);
    });

    it('refuses the 51st issue within 24 hours', async () => {
        const user = await createSubscriberWithQueue(server);
        await insertIssueRows(server, user, 50);

        const response = await user.api.post('/issues');

        expect(response.body.code).toBe('daily_issue_limit_reached');
    });

    it('accepts the 51st issue after 24 hours', async () => {
        const user = await createSubscriberWithQueue(server);
        await insertIssueRows(server, user, 50);
        advanceClock({ minutes: 24 * 60 });

        const response = await user.api.post('/issues');

        expect(response.body.number).toBe(51);
    });
});

describe('GET /issues/preview', () => {
    it('groups the queue by source in order of first appearance, with uploads under Files', async () => {
        const user = await server.createUser();
        await queueItems(server, user, [
            { title: 'Maps', sourceTitle: 'Field Notes', minutes: 18 },
            { title: 'Tides', sourceTitle: null, origin: 'file', minutes: 11 },
            { title: 'Ferries', sourceTitle: 'Field Notes', minutes: 7 },
        ]);

        const response = await user.api.get('/issues/preview');

        expect(response.body).toMatchObject({
            itemCount: 3,
            totalMinutes: 36,
            sections: [
                {
                    title: 'Field Notes',
                    minutes: 25,
                    articles: [{ title: 'Maps' }, { title: 'Ferries' }],
                },
                { title: 'Files', minutes: 11, articles: [{ title: 'Tides' }] },
            ],
        });
    });

    it('gives the next number for an empty queue', async () => {
        const user = await server.createUser();
        await insertIssueRows(server, user, 11);

        const response = await user.api.get('/issues/preview');

        expect(response.body).toMatchObject({ number: 12, itemCount: 0, sections: [] });
    });

    it.each(UNBUILDABLE_ITEMS)(
        'omits an item with $values as $reason',
        async ({ values, reason }) => {
            const user = await server.createUser();
            const itemId = await queueItemWithoutText(user, values);

            const response = await user.api.get('/issues/preview');

            expect(response.body.omittedItems).toEqual([{ itemId, title: 'Tides', reason }]);
        },
    );

    it('omits the items after the 200th', async () => {
        const user = await server.createUser();
        const itemIds = await queueItems(server, user, new Array(201).fill({}));

        const response = await user.api.get('/issues/preview');

        expect(response.body.omittedItems).toMatchObject([
            { itemId: itemIds[200], reason: 'item_limit_reached' },
        ]);
    });
});
