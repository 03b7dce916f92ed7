import workerpool from 'workerpool';
import { renderCoverImage } from './cover.js';
import { typesetEpub } from './epub/typesetEpub.js';
import { typesetTestPage } from './epub/typesetTestPage.js';
import { typesetPdf } from './pdf/typesetPdf.js';
import type { TypesettingTasks } from './typesettingTasks.js';

workerpool.worker({
    typesetEpub,
    typesetPdf,
    renderCoverImage,
    typesetTestPage,
} satisfies TypesettingTasks);
