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
import { EmptyState } from '@/components/states/EmptyState';
import type { AddKind } from '@/features/inbox/addKinds';
import { AddressCard } from '@/features/inbox/components/AddressCard';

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
    const { icon, addKind, hasAddress } = CONTENT_BY_FILTER[filter];
    const content = {
        icon,
        title: t(`empty.${filter}.title`),
        message: t(`empty.${filter}.message`),
    };
    const action = addKind && {
        label: t(`empty.actions.${addKind}`),
        onPress: () => onAdd(addKind),
    };

    return (
        <Box flexGrow={1} paddingHorizontal="l" paddingTop="xs">
            {hasAddress ? (
                <AddressCard {...content} />
            ) : (
                <EmptyState {...content} action={action} />
            )}
        </Box>
    );
}
