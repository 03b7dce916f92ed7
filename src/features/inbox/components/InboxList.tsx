import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import type { ItemFilter } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import type { AddKind } from '@/features/inbox/addKinds';
import { FilterEmptyState } from '@/features/inbox/components/FilterEmptyState';
import { PagedItemList } from '@/features/inbox/components/PagedItemList';
import { PendingSaveList } from '@/features/inbox/components/PendingSaveList';
import { NextIssueCard } from '@/features/issues/components/NextIssueCard';
import type { ItemListQuery } from '@/features/items/hooks/itemListQueries';
import type { PendingSave } from '@/features/offline/operations';
import { usePendingOperations } from '@/features/offline/stores/operationStore';

/** The filters that are not limited to one origin or to the archive. */
const GENERAL_FILTERS: ItemFilter[] = ['all', 'unread', 'queued'];

interface InboxListProps {
    filter: ItemFilter;
    query: ItemListQuery;
    onAdd: (kind: AddKind) => void;
}

function isSaveInFilter(save: PendingSave, filter: ItemFilter): boolean {
    return filter === 'queued' ? save.queue : GENERAL_FILTERS.includes(filter);
}

export function InboxList({ filter, query, onAdd }: InboxListProps): ReactElement {
    const isOnline = useIsOnline();
    const isLoading = !query.data && !query.error && isOnline;
    const pendingSaves = usePendingOperations()
        .filter((operation) => operation.type === 'saveLink')
        .filter((save) => isSaveInFilter(save, filter))
        .reverse();
    const hasRows = Boolean(query.data?.length) || pendingSaves.length > 0;
    // On a small phone, the card would push the action of an empty or error state off the screen.
    const hasIssueCard = GENERAL_FILTERS.includes(filter) && (query.data ? hasRows : isLoading);

    return (
        <PagedItemList
            query={query}
            header={
                <>
                    {hasIssueCard && (
                        <Box paddingHorizontal="l" paddingVertical="xs">
                            <NextIssueCard isListEmpty={!query.data?.length} />
                        </Box>
                    )}
                    <PendingSaveList saves={pendingSaves} />
                </>
            }
            emptyState={
                pendingSaves.length > 0 ? null : <FilterEmptyState filter={filter} onAdd={onAdd} />
            }
        />
    );
}
