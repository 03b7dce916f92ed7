import { toSingleLine } from '../database/storableText.js';
import type { ExportedItem } from '../exports/exportFormat.js';

export const IMPORT_FORMATS = [
    'opml',
    'pocket',
    'instapaper',
    'readwise',
    'omnivore',
    'wallabag',
    'inkfold',
] as const;
export type ImportFormat = (typeof IMPORT_FORMATS)[number];

export const IMPORT_FAILURE_REASONS = [
    'invalid_url',
    'unknown_host',
    'not_found',
    'not_a_feed',
    'blocked',
    'too_large',
    'ambiguous_date',
    'invalid_entry',
    'file_damaged',
] as const;

export interface ImportFailure {
    reason: (typeof IMPORT_FAILURE_REASONS)[number];
    title: string | null;
    url: string | null;
}

export interface SourceEntry {
    kind: 'feed' | 'newsletter';
    url: string;
    title: string | null;
    folderName: string | null;
    muted: boolean;
}

interface FolderEntry {
    kind: 'folder';
    name: string;
}

export interface ArticleEntry {
    kind: 'article';
    url: string | null;
    title: string;
    /** Null if the export has no readable date. */
    savedAtMs: number | null;
    isArchived: boolean;
    author?: string | null;
    readProgress?: number;
    html?: string | null;
    /** Set by Inkfold's own export, which holds more than the others. */
    exportedItem?: ExportedItem;
    originalFileBase64?: string;
}

export interface FailedEntry extends ImportFailure {
    kind: 'failure';
}

/** What every format is read into. Entries are staged as JSON, so they hold no `Date`. */
export type ImportEntry = SourceEntry | FolderEntry | ArticleEntry | FailedEntry;

/** A file whose format is recognized. */
export interface ImportReader {
    format: ImportFormat;
    readEntries: () => AsyncIterable<ImportEntry>;
}

export interface BatchResult {
    addedCount: number;
    skippedCount: number;
    failures: ImportFailure[];
}

const MAX_FAILURE_TEXT_LENGTH = 300;

export function createFailedEntry(
    reason: ImportFailure['reason'],
    { title, url }: Partial<Omit<ImportFailure, 'reason'>> = {},
): FailedEntry {
    return {
        kind: 'failure',
        reason,
        title: toSingleLine(title ?? '', MAX_FAILURE_TEXT_LENGTH) || null,
        url: toSingleLine(url ?? '', MAX_FAILURE_TEXT_LENGTH) || null,
    };
}

export function isSourceEntry(entry: ImportEntry): entry is SourceEntry {
    return entry.kind === 'feed' || entry.kind === 'newsletter';
}
