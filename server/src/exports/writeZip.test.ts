import { randomBytes } from 'node:crypto';
import { PassThrough, Readable, Writable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { writeZip, type ZipEntry } from './writeZip.js';

describe('writeZip', () => {
    it('reads only a few entries ahead of the output', async () => {
        const entryByteCount = 100_000;
        let writtenByteCount = 0;
        let maxLeadCount = 0;
        const output = new Writable({
            write: (chunk: Buffer, _encoding, callback) => {
                writtenByteCount += chunk.length;
                setImmediate(callback);
            },
        });
        async function* createEntries(): AsyncGenerator<ZipEntry> {
            for (let index = 0; index < 50; index += 1) {
                maxLeadCount = Math.max(maxLeadCount, index - writtenByteCount / entryByteCount);
                yield { path: `${index}.jpg`, content: randomBytes(entryByteCount) };
            }
        }

        await writeZip(createEntries(), output);

        expect(maxLeadCount).toBeLessThan(5);
    });

    it("rejects when an entry's content fails", async () => {
        async function* readRows(): AsyncGenerator<string> {
            yield 'Title,URL';
            throw new Error('Connection closed');
        }
        const entries = Readable.from([{ path: 'articles.csv', content: readRows() }]);

        await expect(writeZip(entries, new PassThrough().resume())).rejects.toThrow(
            'Connection closed',
        );
    });

    it('rejects when the output closes early', async () => {
        const output: Writable = new PassThrough().once('data', () => output.destroy());
        async function* createEntries(): AsyncGenerator<ZipEntry> {
            for (;;) yield { path: 'image.jpg', content: randomBytes(100_000) };
        }

        await expect(writeZip(createEntries(), output)).rejects.toThrow();
    });
});
