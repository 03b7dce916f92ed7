import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { advanceClock } from '../../test/testClock.js';
import { startTestServer } from '../../test/testServer.js';
import { getUploadDirectory, writeDataFile } from './dataFiles.js';
import { deleteOrphanedUploadsTask } from './orphanedUploads.js';

const { context } = await startTestServer();

it.each([
    ['keeps', 1, true],
    ['deletes', 25, false],
])('%s an upload with ageHours=%i', async (_action, ageHours, isKept) => {
    const filePath = path.join(getUploadDirectory(context.config), 'upload');
    await writeDataFile(filePath, Buffer.from('URL,Title'));
    advanceClock({ minutes: ageHours * 60 });

    await deleteOrphanedUploadsTask.runTask(context);

    expect(existsSync(filePath)).toBe(isKept);
});
