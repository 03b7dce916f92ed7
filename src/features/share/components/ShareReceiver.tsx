import Link from 'lucide-react-native/icons/link';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLink } from '@/api/generated/parseLink';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast/showToast';
import { getSession } from '@/features/auth/stores/sessionStore';
import { formatLink } from '@/features/items/itemText';
import { saveLink } from '@/features/items/saveLink';
import { useServices } from '@/services/ServicesProvider';

/** Saves the links that other apps share. While signed out, it keeps them for the next account. */
export function ShareReceiver(): ReactElement {
    const { t } = useTranslation('share');
    const { shareIntent } = useServices();
    const signInSheet = useSheet<string>();

    const saveSharedText = useEffectEvent(async (text: string) => {
        const url = parseLink(text);
        if (!url) return showToast({ message: t('noLink'), tone: 'error' });

        const isStored = await saveLink(url, 'share');
        if (isStored && !getSession()) signInSheet.open(formatLink(url));
    });

    useEffect(() => shareIntent.onShare((text) => void saveSharedText(text)), [shareIntent]);

    return (
        <BottomSheet {...signInSheet.props} title={t('signedOut.title')}>
            <RowGroup>
                <Row tile={Link} title={signInSheet.value ?? ''} />
            </RowGroup>
            <Text color="onSurfaceVariant">{t('signedOut.message')}</Text>
            <Button label={t('signedOut.continue')} onPress={signInSheet.close} />
        </BottomSheet>
    );
}
