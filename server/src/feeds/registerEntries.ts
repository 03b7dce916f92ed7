import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import type { FeedEntry } from '../extraction/feeds/parsedFeed.js';
import { sourceEntries } from '../sources/sourceTables.js';
import { createFingerprint, matchEntries, type EntryFingerprint } from './entryIdentity.js';

/** One array parameter per field keeps a feed of any size below PostgreSQL's parameter limit. */
function createFieldArray(fingerprints: EntryFingerprint[], field: keyof EntryFingerprint): SQL {
    return sql`${sql.param(fingerprints.map((fingerprint) => fingerprint[field]))}::text[]`;
}

function matchField(fingerprints: EntryFingerprint[], field: keyof EntryFingerprint): SQL {
    return sql`${sourceEntries[field]} = any(${createFieldArray(fingerprints, field)})`;
}

/** Omits the stored entries that cannot match, which after some years are nearly all. */
function listCandidates(
    transaction: Database,
    sourceId: string,
    current: EntryFingerprint[],
): Promise<EntryFingerprint[]> {
    const sharesField = or(
        matchField(current, 'guidHash'),
        matchField(current, 'linkHash'),
        matchField(current, 'titleHash'),
    );
    return transaction
        .select()
        .from(sourceEntries)
        .where(and(eq(sourceEntries.sourceId, sourceId), sharesField));
}

async function insertFingerprints(
    transaction: Database,
    sourceId: string,
    fingerprints: EntryFingerprint[],
): Promise<void> {
    await transaction.execute(sql`
        insert into ${sourceEntries} (source_id, entry_key, guid_hash, link_hash, title_hash, date_hash)
        select ${sourceId}::uuid, * from unnest(
            ${createFieldArray(fingerprints, 'entryKey')},
            ${createFieldArray(fingerprints, 'guidHash')},
            ${createFieldArray(fingerprints, 'linkHash')},
            ${createFieldArray(fingerprints, 'titleHash')},
            ${createFieldArray(fingerprints, 'dateHash')}
        )
    `);
}

/** Stores the fingerprints of `entries` and returns the entries that the source has never had. */
export async function registerEntries(
    transaction: Database,
    sourceId: string,
    entries: FeedEntry[],
): Promise<FeedEntry[]> {
    const fingerprints = entries.map((entry) => ({ ...createFingerprint(entry), entry }));
    const current = [
        ...new Map(fingerprints.map((fingerprint) => [fingerprint.entryKey, fingerprint])).values(),
    ];
    const stored = await listCandidates(transaction, sourceId, current);
    const matches = matchEntries(current, stored);

    const newOrEdited = current.filter(({ entryKey }) => matches.get(entryKey) !== entryKey);
    if (newOrEdited.length === 0) return [];
    const outdatedKeys = new Set(newOrEdited.map(({ entryKey }) => matches.get(entryKey)));
    const outdated = stored.filter(({ entryKey }) => outdatedKeys.has(entryKey));
    await transaction
        .delete(sourceEntries)
        .where(and(eq(sourceEntries.sourceId, sourceId), matchField(outdated, 'entryKey')));
    await insertFingerprints(transaction, sourceId, newOrEdited);
    return newOrEdited.filter(({ entryKey }) => !matches.has(entryKey)).map(({ entry }) => entry);
}
