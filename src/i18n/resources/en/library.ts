export const library = {
    importExport: {
        title: 'Import and export',
        guides: 'How to get your file',
        recent: 'Recent imports',
        recentFailed: 'Couldn’t load your recent imports.',
    },
    upload: {
        title: 'Bring your library',
        message:
            'Import articles and feeds from another app. Anything you already have is left as it is.',
        choose: 'Choose a file',
        started: 'Your import has started',
        dismiss: 'Dismiss',
        tooLarge:
            'That file is too large. The limit is 2 GB (4 GB unpacked), or 100 MB for a CSV, HTML or OPML file.',
    },
    formats: {
        pocket: 'Pocket',
        instapaper: 'Instapaper',
        readwise: 'Readwise Reader',
        omnivore: 'Omnivore',
        wallabag: 'wallabag',
        opml: 'RSS apps',
        inkfold: 'Inkfold',
    },
    guides: {
        pocket: {
            title: 'Import from Pocket',
            steps: [
                'Find the export you downloaded before Pocket closed',
                'Choose its ZIP, CSV or HTML file. There’s no need to unpack it',
            ],
            note: 'Keeps your saved dates and your archive. Tags and highlights aren’t imported.',
        },
        instapaper: {
            title: 'Import from Instapaper',
            steps: [
                'Open Settings on instapaper.com',
                'Under Export, download the CSV file',
                'Choose that file here',
            ],
            note: 'Keeps your saved dates and your archive. Tags and highlights aren’t imported.',
        },
        readwise: {
            title: 'Import from Readwise Reader',
            steps: [
                'Open your account settings in Reader on the web',
                'Export your library as CSV',
                'Choose that file here',
            ],
            note: 'Keeps your saved dates, archive and reading progress. Tags and highlights aren’t imported.',
        },
        omnivore: {
            title: 'Import from Omnivore',
            steps: [
                'Find the export you downloaded from Omnivore',
                'Choose its ZIP file. There’s no need to unpack it',
            ],
            note: 'Keeps the text of your articles, saved dates, archive and reading progress. Labels and highlights aren’t imported.',
        },
        wallabag: {
            title: 'Import from wallabag',
            steps: [
                'Open All entries in wallabag on the web',
                'Open the export menu and pick JSON',
                'Choose that file here',
            ],
            note: 'Keeps the text of your articles, saved dates and your archive. Tags and annotations aren’t imported.',
        },
        opml: {
            title: 'Import from a feed reader',
            steps: [
                'Open the settings of Feedly, Inoreader or any other reader',
                'Export your subscriptions as OPML',
                'Choose that file here',
            ],
            note: 'Your groups become folders. A file can hold up to 5,000 feeds.',
        },
        inkfold: {
            title: 'Import from another Inkfold account',
            steps: [
                'Export your whole library from the other account',
                'Sign in to this account and choose that ZIP file',
            ],
            note: 'Keeps articles, files, highlights, your queue, reading positions, feeds and folders.',
        },
    },
    exports: {
        title: 'Export',
        preparing: 'Preparing your file…',
        library: {
            title: 'Whole library',
            description: 'Articles, highlights and feeds, as a ZIP',
        },
        opml: { title: 'Feeds only', description: 'OPML, for any feed reader' },
    },
    importProgress: {
        title: 'Import',
        openTab: { Sources: 'Go to Sources', Inbox: 'Go to Inbox' },
    },
    progress: {
        reading: 'Reading your file…',
        count: '{{processedCount, number}} of {{totalCount, number}}',
        view: 'View',
    },
    outcomes: {
        running: 'Importing',
        added: 'Import finished',
        unchanged: 'Nothing new',
        failed: 'Nothing imported',
    },
    counts: { value: '{{count, number}}', added: 'Added', skipped: 'Skipped', failed: 'Failed' },
    result: {
        added: '{{count, number}} added',
        skipped: '{{count, number}} skipped',
        failed: '{{count, number}} failed',
    },
    explanations: {
        running: 'The import carries on if you leave this screen or close Inkfold.',
        failed: 'None of the entries could be added. The reasons are below.',
        empty: 'This file has no articles or feeds in it.',
        feeds: {
            added: 'The newest posts of each feed are on their way to your inbox.',
            skipped: 'Skipped feeds are ones you already follow.',
        },
        articles: {
            added: 'Your articles are listed now. In a large library, their text takes a while to follow.',
            skipped: 'Skipped entries were already in your library.',
        },
    },
    failures: {
        title: 'Couldn’t be imported',
        untitled: 'Entry without a title',
        unlisted: 'And {{count, number}} more',
        reasons: {
            ambiguous_date:
                'Its date could be day first or month first. Write the dates as YYYY-MM-DD and import again.',
            blocked: 'The site doesn’t let Inkfold read it.',
            file_damaged: 'The file is damaged from here on. Earlier entries were imported.',
            invalid_entry: 'This entry is incomplete or damaged.',
            invalid_url: 'It has no valid web address.',
            not_a_feed: 'This address doesn’t hold a feed.',
            not_found: 'The feed is no longer at this address.',
            too_large: 'It’s over the limit of 20 MB.',
            unknown_host: 'This site doesn’t exist any more.',
        },
    },
} as const;
