import { fileTypeFromBuffer } from 'file-type';
import { describe, expect, it } from 'vitest';
import { SAMPLE_FILES } from './sampleFiles.js';

describe('SAMPLE_FILES', () => {
    it('holds a PDF, a DOCX and a file without a binary signature', async () => {
        const fileTypes = await Promise.all(
            SAMPLE_FILES.map((file) => fileTypeFromBuffer(file.createBytes())),
        );

        expect(fileTypes.map((fileType) => fileType?.ext)).toEqual(['pdf', 'docx', undefined]);
    });
});
