import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();
const user = await server.createUser();

describe('error responses', () => {
    it('reports malformed JSON as invalid_request', async () => {
        const response = await user.api.post('/items').type('json').send('{"url":');

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    });

    it('names the limit that a JSON body exceeds', async () => {
        const response = await user.api.post('/items').send({ url: 'a'.repeat(2_000_000) });

        expect(response).toMatchObject({
            status: 413,
            body: { code: 'request_too_large', message: expect.stringContaining('1 MB') },
        });
    });

    it('names the field that fails validation', async () => {
        const response = await user.api.post('/items').send({ url: 5 });

        expect(response.body.message).toContain('body.url');
    });

    it('reports an unknown route as not_found', async () => {
        const response = await server.api.get('/articles');

        expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
    });
});
