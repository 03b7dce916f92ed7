import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/theme/theme';

interface FolderHeaderProps {
    /** Null for Unfiled, which has no menu. */
    folder: Folder | null;
    onOpenMenu: (folder: Folder) => void;
}

export function FolderHeader({ folder, onOpenMenu }: FolderHeaderProps): ReactElement {
    const { t } = useTranslation('sources');

    return (
        <Box flexDirection="row" alignItems="flex-end" minHeight={sizes.touchTarget}>
            <Box flex={1} paddingTop="m" paddingBottom="s">
                <SectionLabel label={folder?.name ?? t('sources.unfiled')} />
            </Box>
            {folder && (
                <Touchable
                    role="button"
                    aria-label={t('folder.openMenu', { name: folder.name })}
                    onPress={() => onOpenMenu(folder)}
                    alignItems="center"
                    justifyContent="center"
                    marginRight="s"
                    paddingTop="m"
                >
                    <Icon icon={Ellipsis} size={18} color="onSurfaceVariant" />
                </Touchable>
            )}
        </Box>
    );
}
