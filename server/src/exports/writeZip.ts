import { Readable, type Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import yazl from 'yazl';

const COMPRESSED_FILE_PATTERN = /\.(?:jpg|png|pdf|docx)$/;

export interface ZipEntry {
    path: string;
    content: string | Buffer | AsyncIterable<string | Buffer>;
}

/** Takes each entry only once `output` has room for the previous one, which bounds memory. */
export async function writeZip(entries: AsyncIterable<ZipEntry>, output: Writable): Promise<void> {
    const zipFile = new yazl.ZipFile();
    const outputClosed = new AbortController();

    async function addEntries(): Promise<void> {
        for await (const { path, content } of entries) {
            const stream = Readable.from(content, { objectMode: false });
            zipFile.addReadStream(stream, path, { compress: !COMPRESSED_FILE_PATTERN.test(path) });
            await finished(stream, { signal: outputClosed.signal, cleanup: true });
        }
        zipFile.end();
    }

    await Promise.all([
        pipeline(zipFile.outputStream, output).finally(() => outputClosed.abort()),
        addEntries(),
    ]);
}
