import type { Item } from '@/api/generated/schema';

type FileFormat = NonNullable<Item['fileFormat']>;

export const FILE_TYPES: Record<FileFormat, { extension: string; mimeType: string }> = {
    pdf: { extension: '.pdf', mimeType: 'application/pdf' },
    docx: {
        extension: '.docx',
        mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    },
    text: { extension: '.txt', mimeType: 'text/plain' },
};
