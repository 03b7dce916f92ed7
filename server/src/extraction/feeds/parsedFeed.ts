export interface FeedEntry {
    guid: string | null;
    url: string | null;
    /** Plain text. An untitled entry has the start of its content. */
    title: string;
    author: string | null;
    publishedAt: Date | null;
    /** An unsanitized document that carries the feed's language and base URL. */
    html: string | null;
    /** Whether the page at `url` is expected to hold more than `html`. */
    isSummary: boolean;
}

export interface ParsedFeed {
    kind: 'rss' | 'atom' | 'json';
    title: string | null;
    siteUrl: string | null;
    /** In document order. */
    entries: FeedEntry[];
}

export interface FeedDocument {
    /** Null if the document is not a feed. */
    feed: ParsedFeed | null;
    /** The feeds that a web page links to, best first. */
    linkedFeedUrls: string[];
}
