import { randomUUID } from 'node:crypto';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import type { ServerConfig } from '../config/serverConfig.js';
import { getOnlyRow } from '../database/database.js';
import { toSingleLine } from '../database/storableText.js';
import { ApiError } from '../http/apiError.js';
import type { UploadedFile } from '../http/uploads.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { ServerContext } from '../serverContext.js';
import { getUserDirectory, isSystemError } from '../storage/dataFiles.js';
import { recognizeFormat } from './formats/recognizeFormat.js';
import type { ImportFormat, ImportReader } from './importEntries.js';
import { runWithImportFiles } from './importFiles.js';
import { imports, type Import } from './importTables.js';

const MAX_FEED_COUNT = 5000;
const MAX_FILE_NAME_LENGTH = 200;

/** The upload is alone in its directory, which is deleted once the file is staged. */
export function getUploadPath(
    config: ServerConfig,
    { id, userId }: Pick<Import, 'id' | 'userId'>,
): string {
    return path.join(getUserDirectory(config, userId), 'imports', id, 'upload');
}

async function checkFeedCount(reader: ImportReader): Promise<void> {
    let feedCount = 0;
    for await (const entry of reader.readEntries()) {
        if (entry.kind === 'feed') feedCount += 1;
        if (feedCount > MAX_FEED_COUNT) {
            throw new ApiError('too_many_feeds', 'The OPML file exceeds the limit of 5,000 feeds');
        }
    }
}

async function validateUpload(uploadPath: string): Promise<ImportFormat> {
    try {
        return await runWithImportFiles(uploadPath, async (files) => {
            const reader = await recognizeFormat(files);
            if (reader.format === 'opml') await checkFeedCount(reader);
            return reader.format;
        });
    } catch (error) {
        if (error instanceof ApiError || isSystemError(error)) throw error;
        throw new ApiError('file_damaged', `The file is damaged or incomplete (${String(error)})`);
    }
}

export async function startImport(
    { config, database }: ServerContext,
    userId: string,
    file: UploadedFile,
): Promise<Import> {
    const newImport = {
        id: randomUUID(),
        userId,
        fileName: toSingleLine(file.name, MAX_FILE_NAME_LENGTH),
        format: await validateUpload(file.path),
    };
    const uploadPath = getUploadPath(config, newImport);
    await mkdir(path.dirname(uploadPath), { recursive: true });
    await rename(file.path, uploadPath);

    return database.transaction(async (transaction) => {
        await enqueueJob(transaction, 'runImport', newImport.id);
        return getOnlyRow(await transaction.insert(imports).values(newImport).returning());
    });
}
