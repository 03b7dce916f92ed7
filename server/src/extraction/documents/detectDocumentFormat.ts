import { finished } from 'node:stream/promises';
import yauzl from 'yauzl';
import { decodeText } from '../decodeText.js';
import { ExtractionError } from '../extractionError.js';
import type { DocumentFormat, ExtractionFailureCause } from '../extractionTasks.js';
import { hasPdfSignature, isBinaryText } from './signatures.js';

const MAX_DECOMPRESSED_BYTES = 200 * 1024 * 1024;
const TEXT_SAMPLE_BYTES = 64 * 1024;
const ZIP_SIGNATURE = '504b0304';
/** The container of legacy Office files and of password-protected current ones. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const DOCX_MAIN_PART_PATTERN = /^word\/document\d*\.xml$/;
const MARKUP_PATTERN = /^\s*(?:<(?:!doctype html|html|svg|\?xml)|\{\\rtf|%!PS)/i;

/** Identifies a file by its content. Throws `ExtractionError` for one that cannot be read. */
export async function detectDocumentFormat(bytes: Uint8Array): Promise<DocumentFormat> {
    const buffer = Buffer.from(bytes);
    const signature = buffer.toString('hex', 0, 4);
    if (signature === ZIP_SIGNATURE) {
        const failureCause = await findDocxFailure(buffer).catch(() => 'damaged' as const);
        if (failureCause) throw new ExtractionError(failureCause);
        return 'docx';
    }
    if (signature === COMPOUND_FILE_SIGNATURE) {
        const isEncrypted = buffer.includes('EncryptedPackage', 0, 'utf16le');
        throw new ExtractionError(isEncrypted ? 'encrypted' : 'unsupported_type');
    }
    if (hasPdfSignature(bytes)) return 'pdf';
    const sample = decodeText(bytes.subarray(0, TEXT_SAMPLE_BYTES));
    if (sample.trim() === '') throw new ExtractionError('no_article');
    if (isBinaryText(sample) || MARKUP_PATTERN.test(sample)) {
        throw new ExtractionError('unsupported_type');
    }
    return 'text';
}

async function findDocxFailure(buffer: Buffer): Promise<ExtractionFailureCause | null> {
    const archive = await yauzl.fromBufferPromise(buffer);
    const entries: yauzl.Entry[] = [];
    for await (const entry of archive.eachEntry()) entries.push(entry);

    if (!entries.some(({ fileName }) => DOCX_MAIN_PART_PATTERN.test(fileName))) {
        return 'unsupported_type';
    }
    if (entries.some((entry) => entry.isEncrypted())) return 'encrypted';
    const declaredBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
    if (declaredBytes > MAX_DECOMPRESSED_BYTES) return 'too_large';
    // yauzl fails a stream as soon as it exceeds the size that its entry declares.
    for (const entry of entries) {
        await finished((await archive.openReadStreamPromise(entry)).resume());
    }
    return null;
}
