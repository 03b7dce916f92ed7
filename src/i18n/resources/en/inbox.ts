export const inbox = {
    inbox: {
        title: 'Inbox',
        unreadCount: '{{count}}\u00A0unread',
        manyUnread: '{{count}}+ unread',
        add: 'Add',
    },
    filters: {
        label: 'Show',
        all: 'All',
        unread: 'Unread',
        queued: 'Queued',
        feeds: 'Feeds',
        newsletters: 'Newsletters',
        files: 'Files',
        archived: 'Archived',
    },
    status: {
        processing: 'Processing',
        sending: 'Sending',
        queued: 'Queued',
        archived: 'Archived',
        unread: 'Unread',
        partlyRead: '{{percent}}% read',
        read: 'Read',
        summary: 'Summary',
    },
    commands: {
        queue: { label: 'Queue for next issue', shortLabel: 'Queue' },
        unqueue: { label: 'Remove from queue', shortLabel: 'Unqueue' },
        archive: { label: 'Archive', shortLabel: 'Archive' },
        restore: { label: 'Move to inbox', shortLabel: 'To inbox' },
        markRead: { label: 'Mark as read', shortLabel: 'Read' },
        markUnread: { label: 'Mark as unread', shortLabel: 'Unread' },
    },
    menu: {
        open: 'More actions for {{title}}',
        openOriginal: 'Open original',
        deleteTitle: 'Delete this article?',
        deleteMessage:
            '“{{title}}” and its highlights will be gone for good. Past issues keep their copy.',
    },
    toasts: { archived: 'Archived', restored: 'Moved to inbox', unqueued: 'Removed from queue' },
    fileFormats: { pdf: 'PDF', docx: 'Word document', text: 'Text file' },
    unknownSource: 'Saved article',
    failures: {
        not_found: { label: 'Not found', message: 'The page has moved or no longer exists.' },
        unknown_host: {
            label: 'Site not found',
            message: 'There’s no site at this address. Check it for typos.',
        },
        blocked: {
            label: 'Blocked',
            message: 'The site didn’t let Inkfold in. It may need a sign-in.',
        },
        private_address: {
            label: 'Private address',
            message: 'This page is on a private network that Inkfold can’t visit.',
        },
        timed_out: { label: 'Timed out', message: 'This took too long to load.' },
        unreachable: { label: 'Site unreachable', message: 'The site isn’t answering right now.' },
        too_large: {
            label: 'Too large',
            message:
                'This is larger than Inkfold can read. The limit is 20 MB, or about a million words.',
        },
        too_many_redirects: {
            label: 'Broken link',
            message: 'The link redirects more than 10 times without reaching a page.',
        },
        no_article: {
            label: 'Couldn’t extract',
            message: 'Couldn’t extract an article. There may be too little text, or a paywall.',
        },
        unsupported_type: {
            label: 'Not an article',
            message: 'This isn’t a page or a document that Inkfold can read.',
        },
        too_deeply_nested: {
            label: 'Couldn’t extract',
            message: 'The page’s layout is too complex to read: over 512 levels deep.',
        },
        encrypted: { label: 'Locked', message: 'The file is locked with a password.' },
        damaged: { label: 'Damaged file', message: 'The file is damaged and can’t be opened.' },
        scanned: { label: 'No text', message: 'The PDF is a scan, with no text to read.' },
        internal_error: { label: 'Failed', message: 'Something went wrong on our side.' },
    },
    gettingStarted: {
        addressTitle: 'Your own address for newsletters',
        addressMessage:
            'Subscribe with it or forward mail to it, and it arrives here, ready to read.',
        addressLabel: 'newsletter address',
        steps: 'Three steps to your first issue',
        save: { title: 'Save', subtitle: 'Share a link from any app, or paste one' },
        follow: { title: 'Follow', subtitle: 'Add a feed, or import your list' },
        deliver: { title: 'Deliver', subtitle: 'Link your Kindle or reMarkable' },
    },
    empty: {
        all: {
            title: 'Your inbox is clear',
            message: 'New links and posts land here, and so does mail to your newsletter address.',
        },
        unread: { title: 'All caught up', message: 'You’ve read everything in your inbox.' },
        queued: {
            title: 'Nothing queued',
            message: 'Swipe an article to the right to put it in your next issue.',
        },
        feeds: {
            title: 'No new posts',
            message: 'Follow a site and its posts arrive here on their own.',
        },
        newsletters: {
            title: 'No newsletters',
            message: 'Subscribe with your address, or forward a newsletter to it.',
        },
        files: {
            title: 'No files',
            message: 'Add a PDF, Word or text file to read it here or in an issue.',
        },
        archived: {
            title: 'Nothing archived',
            message:
                'Swipe an article to the left when you’re done with it. You can still search for it.',
        },
        actions: { link: 'Save a link', feed: 'Follow a feed', file: 'Add a file' },
    },
    add: {
        title: 'Add to your inbox',
        kinds: { label: 'What to add', link: 'Link', file: 'File', feed: 'Feed' },
        link: {
            label: 'Web address',
            placeholder: 'example.org/article',
            hint: 'You can also share links from any app.',
            submit: 'Save link',
            required: 'Type or paste a web address.',
            emptyClipboard: 'There’s nothing to paste. Copy a link first.',
        },
        file: {
            types: 'PDF, Word or plain text',
            limit: 'Up to 20 MB',
            hint: 'It’s typeset like any other article.',
            choose: 'Choose a file',
            added: 'File added',
        },
    },
    search: {
        title: 'Search',
        label: 'Search your library',
        introTitle: 'Find anything you’ve saved',
        introMessage: 'Search titles, authors, sources and the full text, your archive included.',
        emptyTitle: 'No matches',
        emptyMessage: 'Check the spelling or try fewer words.',
        limitMessage: 'These are the {{count}} best matches. Add a word to narrow the search.',
        offlineMessage: 'Searching the full text and your archive needs a connection.',
    },
    sourceItems: {
        emptyTitle: 'Nothing new',
        emptyMessage:
            'New articles from this source will show up here. Earlier ones are in the archive.',
        showArchived: 'Show archived',
    },
} as const;
