export const issueKeys = {
    preview: ['issues', 'preview'],
    history: ['issues', 'history'],
} as const;
