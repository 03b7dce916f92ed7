import { parse } from 'csv-parse/sync';
import type { ImportFormat } from '../importEntries.js';

const DELIMITERS = [',', ';', '\t', '|'];
/** A spreadsheet's user may have put a title or notes above the header. */
const MAX_HEADER_OFFSET = 4096;

/** Names columns as `normalizeColumnName` returns them. Every layout also has `url` and `title`. */
export interface CsvLayout {
    format: ImportFormat;
    dateColumn: string;
    stateColumn: string;
    archivedStates: string[];
}

const CSV_LAYOUTS: CsvLayout[] = [
    {
        format: 'pocket',
        dateColumn: 'timeadded',
        stateColumn: 'status',
        archivedStates: ['archive', 'archived'],
    },
    {
        format: 'instapaper',
        dateColumn: 'timestamp',
        stateColumn: 'folder',
        archivedStates: ['archive'],
    },
    // Readwise exports every feed entry that it ever showed, so those are imported as archived.
    {
        format: 'readwise',
        dateColumn: 'saveddate',
        stateColumn: 'location',
        archivedStates: ['archive', 'feed'],
    },
    {
        format: 'inkfold',
        dateColumn: 'savedat',
        stateColumn: 'state',
        archivedStates: ['archived'],
    },
];

export interface CsvHeader {
    layout: CsvLayout;
    delimiter: string;
    columns: string[];
    /** The offset in the text at which the rows begin. */
    endOffset: number;
}

export function normalizeColumnName(name: string): string {
    return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

function parseColumns(line: string, delimiter: string): string[] {
    const [cells = []] = parse(line, { delimiter, quote: false });
    return cells.map(normalizeColumnName);
}

function findLayout(columns: string[]): CsvLayout | undefined {
    if (!columns.includes('url')) return undefined;
    return (
        CSV_LAYOUTS.find(({ dateColumn }) => columns.includes(dateColumn)) ??
        CSV_LAYOUTS.find(({ stateColumn }) => columns.includes(stateColumn))
    );
}

/** Finds the first line that is the header of a known export under one of the delimiters. */
export function findCsvHeader(text: string): CsvHeader | undefined {
    for (const { 0: line, index } of text.slice(0, MAX_HEADER_OFFSET).matchAll(/^.*url.*$/gim)) {
        for (const delimiter of DELIMITERS) {
            const columns = parseColumns(line, delimiter);
            const layout = findLayout(columns);
            if (layout) return { layout, delimiter, columns, endOffset: index + line.length };
        }
    }
    return undefined;
}
