export const issues = {
    issue: { title: 'Issue' },
    issuePreview: { title: 'Preview' },
    issueHistory: { title: 'Past issues' },
} as const;
