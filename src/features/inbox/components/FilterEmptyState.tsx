import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Mail from 'lucide-react-native/icons/mail';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemFilter } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { CopyField } from '@/components/CopyField';
import { SectionLabel } from '@/components/SectionLabel';
import { EmptyState } from '@/components/states/EmptyState';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import type { AddKind } from '@/features/inbox/addKinds';

interface EmptyStateContent {
    icon: LucideIcon;
    addKind?: AddKind;
    hasAddress?: boolean;
}

const CONTENT_BY_FILTER: Record<ItemFilter, EmptyStateContent> = {
    all: { icon: Inbox, hasAddress: true },
    unread: { icon: CheckCheck, addKind: 'link' },
    queued: { icon: ListPlus },
    feeds: { icon: Rss, addKind: 'feed' },
    newsletters: { icon: Mail, hasAddress: true },
    files: { icon: FileText, addKind: 'file' },
    archived: { icon: Archive },
};

interface FilterEmptyStateProps {
    filter: ItemFilter;
    onAdd: (kind: AddKind) => void;
}

export function FilterEmptyState({ filter, onAdd }: FilterEmptyStateProps): ReactElement {
    const { t } = useTranslation('inbox');
    const account = useAccountQuery().data;
    const { icon, addKind, hasAddress } = CONTENT_BY_FILTER[filter];

    return (
        <Box paddingHorizontal="l">
            <EmptyState
                icon={icon}
                title={t(`empty.${filter}.title`)}
                message={t(`empty.${filter}.message`)}
                action={
                    addKind && {
                        label: t(`empty.actions.${addKind}`),
                        onPress: () => onAdd(addKind),
                    }
                }
            />
            {hasAddress && account && (
                <Box gap="s">
                    <SectionLabel label={t('empty.address')} />
                    <CopyField
                        label={t('gettingStarted.addressLabel')}
                        value={account.forwardingAddress}
                    />
                </Box>
            )}
        </Box>
    );
}
