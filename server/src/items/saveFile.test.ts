import { existsSync } from 'node:fs';
import type { Response } from 'supertest';
import { describe, expect, it } from 'vitest';
import { createImage, failExtractionTask } from '../../test/fixtures/itemFixtures.js';
import { startTestServer } from '../../test/testServer.js';
import { getItemDirectory } from '../storage/dataFiles.js';
import { BYTES_PER_MEGABYTE } from '../units.js';

const server = await startTestServer();
const user = await server.createUser();
const NOTE = Buffer.from('The tide turns at noon.');

function uploadFile(bytes: Buffer, fileName: string): Promise<Response> {
    return user.api.post('/items/files').attach('file', bytes, fileName);
}

describe('uploaded files', () => {
    it('takes a short text file whole, titled by its file name', async () => {
        const { body } = await uploadFile(NOTE, 'Marées de Łódź.txt');

        await server.runDueJobs();

        const response = await user.api.get(`/items/${body.id}`);
        expect(response.body).toMatchObject({
            status: 'ready',
            title: 'Marées de Łódź',
            html: '<p>The tide turns at noon.</p>',
        });
    });

    it('keeps the original', async () => {
        const { body } = await uploadFile(NOTE, 'tides.txt');

        const response = await user.api.get(`/items/${body.id}/original`);

        expect(response.text).toBe(NOTE.toString());
    });

    it('forbids HTTP caches to store the original', async () => {
        const { body } = await uploadFile(NOTE, 'tides.txt');

        const response = await user.api.get(`/items/${body.id}/original`);

        expect(response.headers['cache-control']).toBe('no-store');
    });

    it('deletes the original with its item', async () => {
        const { body } = await uploadFile(NOTE, 'tides.txt');

        await user.api.delete(`/items/${body.id}`);
        await server.runDueJobs();

        expect(
            existsSync(getItemDirectory(server.context.config, { id: body.id, userId: user.id })),
        ).toBe(false);
    });

    it('refuses an image that is named as a PDF', async () => {
        const response = await uploadFile(await createImage(), 'photo.pdf');

        expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_file_type' } });
    });

    it('refuses a file above 20 MB and names the limit', async () => {
        const response = await uploadFile(
            Buffer.alloc(20 * BYTES_PER_MEGABYTE + 1, 'a'),
            'large.txt',
        );

        expect(response.body).toEqual({
            code: 'file_too_large',
            message: 'The file exceeds the limit of 20 MB',
        });
    });

    it('refuses a file whose format detection exceeds its timeout', async () => {
        failExtractionTask(server, 'detectDocumentFormat');

        const response = await uploadFile(NOTE, 'tides.txt');

        expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large' } });
    });
});
