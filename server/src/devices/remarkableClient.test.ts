import type { RequestHandler } from 'express';
import { assert, describe, expect, it } from 'vitest';
import { startRemarkableMock, VALID_PAIRING_CODE } from '../../test/mocks/remarkableMock.js';
import { startTestSite } from '../../test/testSite.js';
import { createRemarkableClient } from './remarkableClient.js';

const site = await startTestSite();
const cloud = startRemarkableMock(site);
const client = createRemarkableClient(cloud.environment);

const DOCUMENT = { title: 'Inkfold 12 – Łódź', bytes: Buffer.from('%PDF-1.7') };

async function pairDevice(): Promise<string> {
    const deviceToken = await client.pairDevice(VALID_PAIRING_CODE);
    assert(deviceToken);
    return deviceToken;
}

/** Uploads while `handler` replaces the host that `variableName` configures. */
async function uploadWithHost(variableName: string, handler: RequestHandler): Promise<void> {
    const environment = { ...cloud.environment, [variableName]: site.serveHandler(handler) };
    await createRemarkableClient(environment).uploadPdf(await pairDevice(), DOCUMENT);
}

describe('createRemarkableClient', () => {
    it('uploads a PDF with its title after pairing', async () => {
        const deviceToken = await pairDevice();

        await client.uploadPdf(deviceToken, DOCUMENT);

        expect(cloud.documents.at(-1)).toEqual(DOCUMENT);
    });

    it('returns null for a refused pairing code', async () => {
        expect(await client.pairDevice('zzzzzzzz')).toBeNull();
    });

    it('reports link_revoked after unpairing', async () => {
        const deviceToken = await pairDevice();
        await client.unpairDevice(deviceToken);

        const result = client.uploadPdf(deviceToken, DOCUMENT);

        await expect(result).rejects.toMatchObject({ failureCause: 'link_revoked' });
    });

    it('accepts an upload response without a body', async () => {
        const result = uploadWithHost('REMARKABLE_UPLOAD_URL', (_request, response) =>
            response.end(),
        );

        await expect(result).resolves.toBeUndefined();
    });

    it.each([
        [429, 'REMARKABLE_AUTH_URL', 'tablet_unavailable'],
        [503, 'REMARKABLE_AUTH_URL', 'tablet_unavailable'],
        [401, 'REMARKABLE_UPLOAD_URL', 'tablet_unavailable'],
        [413, 'REMARKABLE_UPLOAD_URL', 'too_large'],
    ])('reports status %i from %s as %s', async (status, variableName, failureCause) => {
        const result = uploadWithHost(variableName, (_request, response) =>
            response.sendStatus(status),
        );

        await expect(result).rejects.toMatchObject({ failureCause });
    });

    it('reports a closed connection as tablet_unavailable', async () => {
        const result = uploadWithHost('REMARKABLE_UPLOAD_URL', (_request, response) =>
            response.destroy(),
        );

        await expect(result).rejects.toMatchObject({ failureCause: 'tablet_unavailable' });
    });
});
