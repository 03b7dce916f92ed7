import { EXPORT_DATA_PATHS } from '../../exports/exportFormat.js';
import { decodeText } from '../../extraction/decodeText.js';
import { ApiError } from '../../http/apiError.js';
import { BYTES_PER_MEGABYTE } from '../../units.js';
import type { ImportEntry, ImportFormat, ImportReader } from '../importEntries.js';
import { readFileHead, type ImportFile, type ImportFiles } from '../importFiles.js';
import { findCsvHeader } from './csvLayouts.js';
import { readJsonArray } from './jsonArray.js';
import { readCsv } from './readCsv.js';
import { readInkfold } from './readInkfold.js';
import { readOmnivore } from './readOmnivore.js';
import { readOpml } from './readOpml.js';
import { readPocketHtml } from './readPocketHtml.js';
import { readWallabag } from './readWallabag.js';

/** CSV, HTML and OPML files hold only links, and are decoded whole. */
const MAX_LINK_LIST_MEGABYTES = 100;
const MAX_EXAMINED_FILE_COUNT = 20;

async function recognizeJson(
    file: ImportFile,
    files: ImportFiles,
): Promise<ImportReader | undefined> {
    for await (const element of readJsonArray(file)) {
        const keys = Object.keys(element ?? {});
        if (keys.includes('is_archived')) {
            return { format: 'wallabag', readEntries: () => readWallabag(file) };
        }
        if (keys.includes('slug') && keys.includes('savedAt')) {
            return { format: 'omnivore', readEntries: () => readOmnivore(file, files) };
        }
        break;
    }
    return undefined;
}

function recognizeLinkList(file: ImportFile, head: string): ImportReader | undefined {
    const csvHeader = findCsvHeader(head);
    if (csvHeader) return { format: csvHeader.layout.format, readEntries: () => readCsv(file) };
    if (/<opml[\s>]/i.test(head)) return { format: 'opml', readEntries: () => readOpml(file) };
    if (/\stime_added\s*=|<title>Pocket Export/i.test(head)) {
        return { format: 'pocket', readEntries: () => readPocketHtml(file) };
    }
    return undefined;
}

async function recognizeFile(
    file: ImportFile,
    files: ImportFiles,
): Promise<ImportReader | undefined> {
    const head = decodeText(await readFileHead(file));
    if (/^\s*\[\s*\{/.test(head)) return recognizeJson(file, files);

    const reader = recognizeLinkList(file, head);
    if (reader && file.byteCount > MAX_LINK_LIST_MEGABYTES * BYTES_PER_MEGABYTE) {
        throw new ApiError(
            'file_too_large',
            `A CSV, HTML or OPML file exceeds the limit of ${MAX_LINK_LIST_MEGABYTES} MB`,
        );
    }
    return reader;
}

function listTopLevelFiles(files: ImportFiles): ImportFile[] {
    return [...files].flatMap(([filePath, file]) => (filePath.includes('/') ? [] : [file]));
}

/** Pocket and Omnivore divide an export into several files. */
async function* readAllParts(
    files: ImportFiles,
    format: ImportFormat,
): AsyncGenerator<ImportEntry> {
    for (const file of listTopLevelFiles(files)) {
        const reader = await recognizeFile(file, files);
        if (reader?.format === format) yield* reader.readEntries();
    }
}

/** Identifies an upload by its content, or throws an error that names the supported formats. */
export async function recognizeFormat(files: ImportFiles): Promise<ImportReader> {
    if (files.has(EXPORT_DATA_PATHS.items)) {
        return { format: 'inkfold', readEntries: () => readInkfold(files) };
    }

    for (const file of listTopLevelFiles(files).slice(0, MAX_EXAMINED_FILE_COUNT)) {
        const format = (await recognizeFile(file, files))?.format;
        if (format) return { format, readEntries: () => readAllParts(files, format) };
    }
    throw new ApiError(
        'unsupported_import_format',
        'The file is not OPML or an export from Pocket (ZIP, CSV, HTML), Instapaper (CSV), Readwise Reader (CSV), Omnivore (ZIP), wallabag (JSON) or Inkfold (ZIP)',
    );
}
