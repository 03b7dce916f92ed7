import type { ParsedFeed } from '../extraction/feeds/parsedFeed.js';
import type { FetchedResource } from '../fetching/urlFetcher.js';
import { computeSha256 } from '../security/secrets.js';
import type { ServerContext } from '../serverContext.js';
import { convertToFeedFailure, type FeedFailure } from './feedFailure.js';
import { MAX_FEED_URL_LENGTH, type Feed } from './feedTables.js';

const REQUEST_HEADERS = {
    accept: 'application/rss+xml,application/atom+xml,application/feed+json,application/xml;q=0.9,*/*;q=0.8',
    // Otherwise `fetch` adds `no-cache` to a conditional request, and servers answer 200, not 304.
    'cache-control': 'max-age=0',
};

export interface FetchedFeed extends ParsedFeed {
    status: 'fetched';
    /** The URL to poll: the requested one, or the target of its permanent redirects. */
    url: string;
    etag: string | null;
    lastModified: string | null;
    contentHash: string;
}

export type PollResult = FetchedFeed | FeedFailure | { status: 'not_modified' };

async function parseResource(
    { extractionPool }: ServerContext,
    requestedUrl: string,
    { bytes, url, headers, hasMovedPermanently }: FetchedResource,
): Promise<FetchedFeed | FeedFailure> {
    const { feed, linkedFeedUrls } = await extractionPool.runTask('parseFeed', {
        bytes,
        url,
        contentType: headers.get('content-type'),
    });
    if (!feed) return { status: 'failed', cause: 'not_a_feed', page: { url, linkedFeedUrls } };
    return {
        ...feed,
        status: 'fetched',
        url: hasMovedPermanently && url.length <= MAX_FEED_URL_LENGTH ? url : requestedUrl,
        etag: headers.get('etag'),
        lastModified: headers.get('last-modified'),
        contentHash: computeSha256(bytes),
    };
}

export async function fetchFeed(
    context: ServerContext,
    url: string,
): Promise<FetchedFeed | FeedFailure> {
    if (url.length > MAX_FEED_URL_LENGTH) return { status: 'failed', cause: 'invalid_url' };
    try {
        return await parseResource(context, url, await context.fetchUrl(url, REQUEST_HEADERS));
    } catch (error) {
        return convertToFeedFailure(error);
    }
}

/** Also recognizes the repeated response of a server that ignores conditional requests. */
function isUnchanged(feed: Feed, { status, headers, bytes }: FetchedResource): boolean {
    if (status === 304) return true;
    return (
        headers.get('etag') === feed.etag &&
        headers.get('last-modified') === feed.lastModified &&
        computeSha256(bytes) === feed.contentHash
    );
}

export async function fetchFeedIfModified(context: ServerContext, feed: Feed): Promise<PollResult> {
    const { url, etag, lastModified } = feed;
    try {
        const resource = await context.fetchUrl(url, {
            ...REQUEST_HEADERS,
            ...(etag && { 'if-none-match': etag }),
            ...(lastModified && { 'if-modified-since': lastModified }),
        });
        if (!isUnchanged(feed, resource)) return await parseResource(context, url, resource);
        // A new URL is stored only once it has parsed as a feed, which takes a response body.
        if (resource.hasMovedPermanently) return await fetchFeed(context, url);
        return { status: 'not_modified' };
    } catch (error) {
        return convertToFeedFailure(error);
    }
}
