import { z } from 'zod';
import { createFailedEntry, type ImportEntry } from '../importEntries.js';
import type { ImportFile } from '../importFiles.js';
import { readJsonArray } from './jsonArray.js';
import { createLinkEntry } from './linkEntry.js';
import { parseSavedDate } from './savedDates.js';

/** wallabag stores this notice as the content of a page that it could not fetch. */
const FETCH_ERROR_PATTERN = /^\s*(?:<p>)?wallabag can(?:'|’|&#0?39;)t retrieve contents/;

const wallabagEntrySchema = z.object({
    url: z.string().nullable().catch(null),
    title: z.string().catch(''),
    content: z.string().catch(''),
    is_archived: z.coerce.string().pipe(z.stringbool()).catch(false),
    created_at: z.coerce.string().catch(''),
    published_by: z.array(z.string()).catch([]),
});

function convertEntry(entry: z.output<typeof wallabagEntrySchema>): ImportEntry {
    return createLinkEntry({
        url: entry.url,
        title: entry.title,
        author: entry.published_by.join(', '),
        savedAtMs: parseSavedDate(entry.created_at),
        isArchived: entry.is_archived,
        html: FETCH_ERROR_PATTERN.test(entry.content) ? null : entry.content,
    });
}

export async function* readWallabag(file: ImportFile): AsyncGenerator<ImportEntry> {
    for await (const element of readJsonArray(file)) {
        const { data: entry } = wallabagEntrySchema.safeParse(element);
        yield entry ? convertEntry(entry) : createFailedEntry('invalid_entry');
    }
}
