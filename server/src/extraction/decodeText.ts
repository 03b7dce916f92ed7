import { decodeBuffer } from 'encoding-sniffer';
import { chardet } from 'jschardet';

const DETECTION_OPTIONS = {
    // What editors and spreadsheets write. Each rarer encoding would add misdetections.
    includeEncodings: [
        ...['utf-8', 'cp1250', 'cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1255', 'cp1256'],
        ...['iso8859-2', 'iso8859-5', 'koi8-r', 'tis-620'],
        ...['shift_jis', 'euc-jp', 'euc-kr', 'gb18030', 'big5'],
    ],
    maxBytes: 20 * 1024 * 1024,
};

/** Decodes a text file by its byte order mark, which is removed, or else by its content. */
export function decodeText(bytes: Uint8Array): string {
    const { encoding } = chardet.detect(bytes, DETECTION_OPTIONS);
    return decodeBuffer(Buffer.from(bytes), { transportLayerEncodingLabel: encoding ?? 'utf-8' });
}
