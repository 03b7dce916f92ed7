import { generateAtomFeed, generateJsonFeed, generateOpml, generateRssFeed } from 'feedsmith';
import { getIllustrationPath, getPublishedDate, readArticleHtml } from './sampleContent.js';
import {
    SAMPLE_PUBLICATIONS,
    type SampleFeedFormat,
    type SamplePublication,
} from './samplePublications.js';

interface FeedWriter {
    label: string;
    contentType: string;
    renderFeed(publication: SamplePublication, origin: string): string;
}

export const OPML_PATH = '/subscriptions.opml';

export const FEED_WRITERS: Record<SampleFeedFormat, FeedWriter> = {
    rss: {
        label: 'RSS feed, full text',
        contentType: 'application/rss+xml',
        renderFeed: renderRssFeed,
    },
    atom: {
        label: 'Atom feed, summaries',
        contentType: 'application/atom+xml',
        renderFeed: renderAtomFeed,
    },
    json: {
        label: 'JSON Feed, full text',
        contentType: 'application/feed+json',
        renderFeed: renderJsonFeed,
    },
};

/** Listed in the OPML file without a route, so an import reports one failed entry. */
const MISSING_FEED = {
    name: 'The Late Edition',
    feedPath: '/late-edition/feed.xml',
    folderName: 'Long reads',
};

function renderRssFeed(publication: SamplePublication, origin: string): string {
    return generateRssFeed({
        title: publication.name,
        description: publication.tagline,
        link: origin + publication.path,
        language: 'en',
        items: publication.articles.map((article) => ({
            title: article.title,
            link: origin + article.path,
            guid: { value: origin + article.path, isPermaLink: true },
            description: article.summary,
            pubDate: getPublishedDate(article),
            dc: { creators: [article.author] },
            content: { encoded: readArticleHtml(article.slug, origin) },
        })),
    });
}

function renderAtomFeed(publication: SamplePublication, origin: string): string {
    const publishedTimes = publication.articles.map((article) =>
        getPublishedDate(article).getTime(),
    );
    return generateAtomFeed({
        id: origin + publication.path,
        title: { value: publication.name },
        subtitle: { value: publication.tagline },
        links: [{ href: origin + publication.path, rel: 'alternate' }],
        updated: new Date(Math.max(...publishedTimes)),
        entries: publication.articles.map((article) => ({
            id: origin + article.path,
            title: { value: article.title },
            links: [{ href: origin + article.path, rel: 'alternate' }],
            summary: { value: article.summary },
            authors: [{ name: article.author }],
            published: getPublishedDate(article),
            updated: getPublishedDate(article),
        })),
    });
}

function renderJsonFeed(publication: SamplePublication, origin: string): string {
    const feed = generateJsonFeed({
        title: publication.name,
        description: publication.tagline,
        home_page_url: origin + publication.path,
        language: 'en',
        items: publication.articles.map((article) => ({
            id: origin + article.path,
            url: origin + article.path,
            title: article.title,
            summary: article.summary,
            image: origin + getIllustrationPath(article.slug),
            authors: [{ name: article.author }],
            date_published: getPublishedDate(article),
            content_html: readArticleHtml(article.slug, origin),
        })),
    });
    return JSON.stringify(feed);
}

export function renderOpml(origin: string): string {
    const feeds = [...SAMPLE_PUBLICATIONS, MISSING_FEED].filter((feed) => feed.feedPath !== null);
    const folderNames = new Set(feeds.map((feed) => feed.folderName));
    const outlines = [...folderNames].map((folderName) => ({
        text: folderName,
        outlines: feeds
            .filter((feed) => feed.folderName === folderName)
            .map((feed) => ({ text: feed.name, type: 'rss', xmlUrl: `${origin}${feed.feedPath}` })),
    }));
    return generateOpml({ head: { title: 'Sample subscriptions' }, body: { outlines } });
}
