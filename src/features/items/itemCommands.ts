import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListMinus from 'lucide-react-native/icons/list-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { LucideIcon } from 'lucide-react-native';

import type { Item } from '@/api/generated/schema';
import {
    archiveItem,
    queueItem,
    restoreItem,
    setItemRead,
    unqueueItem,
} from '@/features/items/itemActions';

/** A state change that swipes, accessibility actions and the menu offer. `name` selects its text. */
export interface ItemCommand {
    name: 'queue' | 'unqueue' | 'archive' | 'restore' | 'markRead' | 'markUnread';
    icon: LucideIcon;
    changeItem: (item: Item) => void;
}

/** Returns null while the item is being sent in an issue. */
export function getQueueCommand({ state, reservedIssueId }: Item): ItemCommand | null {
    if (reservedIssueId) return null;
    return state === 'queued'
        ? { name: 'unqueue', icon: ListMinus, changeItem: unqueueItem }
        : { name: 'queue', icon: ListPlus, changeItem: queueItem };
}

export function getArchiveCommand({ state }: Item): ItemCommand {
    return state === 'archived'
        ? { name: 'restore', icon: ArchiveRestore, changeItem: restoreItem }
        : { name: 'archive', icon: Archive, changeItem: archiveItem };
}

export function getReadCommand({ isRead, status }: Item): ItemCommand | null {
    if (status !== 'ready') return null;
    return isRead
        ? { name: 'markUnread', icon: Circle, changeItem: (item) => setItemRead(item, false) }
        : { name: 'markRead', icon: CircleCheck, changeItem: (item) => setItemRead(item, true) };
}
