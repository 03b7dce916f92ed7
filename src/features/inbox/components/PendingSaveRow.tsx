import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { getSiteHost } from '@/api/generated/parseLink';
import { RowLayout } from '@/features/inbox/components/RowLayout';
import { StatusTile } from '@/features/inbox/components/StatusTile';
import { getQueuedStatus } from '@/features/inbox/itemStatus';
import { formatLink } from '@/features/items/itemText';
import type { PendingSave } from '@/features/offline/operations';
import { formatRelativeTime } from '@/i18n/formatters';

const APPEARANCE_BY_PHASE = {
    saving: { tone: 'neutral', icon: undefined },
    waiting: { tone: 'neutral', icon: CloudOff },
    failed: { tone: 'error', icon: CloudAlert },
} as const;

interface PendingSaveRowProps {
    save: PendingSave;
    onOpenMenu: () => void;
}

export function PendingSaveRow({ save, onOpenMenu }: PendingSaveRowProps): ReactElement {
    const { t } = useTranslation('offline');
    const onlinePhase = save.status === 'failed' ? 'failed' : 'saving';
    const phase = useIsOnline() ? onlinePhase : 'waiting';
    const { tone, icon } = APPEARANCE_BY_PHASE[phase];
    const status = { label: t(`pendingSave.${phase}`), tone };

    return (
        <RowLayout
            source={getSiteHost(save.url)}
            savedTime={formatRelativeTime(save.createdAtMs)}
            title={formatLink(save.url)}
            isDimmed
            statuses={save.queue ? [status, getQueuedStatus()] : [status]}
            thumbnail={<StatusTile icon={icon} />}
            onPress={onOpenMenu}
            onOpenMenu={onOpenMenu}
        />
    );
}
