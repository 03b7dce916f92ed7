import path from 'node:path';
import type { ServerConfig } from '../config/serverConfig.js';
import { getItemDirectory } from '../storage/dataFiles.js';
import { BYTES_PER_MEGABYTE } from '../units.js';
import type { Item } from './itemTables.js';

/** Applies to an upload and to each article of an import. */
export const MAX_ITEM_FILE_MEGABYTES = 20;
export const MAX_ITEM_FILE_BYTES = MAX_ITEM_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

export function getOriginalFilePath(
    config: ServerConfig,
    item: Pick<Item, 'id' | 'userId' | 'fileFormat'>,
): string {
    const extension = item.fileFormat === 'text' ? 'txt' : item.fileFormat;
    return path.join(getItemDirectory(config, item), `original.${extension}`);
}

export function getRawMailPath(config: ServerConfig, item: Item): string {
    return path.join(getItemDirectory(config, item), 'original.eml');
}
