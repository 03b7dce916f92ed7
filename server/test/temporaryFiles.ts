import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** Writes a file that is removed after the current test file, and returns its path. */
export async function writeTemporaryFile(content: string | Buffer): Promise<string> {
    const filePath = path.join(tmpdir(), `inkfold-test-${randomUUID()}`);
    await writeFile(filePath, content);
    afterAll(() => rm(filePath));
    return filePath;
}
