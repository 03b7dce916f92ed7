import { z } from 'zod';
import { MAX_ITEM_FILE_BYTES } from '../../items/itemFiles.js';
import { createFailedEntry, type ImportEntry } from '../importEntries.js';
import { readFileBytes, type ImportFile, type ImportFiles } from '../importFiles.js';
import { readJsonArray } from './jsonArray.js';
import { createLinkEntry } from './linkEntry.js';
import { parseSavedDate } from './savedDates.js';

const omnivoreEntrySchema = z.object({
    slug: z.string().catch(''),
    url: z.string().nullable().catch(null),
    title: z.string().catch(''),
    author: z.string().nullable().catch(null),
    state: z.string().catch(''),
    readingProgress: z.coerce.number().catch(0),
    savedAt: z.coerce.string().catch(''),
});

async function convertEntry(
    entry: z.output<typeof omnivoreEntrySchema>,
    files: ImportFiles,
): Promise<ImportEntry> {
    const content = files.get(`content/${entry.slug}.html`);
    const hasContent = content && content.byteCount <= MAX_ITEM_FILE_BYTES;
    return createLinkEntry({
        url: entry.url,
        title: entry.title,
        author: entry.author,
        savedAtMs: parseSavedDate(entry.savedAt),
        isArchived: entry.state.toLowerCase() === 'archived',
        readProgress: entry.readingProgress / 100,
        html: hasContent ? (await readFileBytes(content)).toString() : null,
    });
}

export async function* readOmnivore(
    metadataFile: ImportFile,
    files: ImportFiles,
): AsyncGenerator<ImportEntry> {
    for await (const element of readJsonArray(metadataFile)) {
        const { data: entry } = omnivoreEntrySchema.safeParse(element);
        yield entry ? await convertEntry(entry, files) : createFailedEntry('invalid_entry');
    }
}
