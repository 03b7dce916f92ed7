import { escapeUTF8 } from 'entities';
import type { z } from 'zod';
import type { itemSchema } from '../src/items/itemSchemas.js';
import type { SourceDetail } from '../src/sources/sourceSchemas.js';
import { advanceClock } from './testClock.js';
import type { TestServer, TestUser } from './testServer.js';
import type { TestSite } from './testSite.js';

/** The child elements of an RSS `<item>`, by tag name. */
export type RssItem = Partial<
    Record<'title' | 'guid' | 'link' | 'pubDate' | 'description' | 'content:encoded', string>
>;

export interface TestFeed {
    url: string;
    items: RssItem[];
    /** While set, it is sent in place of the feed. */
    override?: { status: number; headers?: Record<string, string> };
    /** The status of each response so far. */
    statuses: number[];
}

export function createRss(items: RssItem[]): string {
    const elements = items.map((item) => {
        const children = Object.entries(item).map(
            ([tagName, value]) => `<${tagName}>${escapeUTF8(value)}</${tagName}>`,
        );
        return `<item>${children.join('')}</item>`;
    });
    return `<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/">
        <channel><title>River Notes</title>${elements.join('')}</channel></rss>`;
}

/** Returns a full-text entry titled `Post <day>`, published on that day of January 2020. */
export function createPost(day: number, values: RssItem = {}): RssItem {
    return {
        title: `Post ${day}`,
        guid: `post-${day}`,
        link: `/posts/${day}`,
        pubDate: new Date(Date.UTC(2020, 0, day)).toUTCString(),
        'content:encoded': `<p>The gauge read ${day} metres.</p>`,
        ...values,
    };
}

/** Serves a feed that answers conditional requests. */
export function serveFeed(site: TestSite, items: RssItem[] = []): TestFeed {
    const feed: TestFeed = {
        items,
        statuses: [],
        url: site.serveHandler((_request, response) => {
            if (feed.override)
                response.status(feed.override.status).set(feed.override.headers).end();
            else response.type('application/rss+xml').send(createRss(feed.items));
            feed.statuses.push(response.statusCode);
        }),
    };
    return feed;
}

/** Creates a user who follows `url`, and processes the first items. */
export async function createFollower(
    server: TestServer,
    url: string,
): Promise<TestUser & { sourcePath: string }> {
    const user = await server.createUser();
    const response = await user.api.post('/sources').send({ url }).expect(201);
    await server.runDueJobs();
    return { ...user, sourcePath: `/sources/${(response.body as SourceDetail).id}` };
}

/** Advances the clock by one poll interval at a time and runs the jobs that become due. */
export async function runPolls(server: TestServer, intervalCount = 1): Promise<void> {
    for (let index = 0; index < intervalCount; index += 1) {
        advanceClock({ minutes: 30 });
        await server.runDueJobs();
    }
}

export async function fetchSources(user: TestUser): Promise<SourceDetail[]> {
    const response = await user.api.get('/sources').expect(200);
    return (response.body as { sources: SourceDetail[] }).sources;
}

type ListedItem = z.output<typeof itemSchema>;

export async function fetchItems(user: TestUser, filter = 'all'): Promise<ListedItem[]> {
    const response = await user.api.get('/items').query({ filter }).expect(200);
    return (response.body as { items: ListedItem[] }).items;
}

export async function fetchItemTitles(user: TestUser, filter = 'all'): Promise<string[]> {
    return (await fetchItems(user, filter)).map(({ title }) => title);
}

export async function openNewestItem(
    user: TestUser,
    filter = 'all',
): Promise<ListedItem & { html: string }> {
    const [item] = await fetchItems(user, filter);
    const response = await user.api.get(`/items/${item?.id}`).expect(200);
    return response.body as ListedItem & { html: string };
}
