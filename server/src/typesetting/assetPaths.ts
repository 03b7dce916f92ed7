import { join } from 'node:path';

/** Beside both src/ and dist/, so the build copies nothing. */
export const ASSETS_DIRECTORY = join(import.meta.dirname, '../../assets');
