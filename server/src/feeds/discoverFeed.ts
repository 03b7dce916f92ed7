import type { ServerContext } from '../serverContext.js';
import type { FeedFailure, FeedFailureCause } from './feedFailure.js';
import { fetchFeed, type FetchedFeed } from './fetchFeed.js';

const CONVENTIONAL_FEED_PATHS = [
    'feed',
    'rss',
    'feed.xml',
    'rss.xml',
    'atom.xml',
    'index.xml',
    'feed.json',
];
/** A site that refuses robots its pages often serves them its feed. */
const WEB_PAGE_CAUSES: FeedFailureCause[] = ['not_a_feed', 'blocked'];

function listConventionalFeedUrls(pageUrl: string): string[] {
    const { origin, pathname } = new URL(pageUrl);
    const directory = pathname.replace(/\/(?:index\.\w+)?$/, '');
    return CONVENTIONAL_FEED_PATHS.map((path) => `${origin}${directory}/${path}`);
}

/** Fetches the feed at `url` or, if that is a web page, the page's feed. */
export async function discoverFeed(
    context: ServerContext,
    url: string,
): Promise<FetchedFeed | FeedFailure> {
    const result = await fetchFeed(context, url);
    if (result.status === 'fetched' || !WEB_PAGE_CAUSES.includes(result.cause)) return result;

    const page = result.page ?? { url, linkedFeedUrls: [] };
    const candidateUrls = new Set([...page.linkedFeedUrls, ...listConventionalFeedUrls(page.url)]);
    for (const candidateUrl of candidateUrls) {
        const candidate = await fetchFeed(context, candidateUrl);
        if (candidate.status === 'fetched' || candidate.isTransient) return candidate;
    }
    return result;
}
