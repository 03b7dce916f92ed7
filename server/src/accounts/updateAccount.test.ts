import { describe, expect, it } from 'vitest';
import {
    createScheduledUser,
    FRIDAY_NOON,
    SATURDAY_RUN,
} from '../../test/fixtures/scheduleFixtures.js';
import { setClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();

describe('PATCH /account', () => {
    it('changes the time zone', async () => {
        const user = await server.createUser();

        const { body } = await user.api.patch('/account').send({ timezone: 'Asia/Tokyo' });

        expect(body.timezone).toBe('Asia/Tokyo');
    });

    it.each([
        [
            'moves the next run to its local time in the new zone',
            FRIDAY_NOON,
            '2027-01-08T22:00:00.000Z',
        ],
        ['keeps an overdue run', '2027-01-09T07:01:00Z', SATURDAY_RUN],
    ])('%s', async (_title, changedAt, expectedRunAt) => {
        const user = await createScheduledUser(server);
        setClock(changedAt);

        await user.api.patch('/account').send({ timezone: 'Asia/Tokyo' });

        expect((await user.api.get('/schedule')).body.nextRunAt).toBe(expectedRunAt);
    });

    it.each(['Mars/Gale', '', 'PST', '+01:00'])('refuses timezone=%j', async (timezone) => {
        const user = await server.createUser();

        const response = await user.api.patch('/account').send({ timezone });

        expect(response.body.message).toBe('body.timezone: must be an IANA time zone');
    });
});

describe('POST /account/forwarding-address', () => {
    it('replaces the forwarding address', async () => {
        const user = await server.createUser();

        const { body } = await user.api.post('/account/forwarding-address');

        expect(body.forwardingAddress).toMatch(/@in\.inkfold\.test$/);
        expect(body.forwardingAddress).not.toBe(user.forwardingAddress);
    });

    it('keeps the sender address that the e-reader has approved', async () => {
        const user = await server.createUser();

        const { body } = await user.api.post('/account/forwarding-address');

        expect(body.senderAddress).toBe(user.senderAddress);
    });
});
