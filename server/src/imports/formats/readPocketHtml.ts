import type { ImportEntry } from '../importEntries.js';
import type { ImportFile } from '../importFiles.js';
import { createLinkEntry } from './linkEntry.js';
import { readMarkup, readMarkupEvents, type MarkupAttributes } from './markupEvents.js';
import { parseSavedDate } from './savedDates.js';

export async function* readPocketHtml(file: ImportFile): AsyncGenerator<ImportEntry> {
    let isArchived = false;
    let attributes: MarkupAttributes = {};
    let text = '';

    for await (const event of readMarkupEvents(await readMarkup(file))) {
        if (event.type === 'text') {
            text += event.text;
        } else if (event.type === 'open' && ['a', 'h1'].includes(event.name)) {
            attributes = event.attributes;
            text = '';
        } else if (event.name === 'h1') {
            isArchived = /archive/i.test(text);
        } else if (event.name === 'a') {
            yield createLinkEntry({
                url: attributes.href ?? null,
                title: text.trim(),
                savedAtMs: parseSavedDate(attributes.time_added ?? ''),
                isArchived,
            });
        }
    }
}
