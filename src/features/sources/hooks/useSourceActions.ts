import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FolderInput from 'lucide-react-native/icons/folder-input';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Source } from '@/api/generated/schema';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import {
    useUpdateSourceMutation,
    type RemovalKind,
} from '@/features/sources/hooks/sourceMutations';
import { useSourceRetry } from '@/features/sources/hooks/useSourceRetry';
import { openUrl } from '@/navigation/openUrl';

interface SourceActionHandlers {
    onMove: () => void;
    onRename: () => void;
    onRemove: (kind: RemovalKind) => void;
}

/** Returns the menu entries that apply to `source`. */
export function useSourceActions(
    source: Source,
    { onMove, onRename, onRemove }: SourceActionHandlers,
): (SheetAction | false)[] {
    const { t } = useTranslation(['sources', 'common']);
    const updateMutation = useUpdateSourceMutation();
    const { retrySource } = useSourceRetry(source.id);
    const { muted, failureCause, siteUrl, unsubscribeUrl, hasOneClickUnsubscribe } = source;
    const removalKind = source.kind === 'newsletter' ? 'remove' : 'unfollow';

    return [
        failureCause !== null && {
            label: t('common:actions.retry'),
            description: t(`failureDetails.${failureCause}`),
            icon: RotateCw,
            onPress: retrySource,
        },
        { label: t('move.title'), icon: FolderInput, onPress: onMove },
        { label: t('sourceMenu.rename'), icon: Pencil, onPress: onRename },
        {
            label: t(muted ? 'sourceMenu.unmute' : 'sourceMenu.mute'),
            description: t(muted ? 'sourceMenu.unmuteDescription' : 'sourceMenu.muteDescription'),
            icon: muted ? Bell : BellOff,
            onPress: () => updateMutation.mutate({ source, changes: { muted: !muted } }),
        },
        siteUrl !== null && {
            label: t('sourceMenu.visitSite'),
            icon: ExternalLink,
            onPress: () => openUrl(siteUrl),
        },
        unsubscribeUrl !== null && {
            label: t('removal.unsubscribe.action'),
            description: hasOneClickUnsubscribe ? undefined : t('sourceMenu.unsubscribeOnSite'),
            icon: MailX,
            isDestructive: true,
            onPress: () =>
                hasOneClickUnsubscribe ? onRemove('unsubscribe') : openUrl(unsubscribeUrl),
        },
        {
            label: t(`removal.${removalKind}.action`),
            icon: Trash,
            isDestructive: true,
            onPress: () => onRemove(removalKind),
        },
    ];
}
