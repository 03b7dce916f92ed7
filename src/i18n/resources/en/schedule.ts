export const schedule = {
    schedule: { title: 'Schedule' },
} as const;
