import type { ReactNode } from 'react';

import { ScrollBody } from '@/components/screen/ScrollBody';
import { QueryFallback, type QueryStatus } from '@/components/states/QueryFallback';

interface QueryStateProps<Data> {
    query: QueryStatus & { data: Data | undefined };
    /** Rendered inside the screen margin. Defaults to a group of rows. */
    skeleton?: ReactNode;
    children: (data: Data) => ReactNode;
}

/** A screen's body: `children` once `query` has data, even stale data, and its fallback before. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
    if (query.data !== undefined) return children(query.data);

    return (
        <ScrollBody>
            <QueryFallback query={query} skeleton={skeleton} />
        </ScrollBody>
    );
}
