import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/states/QueryFallback';
import { ArticleSkeleton } from '@/features/reader/components/ArticleSkeleton';
import { PagedIssue } from '@/features/reader/components/PagedIssue';
import { ReaderFallback } from '@/features/reader/components/ReaderFallback';
import { useIssueContentQuery } from '@/features/reader/hooks/issueContentQueries';
import type { RootScreenProps } from '@/navigation/routes';

export function IssueReaderScreen({ route }: RootScreenProps<'IssueReader'>): ReactElement {
    const issueQuery = useIssueContentQuery(route.params.issueId);

    if (issueQuery.data) return <PagedIssue key={issueQuery.data.id} issue={issueQuery.data} />;

    return (
        <ReaderFallback>
            <QueryFallback query={issueQuery} skeleton={<ArticleSkeleton />} />
        </ReaderFallback>
    );
}
