import ListCheck from 'lucide-react-native/icons/list-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/generated/schema';
import { getQueueCommand } from '@/features/items/itemCommands';
import { BarButton } from '@/features/reader/components/BarButton';

interface QueueButtonProps {
    item: Item;
}

export function QueueButton({ item }: QueueButtonProps): ReactElement {
    const { t } = useTranslation('inbox');
    const command = getQueueCommand(item);
    const isQueued = item.state === 'queued';

    if (!command) {
        const label = t('status.sending');
        return <BarButton accessibilityLabel={label} label={label} icon={Send} isActive />;
    }

    return (
        <BarButton
            accessibilityLabel={t(`commands.${command.name}.label`)}
            label={isQueued ? t('status.queued') : t('commands.queue.shortLabel')}
            icon={isQueued ? ListCheck : command.icon}
            isActive={isQueued}
            onPress={() => command.changeItem(item)}
        />
    );
}
