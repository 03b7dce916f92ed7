import path from 'node:path';
import { getPageBody, listPageImageIds, replacePageImages } from '../../exports/articlePage.js';
import {
    EXPORT_DATA_PATHS,
    exportedFolderSchema,
    exportedItemSchema,
    exportedSourceSchema,
    type ExportedItem,
} from '../../exports/exportFormat.js';
import { ARTICLE_FORMAT_MARKER } from '../../extraction/extractionTasks.js';
import { MAX_ITEM_FILE_BYTES } from '../../items/itemFiles.js';
import { parseWebUrl } from '../../items/parseLink.js';
import { BYTES_PER_MEGABYTE } from '../../units.js';
import { createFailedEntry, type ImportEntry } from '../importEntries.js';
import { readFileBytes, type ImportFile, type ImportFiles } from '../importFiles.js';
import { readJsonArray } from './jsonArray.js';

/** The images of one article beyond this total are left out. */
const MAX_IMAGE_TOTAL_BYTES = 50 * BYTES_PER_MEGABYTE;

async function readDataUrl(image: ImportFile, imageId: string): Promise<string> {
    const mediaType = imageId.endsWith('.png') ? 'image/png' : 'image/jpeg';
    return `data:${mediaType};base64,${(await readFileBytes(image)).toString('base64')}`;
}

/** Returns the article with `data:` images, to be sanitized but not normalized again. */
async function readArticleHtml(files: ImportFiles, articlePath: string): Promise<string | null> {
    const page = files.get(articlePath);
    if (!page) return null;
    const html = getPageBody((await readFileBytes(page)).toString());

    const dataUrls: string[] = [];
    let totalByteCount = 0;
    for (const imageId of listPageImageIds(html)) {
        const image = files.get(`${path.posix.dirname(articlePath)}/${imageId}`);
        totalByteCount += image?.byteCount ?? 0;
        if (totalByteCount > MAX_IMAGE_TOTAL_BYTES) break;
        dataUrls.push(image ? await readDataUrl(image, imageId) : '');
    }
    return ARTICLE_FORMAT_MARKER + replacePageImages(html, dataUrls);
}

async function convertItem(item: ExportedItem, files: ImportFiles): Promise<ImportEntry> {
    const url = parseWebUrl(item.url ?? '');
    const original = files.get(item.originalPath ?? '');
    const content = original ?? files.get(item.articlePath ?? '');
    if (!content && !url) return createFailedEntry('invalid_entry', item);
    if (content && content.byteCount > MAX_ITEM_FILE_BYTES) {
        return createFailedEntry('too_large', item);
    }

    return {
        kind: 'article',
        url,
        title: item.title,
        author: item.author,
        savedAtMs: Date.parse(item.savedAt),
        isArchived: item.state === 'archived',
        readProgress: item.readProgress,
        exportedItem: item,
        html: original ? null : await readArticleHtml(files, item.articlePath ?? ''),
        originalFileBase64: original && (await readFileBytes(original)).toString('base64'),
    };
}

async function* readDataFile(files: ImportFiles, filePath: string): AsyncGenerator<unknown> {
    const file = files.get(filePath);
    if (file) yield* readJsonArray(file);
}

/** Sources come last, so that following a feed adds no second copy of an exported entry. */
export async function* readInkfold(files: ImportFiles): AsyncGenerator<ImportEntry> {
    for await (const element of readDataFile(files, EXPORT_DATA_PATHS.items)) {
        const { data: item } = exportedItemSchema.safeParse(element);
        yield item ? await convertItem(item, files) : createFailedEntry('invalid_entry');
    }
    for await (const element of readDataFile(files, EXPORT_DATA_PATHS.folders)) {
        const { data: folder } = exportedFolderSchema.safeParse(element);
        yield folder ? { kind: 'folder', ...folder } : createFailedEntry('invalid_entry');
    }
    for await (const element of readDataFile(files, EXPORT_DATA_PATHS.sources)) {
        yield exportedSourceSchema.safeParse(element).data ?? createFailedEntry('invalid_entry');
    }
}
