import { and, eq } from 'drizzle-orm';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { ServerContext } from '../serverContext.js';
import { importArticles } from './importArticles.js';
import { findNextBatch } from './importBatches.js';
import { isSourceEntry } from './importEntries.js';
import { importSources } from './importSources.js';
import { imports, type Import } from './importTables.js';
import { scheduleImportedItems } from './processImportedItem.js';
import { stageEntries } from './stageEntries.js';

/** After this time the job enqueues itself again, which lets other jobs and a shutdown proceed. */
const TIME_SLICE_MS = 5000;

function completeImport({ database }: ServerContext, runningImport: Import): Promise<void> {
    return database.transaction(async (transaction) => {
        await scheduleImportedItems(transaction, runningImport.userId);
        await transaction
            .update(imports)
            .set({ status: 'completed' })
            .where(eq(imports.id, runningImport.id));
    });
}

export async function runImport(context: ServerContext, importId: string): Promise<void> {
    const [runningImport] = await context.database
        .select()
        .from(imports)
        .where(and(eq(imports.id, importId), eq(imports.status, 'running')));
    if (!runningImport) return;

    const timeSlice = AbortSignal.timeout(TIME_SLICE_MS);
    if (runningImport.totalCount === null) await stageEntries(context, runningImport);

    while (!timeSlice.aborted) {
        const batch = await findNextBatch(context.database, importId);
        if (!batch) return completeImport(context, runningImport);
        const importBatch = batch.entries.some(isSourceEntry) ? importSources : importArticles;
        await importBatch(context, runningImport, batch);
    }
    await enqueueJob(context.database, 'runImport', importId);
}
