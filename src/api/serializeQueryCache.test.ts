import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';

import {
    MAX_CHARACTER_COUNT,
    MAX_QUERY_CHARACTER_COUNT,
    serializeQueryCache,
} from '@/api/serializeQueryCache';

function persistAndRestore(queryClient: QueryClient): QueryClient {
    const json = serializeQueryCache({
        timestamp: 0,
        buster: '',
        clientState: dehydrate(queryClient),
    });
    const restoredClient = new QueryClient();
    hydrate(restoredClient, JSON.parse(json).clientState);
    return restoredClient;
}

it('drops the least recently updated query above MAX_CHARACTER_COUNT', () => {
    const queryClient = new QueryClient();
    const text = 'a'.repeat(MAX_CHARACTER_COUNT / 3);
    queryClient.setQueryData(['older'], text, { updatedAt: 1 });
    queryClient.setQueryData(['newer'], text, { updatedAt: 2 });
    queryClient.setQueryData(['newest'], text, { updatedAt: 3 });

    const queries = persistAndRestore(queryClient).getQueryCache().getAll();

    expect(queries.map(({ queryKey }) => queryKey)).toEqual([['newest'], ['newer']]);
});

it('omits a query above MAX_QUERY_CHARACTER_COUNT', () => {
    const queryClient = new QueryClient();
    queryClient.setQueryData(['large'], 'a'.repeat(MAX_QUERY_CHARACTER_COUNT));

    const data = persistAndRestore(queryClient).getQueryData(['large']);

    expect(data).toBeUndefined();
});

it('keeps the first three pages of an infinite query', () => {
    const queryClient = new QueryClient();
    queryClient.setQueryData(['list'], { pages: ['a', 'b', 'c', 'd'], pageParams: [0, 1, 2, 3] });

    const data = persistAndRestore(queryClient).getQueryData(['list']);

    expect(data).toEqual({ pages: ['a', 'b', 'c'], pageParams: [0, 1, 2] });
});
