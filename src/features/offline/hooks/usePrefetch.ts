import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { newestUnreadQueryOptions } from '@/features/items/hooks/itemListQueries';
import { queueQueryOptions } from '@/features/items/hooks/queueQueries';
import { trimFileCache } from '@/features/offline/cachedFiles';
import { prefetchItems } from '@/features/offline/prefetchItems';
import { useServices } from '@/services/ServicesProvider';

/** Keeps the queued items and the newest unread ones in the file cache, within its limits. */
export function usePrefetch(): void {
    const { fileCache } = useServices();
    const isOnline = useIsOnline();
    const queuedItems = useQuery(queueQueryOptions).data?.items;
    const unreadItems = useQuery(newestUnreadQueryOptions).data?.items;
    const [completeItemIds] = useState(() => new Set<string>());

    useEffect(() => {
        if (!isOnline) return;

        const controller = new AbortController();
        const items = [...(queuedItems ?? []), ...(unreadItems ?? [])];
        void prefetchItems(fileCache, items, { completeItemIds, signal: controller.signal });
        return () => controller.abort();
    }, [isOnline, queuedItems, unreadItems, fileCache, completeItemIds]);

    // Reading adds files too.
    useEffect(
        () =>
            focusManager.subscribe((isFocused) => {
                if (!isFocused) void trimFileCache(fileCache);
            }),
        [fileCache],
    );
}
