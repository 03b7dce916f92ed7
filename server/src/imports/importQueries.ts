import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { requireRow } from '../http/apiError.js';
import { imports, type Import } from './importTables.js';

const RECENT_IMPORT_COUNT = 10;

export async function getImport(database: Database, userId: string, id: string): Promise<Import> {
    const rows = await database
        .select()
        .from(imports)
        .where(and(eq(imports.userId, userId), eq(imports.id, id)));
    return requireRow(rows, 'import', id);
}

export function listRecentImports(database: Database, userId: string): Promise<Import[]> {
    return database
        .select()
        .from(imports)
        .where(eq(imports.userId, userId))
        .orderBy(desc(imports.createdAt))
        .limit(RECENT_IMPORT_COUNT);
}
