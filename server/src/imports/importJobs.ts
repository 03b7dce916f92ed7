import type { JobDefinition } from '../jobs/jobDefinition.js';
import { processImportedItem } from './processImportedItem.js';
import { runImport } from './runImport.js';

export const importJobs: JobDefinition[] = [
    // A user watches its progress, so it must not wait behind polls or feed entries.
    { name: 'runImport', pool: 'interactive', runJob: runImport },
    { name: 'processImportedItem', pool: 'background', runJob: processImportedItem },
];
