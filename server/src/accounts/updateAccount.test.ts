import { describe, expect, it } from 'vitest';
import { setClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();

describe('PATCH /account', () => {
    it('changes the time zone', async () => {
        const user = await server.createUser();

        const { body } = await user.api.patch('/account').send({ timezone: 'Asia/Tokyo' });

        expect(body.timezone).toBe('Asia/Tokyo');
    });

    it("moves the schedule's next run to the same local time in the new zone", async () => {
        setClock('2027-01-04T12:00:00Z');
        const user = await server.createUser({ isSubscribed: true });
        await user.api
            .put('/schedule')
            .send({ weekdays: [6], time: '07:00', maxMinutes: 60, folderIds: [], enabled: true });

        await user.api.patch('/account').send({ timezone: 'America/New_York' });

        expect((await user.api.get('/schedule')).body.nextRunAt).toBe('2027-01-09T12:00:00.000Z');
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
