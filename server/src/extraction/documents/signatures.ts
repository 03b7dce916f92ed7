import { stripVTControlCharacters } from 'node:util';

/** PDF readers accept a header anywhere in this many leading bytes. */
const PDF_HEADER_SEARCH_BYTES = 1024;
const BINARY_SAMPLE_LENGTH = 4096;
const BINARY_CHARACTER_PATTERN = /[^\P{Cc}\s]/gu;
const MAX_BINARY_CHARACTER_RATIO = 0.02;

export function hasPdfSignature(bytes: Uint8Array): boolean {
    const header = Buffer.from(bytes.subarray(0, PDF_HEADER_SEARCH_BYTES)).toString();
    return /^\s*%PDF-\d/m.test(header);
}

/** Returns whether `text` was decoded from something other than text. */
export function isBinaryText(text: string): boolean {
    const sample = stripVTControlCharacters(text.slice(0, BINARY_SAMPLE_LENGTH));
    const binaryCharacterCount = sample.match(BINARY_CHARACTER_PATTERN)?.length ?? 0;
    return binaryCharacterCount > Math.max(1, sample.length * MAX_BINARY_CHARACTER_RATIO);
}
