export type SampleFeedFormat = 'rss' | 'atom' | 'json';

export interface SampleArticle {
    /** Base name of the body in content/articles and of the lead image in content/illustrations. */
    slug: string;
    path: string;
    title: string;
    author: string;
    summary: string;
    /** Hours from publication to the start of the current UTC day. */
    ageHours: number;
}

export interface SamplePublication {
    name: string;
    tagline: string;
    path: string;
    feedPath: string | null;
    feedFormat: SampleFeedFormat | null;
    folderName: string;
    /** Newest first. */
    articles: SampleArticle[];
}

/** Every publication, author and character in the sample content is fictional. */
export const SAMPLE_PUBLICATIONS: SamplePublication[] = [
    {
        name: 'The Outland Review',
        tagline: 'Reports from the far end of the road',
        path: '/outland',
        feedPath: '/outland/feed.xml',
        feedFormat: 'rss',
        folderName: 'Long reads',
        articles: [
            {
                slug: 'two-clocks',
                path: '/outland/two-clocks',
                title: 'The island that keeps two clocks',
                author: 'Maren Ashgrove',
                summary:
                    'Twice a day the road to Sallow Holm goes under the sea. Its people were offered a bridge, and took three years to answer.',
                ageHours: 1,
            },
            {
                slug: 'lost-apples',
                path: '/outland/lost-apples',
                title: 'Forty-one apples nobody could name',
                author: 'Tobias Wrenfield',
                summary:
                    'She bought a house and found an orchard behind the brambles. The labels had been gone for sixty years.',
                ageHours: 20,
            },
            {
                slug: 'dark-valley',
                path: '/outland/dark-valley',
                title: 'The night the valley switched off',
                author: 'Ilse Marchbank',
                summary:
                    'A mountain village turned out its street lamps to save money, and got the sky back by accident.',
                ageHours: 58,
            },
        ],
    },
    {
        name: 'Everyday Orbit',
        tagline: 'The science of things within reach',
        path: '/orbit',
        feedPath: '/orbit/atom.xml',
        feedFormat: 'atom',
        folderName: 'Science and tech',
        articles: [
            {
                slug: 'cloud-weight',
                path: '/orbit/cloud-weight',
                title: 'How to weigh a cloud',
                author: 'Priya Oakhurst',
                summary: 'All you need is a shadow, a map and a willingness to believe the answer.',
                ageHours: 5,
            },
            {
                slug: 'milk-first',
                path: '/orbit/milk-first',
                title: 'Should the milk go in now or later?',
                author: 'Anselm Okoro-Vane',
                summary:
                    'The tea is poured and the doorbell rings. Two mugs and a thermometer settle an old argument.',
                ageHours: 31,
            },
            {
                slug: 'swifts',
                path: '/orbit/swifts',
                title: 'What a swift does all night',
                author: 'Noor Halloway',
                summary:
                    'At dusk they climb until they vanish. Some will not touch anything solid for ten months.',
                ageHours: 77,
            },
        ],
    },
    {
        name: 'The Idle Loop',
        tagline: 'Software, and the people who keep it running',
        path: '/idle-loop',
        feedPath: '/idle-loop/feed.json',
        feedFormat: 'json',
        folderName: 'Science and tech',
        articles: [
            {
                slug: 'sunny-day-bug',
                path: '/idle-loop/sunny-day-bug',
                title: 'The bug that only came on sunny days',
                author: 'Dario Fenwright',
                summary:
                    'The greenhouse controller passed every test we had. The head grower said it disliked good weather, and she was right.',
                ageHours: 9,
            },
            {
                slug: 'bus-bunching',
                path: '/idle-loop/bus-bunching',
                title: 'Why your bus always brings a friend',
                author: 'Wen Calloway-Ito',
                summary:
                    'A few lines of Python can ruin a perfect timetable. One more can mend it.',
                ageHours: 40,
            },
            {
                slug: 'inherited-code',
                path: '/idle-loop/inherited-code',
                title: 'A letter to whoever inherits this code',
                author: 'Odile Brackwater',
                summary:
                    'After nineteen years with one payroll system, a programmer writes down what the comments leave out.',
                ageHours: 85,
            },
        ],
    },
    {
        name: 'Porchlight Journal',
        tagline: 'Stories of ordinary lives',
        path: '/porchlight',
        feedPath: null,
        feedFormat: null,
        folderName: 'Long reads',
        articles: [
            {
                slug: 'book-barge',
                path: '/porchlight/book-barge',
                title: 'A bookshop at three miles an hour',
                author: 'Callum Thistlewood',
                summary:
                    'Five days, thirty-one locks and two tons of paperbacks aboard the slowest shop in the country.',
                ageHours: 3,
            },
            {
                slug: 'no-numbers',
                path: '/porchlight/no-numbers',
                title: 'My grandmother’s recipes have no numbers',
                author: 'Leila Marwick-Saad',
                summary:
                    'I went to her kitchen with a notebook and a set of scales. Only one of them was any use.',
                ageHours: 14,
            },
            {
                slug: 'late-swimmer',
                path: '/porchlight/late-swimmer',
                title: 'Learning to swim at fifty-eight',
                author: 'Gordon Achterberg',
                summary:
                    'On fear, floating, and the peculiar pleasure of being the worst in the room.',
                ageHours: 49,
            },
        ],
    },
];
