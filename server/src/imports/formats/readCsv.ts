import { Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { decodeText } from '../../extraction/decodeText.js';
import { createFailedEntry, type ImportEntry } from '../importEntries.js';
import { readFileBytes, type ImportFile } from '../importFiles.js';
import {
    findCsvHeader,
    normalizeColumnName,
    type CsvHeader,
    type CsvLayout,
} from './csvLayouts.js';
import { createLinkEntry } from './linkEntry.js';
import {
    getDateOrder,
    isAmbiguousDate,
    parseLocalizedNumber,
    parseSavedDate,
    type DateOrder,
} from './savedDates.js';
import { readTextChunks } from './textChunks.js';

/** The apostrophe that keeps a spreadsheet from reading a cell as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;

/** Cells by column name, or null for a row that cannot be parsed. */
type CsvRow = Partial<Record<string, string>> | null;

async function* readRows(text: string, header: CsvHeader): AsyncGenerator<CsvRow> {
    let malformedRowCount = 0;
    const parser = parse({
        delimiter: header.delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        ltrim: true,
        relax_column_count: true,
        relax_quotes: true,
        skip_records_with_empty_values: true,
        skip_records_with_error: true,
    }).on('skip', () => (malformedRowCount += 1));

    const records: AsyncIterable<string[]> = Readable.from(
        readTextChunks(text.slice(header.endOffset)),
    ).pipe(parser);
    for await (const cells of records) {
        yield Object.fromEntries(header.columns.map((name, index) => [name, cells[index]?.trim()]));
    }
    yield* new Array<null>(malformedRowCount).fill(null);
}

/** NFKC turns full-width digits and no-break spaces into their ASCII forms. */
function getDateText(row: CsvRow, { dateColumn }: CsvLayout): string {
    return row?.[dateColumn]?.normalize('NFKC') ?? '';
}

/** Returns the order of day and month if the column's dates prove exactly one. */
async function inferDateOrder(text: string, header: CsvHeader): Promise<DateOrder | undefined> {
    const orders = new Set<DateOrder>();
    for await (const row of readRows(text, header)) {
        const order = getDateOrder(getDateText(row, header.layout));
        if (order) orders.add(order);
    }
    return orders.size === 1 ? [...orders][0] : undefined;
}

function parseProgress(text: string): number {
    const number = parseLocalizedNumber(text.replace('%', '')) || 0;
    return text.endsWith('%') || number > 1 ? number / 100 : number;
}

function convertRow(row: CsvRow, layout: CsvLayout, dateOrder?: DateOrder): ImportEntry {
    if (!row) return createFailedEntry('file_damaged');
    const { url = '', title = '', readingprogress = '' } = row;
    const date = getDateText(row, layout);
    if (!dateOrder && isAmbiguousDate(date)) {
        return createFailedEntry('ambiguous_date', { url, title });
    }

    return createLinkEntry({
        url,
        title: title.replace(FORMULA_ESCAPE_PATTERN, ''),
        savedAtMs: parseSavedDate(date, dateOrder),
        isArchived: layout.archivedStates.includes(row[layout.stateColumn]?.toLowerCase() ?? ''),
        readProgress: parseProgress(readingprogress.normalize('NFKC')),
    });
}

export async function* readCsv(file: ImportFile): AsyncGenerator<ImportEntry> {
    const text = decodeText(await readFileBytes(file));
    const header = findCsvHeader(text);
    if (!header) throw new Error('The CSV file has no known header');

    const dateOrder = await inferDateOrder(text, header);
    for await (const row of readRows(text, header)) {
        const isRepeatedHeader = normalizeColumnName(row?.url ?? '') === 'url';
        if (!isRepeatedHeader) yield convertRow(row, header.layout, dateOrder);
    }
}
