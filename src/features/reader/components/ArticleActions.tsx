import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/generated/schema';
import { getArchiveCommand } from '@/features/items/itemCommands';
import { hasOriginal, openOriginal } from '@/features/items/openOriginal';
import { BarButton } from '@/features/reader/components/BarButton';
import { QueueButton } from '@/features/reader/components/QueueButton';
import { useServices } from '@/services/ServicesProvider';

interface ArticleActionsProps {
    item: Item;
    onArchived: () => void;
    onOpenTextSettings: () => void;
    onListen: () => void;
}

export function ArticleActions({
    item,
    onArchived,
    onOpenTextSettings,
    onListen,
}: ArticleActionsProps): ReactElement {
    const { t } = useTranslation(['reader', 'inbox']);
    const services = useServices();
    const archiveCommand = getArchiveCommand(item);

    function toggleArchived(): void {
        archiveCommand.changeItem(item);
        if (archiveCommand.name === 'archive') onArchived();
    }

    return (
        <>
            <QueueButton item={item} />
            <BarButton
                accessibilityLabel={t(`inbox:commands.${archiveCommand.name}.label`)}
                icon={archiveCommand.icon}
                onPress={toggleArchived}
            />
            <BarButton
                accessibilityLabel={t('text.open')}
                icon={CaseSensitive}
                onPress={onOpenTextSettings}
            />
            <BarButton
                accessibilityLabel={t('listening.listen')}
                icon={Headphones}
                onPress={onListen}
            />
            {hasOriginal(item) && (
                <BarButton
                    accessibilityLabel={t('inbox:menu.openOriginal')}
                    icon={ExternalLink}
                    onPress={() => void openOriginal(services, item)}
                />
            )}
        </>
    );
}
