import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import { Box } from '@/components/Box';
import { CoverArt } from '@/components/CoverArt';
import { getSourceLabel } from '@/features/items/itemText';
import { loadImageUri } from '@/features/offline/cachedImages';
import { useServices } from '@/services/ServicesProvider';

export const THUMBNAIL_SIZE = 64;
const GC_TIME_MS = 60_000;

interface ItemThumbnailProps {
    item: Item;
}

/** The item's lead image from the file cache, else a pattern chosen by its source. */
export function ItemThumbnail({ item }: ItemThumbnailProps): ReactElement {
    const { fileCache } = useServices();
    const imageId = item.thumbnailImageId;
    const { data: uri, isError } = useQuery({
        queryKey: [...queryKeys.images, imageId],
        queryFn: imageId ? () => loadImageUri(fileCache, imageId) : skipToken,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: Infinity,
        gcTime: GC_TIME_MS,
        meta: { isPersisted: false },
    });

    if (!imageId || isError) {
        return <CoverArt seed={getSourceLabel(item)} size={THUMBNAIL_SIZE} borderRadius="tile" />;
    }

    return (
        <Box
            aria-hidden
            width={THUMBNAIL_SIZE}
            height={THUMBNAIL_SIZE}
            borderRadius="tile"
            backgroundColor="surfaceVariant"
            overflow="hidden"
            style={styles.container}
        >
            {/* The file cache already holds the image, and sign-out empties only that cache. */}
            <Image source={uri} recyclingKey={imageId} cachePolicy="memory" style={styles.image} />
        </Box>
    );
}

const styles = StyleSheet.create({
    // A drag that starts on the image must swipe its row.
    container: { pointerEvents: 'none' },
    image: { flex: 1 },
});
