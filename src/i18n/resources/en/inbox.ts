export const inbox = {
    inbox: { title: 'Inbox' },
    search: { title: 'Search' },
    sourceItems: { title: 'Source' },
} as const;
