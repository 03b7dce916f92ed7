import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { getOnlyRow } from '../database/database.js';
import type { ExtractionFailureCause } from '../extraction/extractionTasks.js';
import { ApiError } from '../http/apiError.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { ServerContext } from '../serverContext.js';
import { writeDataFile } from '../storage/dataFiles.js';
import { catchResourceLimitError } from '../workers/processPool.js';
import { insertItems } from './insertItems.js';
import { getOriginalFilePath } from './itemFiles.js';
import type { Item } from './itemTables.js';

function createRefusal(cause: ExtractionFailureCause): ApiError {
    switch (cause) {
        case 'encrypted':
            return new ApiError('file_encrypted', 'The file is protected by a password');
        case 'damaged':
            return new ApiError('file_damaged', 'The file is damaged');
        case 'scanned':
            return new ApiError('file_scanned', 'The PDF is a scan without text');
        case 'no_article':
            return new ApiError('file_empty', 'The file holds no text');
        case 'too_large':
            return new ApiError(
                'file_too_large',
                'The file exceeds the limit of 200 MB decompressed',
            );
        default:
            return new ApiError(
                'unsupported_file_type',
                'The file is not a PDF, DOCX or plain-text file',
            );
    }
}

export async function saveFile(
    context: ServerContext,
    userId: string,
    fileName: string,
    bytes: Uint8Array,
): Promise<Item> {
    const format = await catchResourceLimitError(
        context.extractionPool.runTask('detectDocumentFormat', bytes),
    );
    if (!format) {
        throw new ApiError('file_too_large', 'Reading the file exceeds the time or memory limit');
    }
    if (!format.ok) throw createRefusal(format.cause);

    const newItem = {
        id: randomUUID(),
        userId,
        origin: 'file',
        fileFormat: format.value,
        title: path.parse(fileName).name,
    } as const;
    await writeDataFile(getOriginalFilePath(context.config, newItem), bytes);
    return context.database.transaction(async (transaction) => {
        await enqueueJob(transaction, 'processItem', newItem.id);
        return getOnlyRow(await insertItems(transaction, [newItem]));
    });
}
