import { useEffect } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { listImageIds, loadImageDataUri, loadImageUri } from '@/features/offline/cachedImages';
import { usePageEvent } from '@/features/reader/bridge/bridgeHooks';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import type { FileCache } from '@/services/fileCache/fileCache';
import { useServices } from '@/services/ServicesProvider';

async function cacheImages(
    fileCache: FileCache,
    articleHtml: string,
    signal: AbortSignal,
): Promise<void> {
    for (const imageId of listImageIds(articleHtml)) {
        if (signal.aborted) return;
        // The page requests a missing image again when it nears the viewport.
        await loadImageUri(fileCache, imageId).catch(() => undefined);
    }
}

/** Answers the page's image requests, and caches every image of `articleHtml` for offline use. */
export function usePageImages(bridge: PageBridge, articleHtml: string): void {
    const { fileCache } = useServices();
    const isOnline = useIsOnline();

    usePageEvent(bridge, 'imageRequested', async ({ source }) => {
        const dataUri = await loadImageDataUri(fileCache, source).catch(() => null);
        bridge.sendCommand({ type: 'setImage', source, dataUri });
    });

    useEffect(() => {
        if (!isOnline) return;
        bridge.sendCommand({ type: 'retryImages' });
        const controller = new AbortController();
        void cacheImages(fileCache, articleHtml, controller.signal);
        return () => controller.abort();
    }, [bridge, fileCache, articleHtml, isOnline]);
}
