import { fileTypeFromBuffer } from 'file-type';
import { describe, expect, it } from 'vitest';
import { createSampleFiles } from './sampleFiles.js';

describe('createSampleFiles', () => {
    it('returns a PDF, a DOCX and a file without a binary signature', async () => {
        const files = await createSampleFiles();

        const fileTypes = await Promise.all(files.map((file) => fileTypeFromBuffer(file.bytes)));

        expect(fileTypes.map((fileType) => fileType?.ext)).toEqual(['pdf', 'docx', undefined]);
    });
});
