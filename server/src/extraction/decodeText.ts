import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

const DETECTION_SAMPLE_BYTES = 64 * 1024;
const MAX_ASCII_BYTE = 0x7f;

/** Decodes a text file of unknown encoding, without its byte order mark. */
export function decodeText(bytes: Uint8Array): string {
    // chardet ranks Latin-1 above UTF-8 for English text with only a few accented letters.
    const encoding =
        isUtf8(bytes) && !bytes.includes(0) ? 'utf-8' : chardet.detect(selectSample(bytes));
    return iconv.decode(bytes, encoding && iconv.encodingExists(encoding) ? encoding : 'utf-8');
}

/** Detection is slow, and only the first chunk with a byte beyond ASCII tells encodings apart. */
function selectSample(bytes: Uint8Array): Uint8Array {
    const index = Math.max(
        0,
        bytes.findIndex((byte) => byte > MAX_ASCII_BYTE),
    );
    return bytes.subarray(index - (index % DETECTION_SAMPLE_BYTES), index + DETECTION_SAMPLE_BYTES);
}
