import { setImmediate } from 'node:timers/promises';

/** The `u` flag keeps surrogate pairs within one chunk. */
const CHUNK_PATTERN = /.{1,32768}/gsu;

/** Yields to the event loop after each chunk, so that parsing a long text delays no request. */
export async function* readTextChunks(text: string): AsyncGenerator<string> {
    for (const [chunk] of text.matchAll(CHUNK_PATTERN)) {
        yield chunk;
        await setImmediate();
    }
}
