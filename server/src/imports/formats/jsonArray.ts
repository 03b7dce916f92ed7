import { pipeline } from 'node:stream';
import iconv from 'iconv-lite';
import StreamArray from 'stream-json/streamers/StreamArray.js';
import { BYTES_PER_MEGABYTE } from '../../units.js';
import type { ImportFile } from '../importFiles.js';

const MAX_ELEMENT_LENGTH = 50 * BYTES_PER_MEGABYTE;

/** Yields the elements of a JSON array, holding only a few of them in memory. */
export async function* readJsonArray(file: ImportFile): AsyncGenerator<unknown> {
    let pendingLength = 0;
    async function* limitElementLength(
        chunks: AsyncIterable<string | Buffer>,
    ): AsyncGenerator<string | Buffer> {
        for await (const chunk of chunks) {
            pendingLength += chunk.length;
            if (pendingLength > MAX_ELEMENT_LENGTH) {
                throw new Error(`JSON array element exceeds maxLength=${MAX_ELEMENT_LENGTH}`);
            }
            yield chunk;
        }
    }

    const elements: AsyncIterable<{ value: unknown }> = pipeline(
        await file.openStream(),
        iconv.decodeStream('utf-8'),
        limitElementLength,
        StreamArray.withParser(),
        // An error destroys the last stream too, so the loop below throws it.
        () => undefined,
    );
    for await (const { value } of elements) {
        pendingLength = 0;
        yield value;
    }
}
