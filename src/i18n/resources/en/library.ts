export const library = {
    importExport: { title: 'Import and export' },
    importProgress: { title: 'Import' },
} as const;
