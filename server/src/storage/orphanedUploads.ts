import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { CronTask } from '../jobs/jobDefinition.js';
import { MS_PER_DAY } from '../units.js';
import { getUploadDirectory } from './dataFiles.js';

/** A request deletes its upload, unless its process is killed first. */
export const deleteOrphanedUploadsTask: CronTask = {
    name: 'deleteOrphanedUploads',
    cronPattern: '0 * * * *',
    runTask: async ({ config }) => {
        const uploadDirectory = getUploadDirectory(config);
        await mkdir(uploadDirectory, { recursive: true });
        for (const fileName of await readdir(uploadDirectory)) {
            const filePath = path.join(uploadDirectory, fileName);
            const { mtimeMs } = await stat(filePath);
            if (mtimeMs < Date.now() - MS_PER_DAY) await rm(filePath, { force: true });
        }
    },
};
