export const highlights = {
    highlights: { title: 'Highlights' },
} as const;
