import workerpool from 'workerpool';
import { extractors } from './extractors.js';

workerpool.worker({ ...extractors });
