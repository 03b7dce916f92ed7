import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { copyText } from '@/components/copyText';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { useSheet } from '@/components/sheets/useSheet';
import { saveLink } from '@/features/items/saveLink';
import { usePageEvent } from '@/features/reader/bridge/bridgeHooks';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import type { PageEventOf } from '@/features/reader/bridge/pageEvents';
import { openUrl } from '@/navigation/openUrl';

interface LinkSheetProps {
    bridge: PageBridge;
}

/** Opens when the user presses a link in the page. */
export function LinkSheet({ bridge }: LinkSheetProps): ReactElement | null {
    const { t } = useTranslation('reader');
    const sheet = useSheet<PageEventOf<'linkPressed'>>();
    usePageEvent(bridge, 'linkPressed', sheet.open);

    if (!sheet.value) return null;
    const { url, text } = sheet.value;

    function openLink(): void {
        void openUrl(url);
    }

    const actions = url.startsWith('mailto:')
        ? [{ label: t('link.writeEmail'), icon: Mail, onPress: openLink }]
        : [
              { label: t('link.save'), icon: BookmarkPlus, onPress: () => void saveLink(url) },
              { label: t('link.open'), icon: ExternalLink, onPress: openLink },
              { label: t('link.copy'), icon: Copy, onPress: () => void copyText(url) },
          ];

    return <ActionSheet {...sheet.props} title={text} subtitle={url} actions={actions} />;
}
