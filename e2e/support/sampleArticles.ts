import { SAMPLE_SITE_URL } from './addresses';

export interface SampleArticle {
    url: string;
    title: string;
}

function defineArticle(path: string, title: string): SampleArticle {
    return { url: SAMPLE_SITE_URL + path, title };
}

/** Pages of server/dev/sampleSite. */
export const ARTICLES = {
    clocks: defineArticle('/outland/two-clocks', 'The island that keeps two clocks'),
    apples: defineArticle('/outland/lost-apples', 'Forty-one apples nobody could name'),
    milk: defineArticle('/orbit/milk-first', 'Should the milk go in now or later?'),
    buses: defineArticle('/idle-loop/bus-bunching', 'Why your bus always brings a friend'),
    barge: defineArticle('/porchlight/book-barge', 'A bookshop at three miles an hour'),
};
