export const highlights = {
    title: 'Highlights',
    count_one: '{{count}} highlight',
    count_other: '{{count}} highlights',
    empty: {
        title: 'No highlights yet',
        message: 'Select a passage while you read and tap Highlight. It will be kept here.',
        action: 'Go to Inbox',
    },
    selection: {
        highlight: 'Highlight',
        addNote: 'Add note',
        tooLong: 'That’s too long for one highlight. Select a shorter passage.',
    },
    editor: {
        title: 'Highlight',
        open: 'Edit highlight',
        note: 'Note',
        notePlaceholder: 'Add a thought (optional)',
        deleted: 'Highlight deleted',
    },
    share: 'Share highlights of {{title}} as Markdown',
} as const;
