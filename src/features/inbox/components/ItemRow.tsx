import FileX from 'lucide-react-native/icons/file-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import type { Item, SearchResult } from '@/api/generated/schema';
import { RowLayout } from '@/features/inbox/components/RowLayout';
import { SearchSnippet } from '@/features/inbox/components/SearchSnippet';
import { StatusTile } from '@/features/inbox/components/StatusTile';
import { SwipeableRow } from '@/features/inbox/components/SwipeableRow';
import type { SwipeAction } from '@/features/inbox/components/SwipeBackground';
import { listItemStatuses } from '@/features/inbox/itemStatus';
import { ItemThumbnail } from '@/features/items/components/ItemThumbnail';
import {
    getArchiveCommand,
    getQueueCommand,
    getReadCommand,
    type ItemCommand,
} from '@/features/items/itemCommands';
import { getSourceLabel } from '@/features/items/itemText';
import { formatMinutes } from '@/i18n/formatters';

export type ListedItem = Item & Partial<Pick<SearchResult, 'snippet'>>;

interface ItemRowProps {
    item: ListedItem;
    /** "12 min ago". The list formats it, so that a memoized row follows the clock. */
    savedTime: string;
    onOpen: (item: Item) => void;
    onOpenMenu: (item: Item) => void;
}

function renderThumbnail(item: Item): ReactElement {
    if (item.status === 'ready') return <ItemThumbnail item={item} />;
    return <StatusTile icon={item.status === 'failed' ? FileX : undefined} />;
}

// The query cache copies an unchanged item when its index changes, so identity is not enough.
function arePropsEqual(
    { item: previousItem, ...previousProps }: ItemRowProps,
    { item, ...props }: ItemRowProps,
): boolean {
    return shallow(previousItem, item) && shallow(previousProps, props);
}

export const ItemRow = memo(function ItemRow({
    item,
    savedTime,
    onOpen,
    onOpenMenu,
}: ItemRowProps): ReactElement {
    const { t } = useTranslation('inbox');
    const queueCommand = getQueueCommand(item);
    const archiveCommand = getArchiveCommand(item);
    const commands = [queueCommand, archiveCommand, getReadCommand(item)].filter(
        (command) => command !== null,
    );

    function createSwipeAction({ name, icon, changeItem }: ItemCommand): SwipeAction {
        return { label: t(`commands.${name}.shortLabel`), icon, onSwipe: () => changeItem(item) };
    }

    return (
        <SwipeableRow
            resetKey={`${item.id}.${item.state}`}
            rightSwipe={queueCommand && createSwipeAction(queueCommand)}
            leftSwipe={createSwipeAction(archiveCommand)}
        >
            {(isSwiping) => (
                <RowLayout
                    source={getSourceLabel(item)}
                    savedTime={savedTime}
                    title={item.title}
                    isDimmed={item.isRead || item.status !== 'ready'}
                    snippet={item.snippet?.length ? <SearchSnippet snippet={item.snippet} /> : null}
                    statuses={listItemStatuses(item)}
                    readingTime={item.minutes > 0 ? formatMinutes(item.minutes) : undefined}
                    thumbnail={renderThumbnail(item)}
                    isDisabled={isSwiping}
                    onPress={() => onOpen(item)}
                    onOpenMenu={() => onOpenMenu(item)}
                    accessibilityActions={commands.map(({ name }) => ({
                        name,
                        label: t(`commands.${name}.label`),
                    }))}
                    onAccessibilityAction={({ nativeEvent }) =>
                        commands
                            .find(({ name }) => name === nativeEvent.actionName)
                            ?.changeItem(item)
                    }
                />
            )}
        </SwipeableRow>
    );
}, arePropsEqual);
