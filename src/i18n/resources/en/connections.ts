export const connections = {
    connections: { title: 'Connections' },
} as const;
