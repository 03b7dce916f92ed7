import { describe, expect, it, vi } from 'vitest';
import { REFUSED_PAIRING_CODE } from '../../dev/fakes/tabletClient.fake.js';
import { linkKindle, linkTablet, refuseMail } from '../../test/fixtures/deviceFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { DeviceError } from './deviceError.js';
import { listDevices } from './deviceQueries.js';

const server = await startTestServer();
const { tabletClient } = server.dependencies;

const OUTAGE_ERROR = new DeviceError('tablet_unavailable', 'Unexpected status=503');

describe('POST /devices', () => {
    it.each([
        [' Ada_7@Kindle.com ', 'ada_7@kindle.com', 'Kindle'],
        ['ada@free.kindle.cn', 'ada@free.kindle.cn', 'Kindle'],
        ['ada@pbsync.com', 'ada@pbsync.com', 'PocketBook'],
        ['kindle.com@example.org', 'kindle.com@example.org', 'E-reader'],
    ])('links "%s" as %s with the name %s', async (typedAddress, address, name) => {
        const user = await server.createUser({ isSubscribed: true });

        const response = await user.api
            .post('/devices')
            .send({ kind: 'mailin', address: typedAddress });

        expect(response).toMatchObject({ status: 201, body: { address, name, status: 'linked' } });
    });

    it.each([
        '',
        'ada',
        'ada@example.org, ben@example.org',
        'ada@example.org\r\nBcc: ben@example.org',
        'ada@In.Inkfold.test',
        'ada@mx.in.inkfold.test',
    ])('refuses the address %j', async (address) => {
        const user = await server.createUser({ isSubscribed: true });

        const response = await user.api.post('/devices').send({ kind: 'mailin', address });

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_device_address' } });
    });

    it('replaces the previous device of the same kind', async () => {
        const user = await server.createUser({ isSubscribed: true });
        await linkKindle(server, user);
        await linkTablet(server, user);

        await user.api.post('/devices').send({ kind: 'mailin', address: 'ada@example.org' });

        expect((await user.api.get('/devices')).body.devices).toMatchObject([
            { address: 'ada@example.org' },
            { name: 'reMarkable' },
        ]);
    });

    it('normalizes the case and spacing of a pairing code', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const pairDevice = vi.spyOn(tabletClient, 'pairDevice');

        await user.api.post('/devices').send({ kind: 'tablet', code: ' WXYZ efgh\n' });

        expect(pairDevice).toHaveBeenLastCalledWith('wxyzefgh');
    });

    it('stores the device token encrypted', async () => {
        const user = await server.createUser();

        const { deviceToken } = await linkTablet(server, user);

        expect(await listDevices(server.context.database, user.id)).toMatchObject([
            { linkToken: expect.not.stringContaining(deviceToken) },
        ]);
    });

    it('omits the device token from the response', async () => {
        const user = await server.createUser({ isSubscribed: true });

        const response = await user.api
            .post('/devices')
            .send({ kind: 'tablet', code: 'abcdefgh' })
            .expect(201);

        expect(response.body).not.toHaveProperty('linkToken');
    });

    it.each(['abc', '12345678', REFUSED_PAIRING_CODE])(
        'refuses the pairing code %s',
        async (code) => {
            const user = await server.createUser({ isSubscribed: true });

            const response = await user.api.post('/devices').send({ kind: 'tablet', code });

            expect(response).toMatchObject({ status: 400, body: { code: 'invalid_pairing_code' } });
        },
    );

    it('reports an outage of the tablet service', async () => {
        const user = await server.createUser({ isSubscribed: true });
        vi.spyOn(tabletClient, 'pairDevice').mockRejectedValueOnce(OUTAGE_ERROR);

        const response = await user.api.post('/devices').send({ kind: 'tablet', code: 'abcdefgh' });

        expect(response).toMatchObject({ status: 502, body: { code: 'tablet_unavailable' } });
    });

    it('revokes the token of a replaced tablet', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const previousTablet = await linkTablet(server, user);

        await user.api.post('/devices').send({ kind: 'tablet', code: 'abcdefgh' });

        expect(tabletClient.isRevoked(previousTablet.deviceToken)).toBe(true);
    });
});

describe('DELETE /devices/{id}', () => {
    it("revokes the tablet's token without a subscription", async () => {
        const user = await server.createUser();
        const tablet = await linkTablet(server, user);

        await user.api.delete(`/devices/${tablet.id}`);

        expect(tabletClient.isRevoked(tablet.deviceToken)).toBe(true);
    });

    it('unlinks during an outage of the tablet service', async () => {
        const user = await server.createUser();
        const tablet = await linkTablet(server, user);
        vi.spyOn(tabletClient, 'unpairDevice').mockRejectedValueOnce(OUTAGE_ERROR);

        await user.api.delete(`/devices/${tablet.id}`).expect(204);

        expect((await user.api.get('/devices')).body.devices).toEqual([]);
    });
});

describe('POST /devices/{id}/test', () => {
    it('mails a test EPUB', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const kindle = await linkKindle(server, user);

        await user.api.post(`/devices/${kindle.id}/test`);

        expect(kindle.listMessages()).toMatchObject([
            { attachments: [{ filename: 'Inkfold test page.epub' }] },
        ]);
    });

    it('reports a refusal by the relay', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const kindle = await linkKindle(server, user);
        refuseMail(server, 451);

        const response = await user.api.post(`/devices/${kindle.id}/test`);

        expect(response).toMatchObject({ status: 502, body: { code: 'mail_unavailable' } });
    });

    it('refuses the sixth test page within an hour', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const path = `/devices/${(await linkKindle(server, user)).id}/test`;
        await Promise.all(Array.from({ length: 5 }, () => user.api.post(path).expect(204)));

        const response = await user.api.post(path);

        expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    });

    it('does not count a test page that the relay refused', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const path = `/devices/${(await linkKindle(server, user)).id}/test`;
        const { acceptMail } = refuseMail(server, 451);
        await Promise.all(Array.from({ length: 5 }, () => user.api.post(path).expect(502)));
        acceptMail();

        const response = await user.api.post(path);

        expect(response.status).toBe(204);
    });

    it('refuses a tablet', async () => {
        const user = await server.createUser({ isSubscribed: true });
        const tablet = await linkTablet(server, user);

        const response = await user.api.post(`/devices/${tablet.id}/test`);

        expect(response.status).toBe(400);
    });
});
