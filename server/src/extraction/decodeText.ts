import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

/** Decodes a text file of unknown encoding, without its byte order mark. */
export function decodeText(bytes: Uint8Array): string {
    // chardet ranks Latin-1 above UTF-8 for English text with only a few accented letters.
    const encoding = isUtf8(bytes) && !bytes.includes(0) ? 'utf-8' : chardet.detect(bytes);
    return iconv.decode(bytes, encoding && iconv.encodingExists(encoding) ? encoding : 'utf-8');
}
