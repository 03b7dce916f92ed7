export const reader = {
    reader: { title: 'Article' },
    issueReader: { title: 'Issue' },
} as const;
