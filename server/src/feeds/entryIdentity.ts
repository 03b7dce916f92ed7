import type { FeedEntry } from '../extraction/feeds/parsedFeed.js';
import { normalizeUrl } from '../items/normalizeUrl.js';
import { computeSha256 } from '../security/secrets.js';

/** 64 bits suffice, because hashes are compared only within one source. */
const HASH_LENGTH = 16;

export interface EntryFingerprint {
    /** Covers the four other hashes. */
    entryKey: string;
    guidHash: string;
    linkHash: string;
    titleHash: string;
    dateHash: string;
}

type FieldPair = [keyof EntryFingerprint, keyof EntryFingerprint];

/**
 * Publishers both repeat and replace GUIDs, links, titles and dates, so no single field identifies
 * an entry. Link and title are no pair: a daily post at a fixed address repeats both.
 */
const IDENTIFYING_PAIRS: FieldPair[] = [
    ['guidHash', 'linkHash'],
    ['guidHash', 'titleHash'],
    ['linkHash', 'dateHash'],
    ['guidHash', 'dateHash'],
    ['titleHash', 'dateHash'],
];

function hashValue(value: string): string {
    return computeSha256(value).slice(0, HASH_LENGTH);
}

/** A missing field is derived from the others, so that two entries never match by lacking it. */
export function createFingerprint({
    guid,
    url,
    title,
    publishedAt,
    html,
}: FeedEntry): EntryFingerprint {
    const date = publishedAt?.toISOString();
    const link = url ? normalizeUrl(url) + new URL(url).hash : (guid ?? [title, date, html].join());
    const hashes = {
        guidHash: hashValue(guid ?? link),
        linkHash: hashValue(link),
        titleHash: hashValue(title || link),
        dateHash: hashValue(date ?? [link, title].join()),
    };
    return { ...hashes, entryKey: hashValue(Object.values(hashes).join()) };
}

/** Indexes `fingerprints` by the values of `pair`, omitting values that several of them share. */
function indexByPair(fingerprints: EntryFingerprint[], pair: FieldPair): Map<string, string> {
    const entryKeysByValue = new Map<string, string>();
    const sharedValues = new Set<string>();
    for (const fingerprint of fingerprints) {
        const value = fingerprint[pair[0]] + fingerprint[pair[1]];
        if (entryKeysByValue.has(value)) sharedValues.add(value);
        entryKeysByValue.set(value, fingerprint.entryKey);
    }
    for (const value of sharedValues) entryKeysByValue.delete(value);
    return entryKeysByValue;
}

/**
 * Matches the entries now in a feed to those stored earlier, one to one. Returns the stored
 * `entryKey` by the current one; the two differ for an edited entry, and a new entry is absent.
 */
export function matchEntries(
    current: EntryFingerprint[],
    stored: EntryFingerprint[],
): Map<string, string> {
    const matches = new Map<string, string>();
    const unmatchedStoredKeys = new Set(stored.map(({ entryKey }) => entryKey));
    for (const { entryKey } of current) {
        if (unmatchedStoredKeys.delete(entryKey)) matches.set(entryKey, entryKey);
    }
    for (const pair of IDENTIFYING_PAIRS) {
        const storedKeysByValue = indexByPair(stored, pair);
        for (const [value, entryKey] of indexByPair(current, pair)) {
            const storedKey = storedKeysByValue.get(value);
            if (storedKey && !matches.has(entryKey) && unmatchedStoredKeys.delete(storedKey)) {
                matches.set(entryKey, storedKey);
            }
        }
    }
    return matches;
}
