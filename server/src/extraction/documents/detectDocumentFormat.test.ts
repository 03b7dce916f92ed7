import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { detectDocumentFormat } from './detectDocumentFormat.js';

const DOCX = Buffer.from(zipSync({ 'word/document.xml': strToU8('<document/>'.repeat(100)) }));
const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const CENTRAL_DIRECTORY_SIGNATURE = 'PK\u0001\u0002';
const UNCOMPRESSED_SIZE_OFFSET = 24;

function createDocxDeclaring(uncompressedBytes: number): Buffer {
    const docx = Buffer.from(DOCX);
    docx.writeUInt32LE(
        uncompressedBytes,
        docx.indexOf(CENTRAL_DIRECTORY_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET,
    );
    return docx;
}

describe('detectDocumentFormat', () => {
    it.each([
        ['a PDF', Buffer.from('%PDF-1.7\n'), 'pdf'],
        ['a DOCX', DOCX, 'docx'],
        ['text that mentions the PDF header', Buffer.from('It starts with %PDF-1.7.'), 'text'],
        ['UTF-16 text', Buffer.from('\uFEFFHigh water', 'utf16le'), 'text'],
        ['text with terminal colour codes', Buffer.from('\u001B[1mEbb\u001B[0m'), 'text'],
        ['long UTF-8 text', Buffer.from('潮の満ち引き。'.repeat(10_000)), 'text'],
    ])('identifies %s', async (_title, bytes, expectedFormat) => {
        expect(await detectDocumentFormat(bytes)).toBe(expectedFormat);
    });

    it.each([
        ['an empty file', Buffer.alloc(0), 'no_article'],
        [
            'a PNG',
            Buffer.from('89504e470d0a1a0a0000000d494844520000006400000064', 'hex'),
            'unsupported_type',
        ],
        ['RTF', Buffer.from('{\\rtf1\\ansi Text}'), 'unsupported_type'],
        [
            'a spreadsheet',
            zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }),
            'unsupported_type',
        ],
        ['a legacy Word file', COMPOUND_FILE_HEADER, 'unsupported_type'],
        [
            'a password-protected DOCX',
            Buffer.concat([COMPOUND_FILE_HEADER, Buffer.from('EncryptedPackage', 'utf16le')]),
            'encrypted',
        ],
        ['a truncated DOCX', DOCX.subarray(0, 60), 'damaged'],
        [
            'a DOCX of more than 200 MB decompressed',
            createDocxDeclaring(200 * 1024 * 1024 + 1),
            'too_large',
        ],
        ['a DOCX that understates its decompressed size', createDocxDeclaring(10), 'damaged'],
    ])('refuses %s', async (_title, bytes, failureCause) => {
        await expect(detectDocumentFormat(bytes)).rejects.toMatchObject({ failureCause });
    });
});
