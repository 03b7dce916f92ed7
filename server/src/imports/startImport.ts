import { ApiError } from '../http/apiError.js';
import type { UploadedFile } from '../http/uploads.js';
import type { ServerContext } from '../serverContext.js';
import type { Import } from './importTables.js';

export async function startImport(
    _context: ServerContext,
    _userId: string,
    _file: UploadedFile,
): Promise<Import> {
    throw new ApiError('not_configured', 'Importing is not implemented yet');
}
