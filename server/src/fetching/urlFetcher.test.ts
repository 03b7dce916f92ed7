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

    it('returns a cookie to the redirect that set it', async () => {
        const url = site.serveHandler(({ headers, originalUrl }, response) =>
            headers.cookie
                ? response.send(headers.cookie)
                : response.cookie('visit', '1').redirect(originalUrl),
        );

        const resource = await fetchUrl(url);

        expect(resource.bytes.toString()).toBe('visit=1');
    });

    const cookieEchoUrl = site.serveHandler(({ headers }, response) =>
        response.send(headers.cookie),
    );

    it('sends no cookie to another host', async () => {
        const url = site.serveHandler((_request, response) =>
            response.cookie('visit', '1').redirect(cookieEchoUrl.replace('127.0.0.1', 'localhost')),
        );

        const resource = await fetchUrl(url);

        expect(resource.bytes.toString()).toBe('');
    });

    it('sends no cookie from an earlier fetch', async () => {
        await fetchUrl(
            site.serveHandler((_request, response) => response.cookie('visit', '1').end()),
        );

        const resource = await fetchUrl(cookieEchoUrl);

        expect(resource.bytes.toString()).toBe('');
    });

    it.each([
        [302, 'GET'],
        [307, 'POST'],
    ])('follows status %i after a POST with %s', async (status, expectedMethod) => {
        const target = site.serveHandler(({ method }, response) => response.send(method));
        const url = site.serveHandler((_request, response) => response.redirect(status, target));

        const resource = await fetchUrl(url, {}, new URLSearchParams('a=1'));

        expect(resource.bytes.toString()).toBe(expectedMethod);
    });
});

describe('limits', () => {
    const countdownUrl = site.serveHandler(({ path, baseUrl }, response) =>
        path === '/0'
            ? response.end()
            : response.redirect(`${baseUrl}/${Number(path.slice(1)) - 1}`),
    );

    it('follows 10 redirects', async () => {
        await expect(fetchUrl(`${countdownUrl}/10`)).resolves.toMatchObject({ status: 200 });
    });

    it('refuses 11 redirects', async () => {
        await expect(fetchUrl(`${countdownUrl}/11`)).rejects.toMatchObject({
            failureCause: 'too_many_redirects',
        });
    });

    it('accepts 30 KB of response headers', async () => {
        const url = site.serveHandler((_request, response) =>
            response.set('Content-Security-Policy', 'a'.repeat(30_000)).end(),
        );

        await expect(fetchUrl(url)).resolves.toMatchObject({ status: 200 });
    });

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
