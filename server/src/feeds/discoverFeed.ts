import type { ServerContext } from '../serverContext.js';
import type { FeedFailure } from './feedFailure.js';
import { fetchFeed, type FetchedFeed } from './fetchFeed.js';

const CONVENTIONAL_FEED_PATHS = ['feed', 'rss', 'feed.xml', 'rss.xml', 'atom.xml', 'index.xml'];

function listConventionalFeedUrls(siteUrl: string): string[] {
    const { origin, pathname } = new URL(siteUrl);
    return CONVENTIONAL_FEED_PATHS.map((path) => `${origin}${pathname.replace(/\/$/, '')}/${path}`);
}

/** Fetches the feed at `url` or, if that is a web page, the page's feed. */
export async function discoverFeed(
    context: ServerContext,
    url: string,
): Promise<FetchedFeed | FeedFailure> {
    const result = await fetchFeed(context, url);
    if (result.status === 'fetched' || result.cause !== 'not_a_feed') return result;

    const candidateUrls = result.linkedFeedUrls?.length
        ? result.linkedFeedUrls
        : listConventionalFeedUrls(url);
    for (const candidateUrl of candidateUrls) {
        const candidate = await fetchFeed(context, candidateUrl);
        if (candidate.status === 'fetched' || candidate.isTransient) return candidate;
    }
    return result;
}
