import workerpool from 'workerpool';
import { typesetEpub } from './epub/typesetEpub.js';
import { typesetTestPage } from './epub/typesetTestPage.js';
import { typesetPdf } from './pdf/typesetPdf.js';
import type { TypesettingTasks } from './typesettingTasks.js';

workerpool.worker({ typesetEpub, typesetPdf, typesetTestPage } satisfies TypesettingTasks);
