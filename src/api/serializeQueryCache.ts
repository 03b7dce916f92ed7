import type { PersistedClient } from '@tanstack/react-query-persist-client';
import * as v from 'valibot';

/** Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes. */
export const MAX_CHARACTER_COUNT = 600_000;
/** One large query, such as a list of thousands of feeds, must not displace the inbox. */
export const MAX_QUERY_CHARACTER_COUNT = MAX_CHARACTER_COUNT / 2;
const MAX_PAGE_COUNT = 3;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const infiniteDataSchema = v.object({
    pages: v.array(v.unknown()),
    pageParams: v.array(v.unknown()),
});

/** Serializes the most recently updated queries that fit in `MAX_CHARACTER_COUNT`. */
export function serializeQueryCache(client: PersistedClient): string {
    const candidates = client.clientState.queries
        .map(compactQuery)
        .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

    const queries: PersistedQuery[] = [];
    let remainingCharacterCount = MAX_CHARACTER_COUNT;
    for (const query of candidates) {
        const characterCount = JSON.stringify(query).length;
        if (characterCount > Math.min(remainingCharacterCount, MAX_QUERY_CHARACTER_COUNT)) continue;
        queries.push(query);
        remainingCharacterCount -= characterCount;
    }

    return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** Keeps the first pages of a list and omits errors, which JSON cannot represent. */
function compactQuery(query: PersistedQuery): PersistedQuery {
    const data = truncatePages(query.state.data);
    return {
        ...query,
        state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
    };
}

function truncatePages(data: unknown): unknown {
    if (!v.is(infiniteDataSchema, data)) return data;
    return {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
    };
}
