import { parseFeed, parseOpml } from 'feedsmith';
import { parseHTML } from 'linkedom';
import sharp from 'sharp';
import request from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { setClock } from '../../test/testClock.js';
import { SAMPLE_PUBLICATIONS } from './samplePublications.js';
import { startSampleSite } from './startSampleSite.js';

const ARTICLES = SAMPLE_PUBLICATIONS.flatMap((publication) => publication.articles);
const FEEDS = SAMPLE_PUBLICATIONS.flatMap(({ feedPath, ...publication }) =>
    feedPath ? [{ ...publication, feedPath }] : [],
);

const site = await startSampleSite({ host: '127.0.0.1', port: 0 });

afterAll(() => site.close());

async function fetchDocument(path: string): Promise<Document> {
    const response = await request(site.url).get(path).expect(200);
    return parseHTML(response.text).document;
}

async function fetchStatus(url: string): Promise<number> {
    const response = await fetch(new URL(url, site.url), { method: 'HEAD' });
    return response.status;
}

async function fetchAspectRatio(imageUrl: string): Promise<number> {
    const response = await fetch(imageUrl);
    const { width, height } = await sharp(await response.arrayBuffer()).metadata();
    return width / height;
}

describe('index page', () => {
    it('links only to URLs that respond with 200', async () => {
        const links = [...(await fetchDocument('/')).querySelectorAll('a')];

        const statuses = await Promise.all(links.map((link) => fetchStatus(link.href)));

        expect(new Set(statuses)).toEqual(new Set([200]));
    });
});

describe.each(ARTICLES)('article $path', ({ path, title }) => {
    it('has its title as the h1', async () => {
        const document = await fetchDocument(path);

        expect(document.querySelector('h1')?.textContent).toBe(title);
    });

    it('embeds images that decode with a 3:2 aspect ratio', async () => {
        const document = await fetchDocument(path);
        const images = [...document.querySelectorAll<HTMLImageElement>('article img')];

        const aspectRatios = await Promise.all(images.map((image) => fetchAspectRatio(image.src)));

        expect(new Set(aspectRatios)).toEqual(new Set([3 / 2]));
    });
});

describe.each(FEEDS)('feed $feedPath', ({ path, feedPath, feedFormat, articles }) => {
    it('parses in its declared format with one entry per article', async () => {
        const response = await request(site.url).get(feedPath);

        const parsed = parseFeed(response.text);

        const entries = parsed.format === 'atom' ? parsed.feed.entries : parsed.feed.items;
        expect(parsed.format).toBe(feedFormat);
        expect(entries).toHaveLength(articles.length);
    });

    it('responds with 304 to a matching If-None-Match', async () => {
        setClock(Date.now());
        const firstResponse = await request(site.url).get(feedPath);

        const response = await request(site.url)
            .get(feedPath)
            .set('If-None-Match', firstResponse.get('ETag') ?? '');

        expect(response.status).toBe(304);
    });

    it('is the alternate link of the front page', async () => {
        const document = await fetchDocument(path);

        expect(document.querySelector('link[rel=alternate]')?.getAttribute('href')).toBe(feedPath);
    });
});

describe('OPML file', () => {
    it('lists three served feeds and one missing feed in two groups', async () => {
        const response = await request(site.url).get('/subscriptions.opml');
        const groups = parseOpml(response.text).body?.outlines ?? [];

        const statusesByGroup = await Promise.all(
            groups.map(({ outlines = [] }) =>
                Promise.all(outlines.map(({ xmlUrl }) => fetchStatus(String(xmlUrl)))),
            ),
        );

        expect(statusesByGroup).toEqual([
            [200, 404],
            [200, 200],
        ]);
    });
});
