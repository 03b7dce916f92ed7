import type { JobDefinition } from '../jobs/jobDefinition.js';
import { processImportedItem } from './processImportedItem.js';
import { runImport } from './runImport.js';

export const importJobs: JobDefinition[] = [
    { name: 'runImport', pool: 'imports', runJob: runImport },
    { name: 'processImportedItem', pool: 'background', runJob: processImportedItem },
];
