import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Box } from '@/components/Box';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useSession } from '@/features/auth/stores/sessionStore';

export function OfflineBanner(): ReactElement | null {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const session = useSession();
    const isFocused = useIsFocused();
    const isVisible = !isOnline && session !== null;
    useAnnouncement(isVisible && isFocused && t('offline.banner'));

    if (!isVisible) return null;

    return (
        <Box paddingHorizontal="l" paddingBottom="s">
            <Notice icon={CloudOff} message={t('offline.banner')} />
        </Box>
    );
}
