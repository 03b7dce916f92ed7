import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import ZipStream from 'zip-stream';

const COMPRESSED_FILE_PATTERN = /\.(?:jpg|png|pdf|docx)$/;

export interface ZipEntry {
    path: string;
    content: string | Buffer | AsyncIterable<string | Buffer>;
}

function addEntry(zip: ZipStream, { path, content }: ZipEntry): Promise<void> {
    // zip-stream applies backpressure only to an entry that is a stream.
    const source = Readable.from(content, { objectMode: false });
    const options = { name: path, store: COMPRESSED_FILE_PATTERN.test(path) };
    return new Promise((resolve, reject) => {
        source.once('error', reject);
        zip.entry(source, options, (error) => (error ? reject(error) : resolve()));
    });
}

async function addEntries(zip: ZipStream, entries: AsyncIterable<ZipEntry>): Promise<void> {
    for await (const entry of entries) await addEntry(zip, entry);
    zip.finalize();
}

/** Takes each entry only once `output` has room for the previous one, which bounds memory. */
export async function writeZip(entries: AsyncIterable<ZipEntry>, output: Writable): Promise<void> {
    const zip = new ZipStream();
    await Promise.all([pipeline(zip, output), addEntries(zip, entries)]);
}
