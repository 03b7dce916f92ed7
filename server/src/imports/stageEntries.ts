import path from 'node:path';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../serverContext.js';
import { isSystemError } from '../storage/dataFiles.js';
import { enqueueDirectoryDeletion } from '../storage/directoryDeletion.js';
import { BYTES_PER_MEGABYTE } from '../units.js';
import { recognizeFormat } from './formats/recognizeFormat.js';
import { createFailedEntry, isSourceEntry, type ImportEntry } from './importEntries.js';
import { runWithImportFiles, type ImportFiles } from './importFiles.js';
import { importBatches, imports, type Import } from './importTables.js';
import { getUploadPath } from './startImport.js';

// A batch of articles holds the user's lock while it is inserted; one of sources awaits the network.
const MAX_BATCH_ENTRY_COUNT = 100;
const MAX_BATCH_SOURCE_COUNT = 32;
const MAX_BATCH_LENGTH = 2 * BYTES_PER_MEGABYTE;

/** A file that is damaged partway gives its earlier entries, then one failure. */
async function* readEntries(files: ImportFiles): AsyncGenerator<ImportEntry> {
    try {
        yield* (await recognizeFormat(files)).readEntries();
    } catch (error) {
        if (isSystemError(error)) throw error;
        yield createFailedEntry('file_damaged');
    }
}

/** Lists sort by the saved date, so a millisecond per entry keeps the order of the file. */
async function* fillMissingDates(
    entries: AsyncIterable<ImportEntry>,
    importedAt: Date,
): AsyncGenerator<ImportEntry> {
    let defaultTimeMs = importedAt.getTime();
    for await (const entry of entries) {
        yield entry.kind === 'article'
            ? { ...entry, savedAtMs: entry.savedAtMs ?? defaultTimeMs }
            : entry;
        defaultTimeMs -= 1;
    }
}

/** A batch holds either only sources or none. */
async function* groupIntoBatches(
    entries: AsyncIterable<ImportEntry>,
): AsyncGenerator<ImportEntry[]> {
    let batch: ImportEntry[] = [];
    let batchLength = 0;
    for await (const entry of entries) {
        const hasSources = batch.some(isSourceEntry);
        const maxCount = hasSources ? MAX_BATCH_SOURCE_COUNT : MAX_BATCH_ENTRY_COUNT;
        const isFull = batch.length >= maxCount || batchLength >= MAX_BATCH_LENGTH;
        if (batch.length > 0 && (isFull || hasSources !== isSourceEntry(entry))) {
            yield batch;
            batch = [];
            batchLength = 0;
        }
        batch.push(entry);
        batchLength += JSON.stringify(entry).length;
    }
    if (batch.length > 0) yield batch;
}

/** Reads the upload into `importBatches` and sets `totalCount`. A repeated call starts over. */
export async function stageEntries(
    { config, database }: ServerContext,
    runningImport: Import,
): Promise<void> {
    const importId = runningImport.id;
    const uploadPath = getUploadPath(config, runningImport);
    await database.delete(importBatches).where(eq(importBatches.importId, importId));

    let totalCount = 0;
    await runWithImportFiles(uploadPath, async (files) => {
        const allEntries = fillMissingDates(readEntries(files), runningImport.createdAt);
        let batchIndex = 0;
        for await (const entries of groupIntoBatches(allEntries)) {
            await database.insert(importBatches).values({ importId, batchIndex, entries });
            batchIndex += 1;
            totalCount += entries.filter(({ kind }) => kind !== 'folder').length;
        }
    });

    await database.transaction(async (transaction) => {
        await transaction.update(imports).set({ totalCount }).where(eq(imports.id, importId));
        await enqueueDirectoryDeletion(transaction, config, path.dirname(uploadPath));
    });
}
