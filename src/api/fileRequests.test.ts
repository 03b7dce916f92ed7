import { buffer } from 'node:stream/consumers';

import { ConnectionError } from '@/api/errors';
import { shareRemoteFile } from '@/api/fileRequests';
import { getSession, startSession } from '@/features/auth/stores/sessionStore';
import { createErrorResponse, createFakeApi } from '@test/fakeApi';
import { TEST_SESSION } from '@test/fixtures/account';
import { createTestServices } from '@test/testServices';

/** Returns the text that `shareFile` receives when the server sends `response`. */
async function shareResponse(response: Response): Promise<string | undefined> {
    createFakeApi().setHandler('get', '/exports/opml', () => response);
    const services = createTestServices();
    let sharedBytes: Buffer | undefined;
    services.fileTransfer.shareFile = async ({ chunks }) => {
        sharedBytes = await buffer(chunks);
    };

    await shareRemoteFile(services, '/exports/opml', {
        fileName: 'feeds.opml',
        mimeType: 'text/xml',
    });
    return sharedBytes?.toString();
}

beforeEach(() => startSession(TEST_SESSION));

it('passes the response body to shareFile', async () => {
    const sharedText = await shareResponse(new Response('<opml>Łódź</opml>'));

    expect(sharedText).toBe('<opml>Łódź</opml>');
});

it("rejects with the server's error code", async () => {
    const download = shareResponse(createErrorResponse(404, 'not_found'));

    await expect(download).rejects.toMatchObject({ status: 404, code: 'not_found' });
});

it('rejects with the status of an error page that is not JSON', async () => {
    const download = shareResponse(new Response('<h1>Forbidden</h1>', { status: 403 }));

    await expect(download).rejects.toMatchObject({ status: 403, code: undefined });
});

it('ends the session on status 401', async () => {
    const download = shareResponse(createErrorResponse(401, 'unauthorized'));

    await expect(download).rejects.toMatchObject({ status: 401 });
    expect(getSession()).toBeNull();
});

it('rejects with ConnectionError when the body is interrupted', async () => {
    const body = new ReadableStream({
        pull: (controller) => controller.error(new Error('ECONNRESET')),
    });

    const download = shareResponse(new Response(body));

    await expect(download).rejects.toBeInstanceOf(ConnectionError);
});
