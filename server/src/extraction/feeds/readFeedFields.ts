import type { AnyFeed, AtomFeed, JsonFeed, RdfFeed, RssFeed } from 'feedsmith';
import type { FeedText } from './feedText.js';
import type { ParsedFeed } from './parsedFeed.js';

/** An entry's values as its feed declares them, under names common to all formats. */
export interface EntryFields {
    guid?: string;
    link?: string;
    title: FeedText;
    author?: string;
    date?: string;
    content: FeedText;
    summary: FeedText;
    xmlBase?: string;
    bodyXmlBase?: string;
}

export interface FeedFields {
    kind: ParsedFeed['kind'];
    title: FeedText;
    link?: string;
    language?: string;
    xmlBase?: string;
    entries: EntryFields[];
}

type RssOrRdfItem = RssFeed.Item<string> & Pick<RdfFeed.Item<string>, 'rdf'>;

function joinNames(people: { name?: string }[] | undefined): string | undefined {
    return people?.flatMap(({ name }) => name ?? []).join(', ');
}

function findPageLink(links: AtomFeed.Link<string>[] = []): string | undefined {
    const alternates = links.filter(({ rel = 'alternate' }) => rel === 'alternate');
    return (alternates.find(({ type = 'html' }) => type.includes('html')) ?? alternates[0])?.href;
}

function readPermalink(guid: string | undefined): string | undefined {
    return guid && /^https?:\/\//i.test(guid) ? guid : undefined;
}

function readRssItem(item: RssOrRdfItem): EntryFields {
    const guid = item.guid?.value ?? item.rdf?.about;
    const permalink = item.guid?.isPermaLink === false ? undefined : readPermalink(guid);
    return {
        guid,
        link: item.feedburner?.origLink ?? item.link ?? findPageLink(item.atom?.links) ?? permalink,
        title: { value: item.title ?? item.dc?.titles?.[0], type: 'undeclared' },
        author: item.dc?.creators?.join(', ') ?? joinNames(item.authors),
        date: item.pubDate ?? item.dc?.dates?.[0] ?? item.atom?.published ?? item.atom?.updated,
        content: { value: item.content?.encoded, type: 'undeclared' },
        summary: { value: item.description ?? item.itunes?.summary, type: 'undeclared' },
        xmlBase: item.xml?.base,
    };
}

function readAtomText({ value, type }: AtomFeed.Content = {}): FeedText {
    if (!type) return { value, type: 'undeclared' };
    return { value, type: /html/i.test(type) ? 'html' : 'text' };
}

function readAtomEntry(entry: AtomFeed.Entry<string>, feed: AtomFeed.Feed<string>): EntryFields {
    return {
        guid: entry.id,
        link: entry.feedburner?.origLink ?? findPageLink(entry.links) ?? readPermalink(entry.id),
        title: readAtomText(entry.title),
        author: joinNames(entry.authors ?? feed.authors),
        date: entry.published ?? entry.updated,
        content: readAtomText(entry.content),
        summary: readAtomText(entry.summary ?? entry.media?.groups?.[0]?.description),
        xmlBase: entry.xml?.base,
        bodyXmlBase: (entry.content ?? entry.summary)?.xml?.base,
    };
}

function readJsonItem(item: JsonFeed.Item<string>, feed: JsonFeed.Feed<string>): EntryFields {
    return {
        guid: item.id,
        link: item.url ?? item.external_url ?? readPermalink(item.id),
        title: { value: item.title, type: 'text' },
        author: joinNames(item.authors ?? feed.authors),
        date: item.date_published ?? item.date_modified,
        content: item.content_html
            ? { value: item.content_html, type: 'html' }
            : { value: item.content_text, type: 'text' },
        summary: { value: item.summary, type: 'text' },
    };
}

export function readFeedFields({ format, feed }: AnyFeed): FeedFields {
    switch (format) {
        case 'rss':
        case 'rdf':
            return {
                kind: 'rss',
                title: { value: feed.title, type: 'undeclared' },
                link: feed.link,
                language: 'language' in feed ? feed.language : feed.dc?.languages?.[0],
                xmlBase: feed.xml?.base,
                entries: (feed.items ?? []).map(readRssItem),
            };
        case 'atom':
            return {
                kind: 'atom',
                title: readAtomText(feed.title),
                link: findPageLink(feed.links),
                language: feed.xml?.lang,
                xmlBase: feed.xml?.base,
                entries: (feed.entries ?? []).map((entry) => readAtomEntry(entry, feed)),
            };
        case 'json':
            return {
                kind: 'json',
                title: { value: feed.title, type: 'text' },
                link: feed.home_page_url,
                language: feed.language,
                entries: (feed.items ?? []).map((item) => readJsonItem(item, feed)),
            };
    }
}
