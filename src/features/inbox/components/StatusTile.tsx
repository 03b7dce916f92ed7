import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { THUMBNAIL_SIZE } from '@/features/items/components/ItemThumbnail';

interface StatusTileProps {
    /** Defaults to a spinner. */
    icon?: LucideIcon;
}

/** Replaces the thumbnail of a row that has no article yet. */
export function StatusTile({ icon }: StatusTileProps): ReactElement {
    return (
        <Box
            aria-hidden
            width={THUMBNAIL_SIZE}
            height={THUMBNAIL_SIZE}
            alignItems="center"
            justifyContent="center"
            borderRadius="tile"
            backgroundColor="surfaceVariant"
        >
            {icon ? <Icon icon={icon} color="onSurfaceVariant" /> : <Spinner />}
        </Box>
    );
}
