import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { startTestSite } from '../../test/testSite.js';
import { BYTES_PER_MEGABYTE } from '../units.js';
import { createUrlFetcher } from './urlFetcher.js';

const site = await startTestSite();
const config = { publicUrl: 'https://api.example.org', fetchAllowedCidrs: ['127.0.0.1/32'] };
const fetchUrl = createUrlFetcher(config);

describe('address guard', () => {
    it.each(['127.0.0.1', 'localhost', '[::ffff:127.0.0.1]'])(
        'refuses host %s by default',
        async (host) => {
            const fetchPublicUrl = createUrlFetcher({ ...config, fetchAllowedCidrs: [] });
            const url = site.serveContent('text').replace('127.0.0.1', host);

            await expect(fetchPublicUrl(url)).rejects.toMatchObject({
                failureCause: 'private_address',
            });
        },
    );

    it('connects to a host name that resolves to an allowed address', async () => {
        const resource = await fetchUrl(
            site.serveContent('text').replace('127.0.0.1', 'localhost'),
        );

        expect(resource.bytes.toString()).toBe('text');
    });

    it('checks the target of a redirect', async () => {
        const target = site.serveContent('text').replace('127.0.0.1', '127.0.0.2');
        const url = site.serveHandler((_request, response) => response.redirect(target));

        await expect(fetchUrl(url)).rejects.toMatchObject({ failureCause: 'private_address' });
    });
});

describe('redirects', () => {
    it.each([
        [301, true],
        [302, false],
    ])('status %i gives hasMovedPermanently=%s', async (status, hasMovedPermanently) => {
        const target = site.serveContent('text');

        const resource = await fetchUrl(
            site.serveHandler((_request, response) => response.redirect(status, target)),
        );

        expect(resource).toMatchObject({ url: target, hasMovedPermanently });
    });

    it('stops a redirect loop', async () => {
        const url = site.serveHandler((request, response) =>
            response.redirect(request.originalUrl),
        );

        await expect(fetchUrl(url)).rejects.toMatchObject({ failureCause: 'too_many_redirects' });
    });
});

describe('limits', () => {
    it('applies the size limit after decompression', async () => {
        const body = gzipSync(Buffer.alloc(21 * BYTES_PER_MEGABYTE));
        const url = site.serveHandler((_request, response) =>
            response.set('Content-Encoding', 'gzip').send(body),
        );

        await expect(fetchUrl(url)).rejects.toMatchObject({ failureCause: 'too_large' });
    });

    it('times out on a body that never ends', async () => {
        const fetchWithShortTimeout = createUrlFetcher(config, 100);
        const url = site.serveHandler((_request, response) => response.write('partial'));

        await expect(fetchWithShortTimeout(url)).rejects.toMatchObject({
            failureCause: 'timed_out',
        });
    });
});
