import { and, eq, type SQL } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import type { Database } from '../database/database.js';
import type { BatchResult } from './importEntries.js';
import { getImport } from './importQueries.js';
import { importBatches, imports, type ImportBatch } from './importTables.js';

const MAX_LISTED_FAILURE_COUNT = 200;

function matchBatch({ importId, batchIndex }: ImportBatch): SQL | undefined {
    return and(eq(importBatches.importId, importId), eq(importBatches.batchIndex, batchIndex));
}

export async function findNextBatch(
    database: Database,
    importId: string,
): Promise<ImportBatch | undefined> {
    const [batch] = await database
        .select()
        .from(importBatches)
        .where(eq(importBatches.importId, importId))
        .orderBy(importBatches.batchIndex)
        .limit(1);
    return batch;
}

export async function markBatchStarted(database: Database, batch: ImportBatch): Promise<void> {
    const startedAt = batch.startedAt ?? new Date();
    await database.update(importBatches).set({ startedAt }).where(matchBatch(batch));
}

/** Runs `writeEntries`, counts its result and deletes the batch, atomically and at most once. */
export function commitBatch(
    database: Database,
    userId: string,
    batch: ImportBatch,
    writeEntries: (transaction: Database) => Promise<BatchResult>,
): Promise<void> {
    return runWithUserLock(database, userId, async (transaction) => {
        const { rowCount } = await transaction.delete(importBatches).where(matchBatch(batch));
        if (!rowCount) return;

        const result = await writeEntries(transaction);
        const previous = await getImport(transaction, userId, batch.importId);
        await transaction
            .update(imports)
            .set({
                addedCount: previous.addedCount + result.addedCount,
                skippedCount: previous.skippedCount + result.skippedCount,
                failedCount: previous.failedCount + result.failures.length,
                failures: [...previous.failures, ...result.failures].slice(
                    0,
                    MAX_LISTED_FAILURE_COUNT,
                ),
            })
            .where(eq(imports.id, batch.importId));
    });
}
