import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import type { IssueContent } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { usePageEvent } from '@/features/reader/bridge/bridgeHooks';
import { createPageBridge } from '@/features/reader/bridge/pageBridge';
import { IssueControls } from '@/features/reader/components/IssueControls';
import { ReaderView } from '@/features/reader/components/ReaderView';
import { renderIssueContent } from '@/features/reader/document/issueContent';
import { usePageImages } from '@/features/reader/hooks/usePageImages';
import { saveIssuePosition, useIssuePosition } from '@/features/reader/stores/issuePositionStore';

interface PagedIssueProps {
    issue: IssueContent;
}

export function PagedIssue({ issue }: PagedIssueProps): ReactElement {
    const navigation = useNavigation();
    const [bridge] = useState(createPageBridge);
    const position = useIssuePosition(issue.id);
    const articlesHtml = useMemo(
        () => issue.sections.flatMap(({ articles }) => articles.map(({ html }) => html)).join(''),
        [issue],
    );

    usePageImages(bridge, articlesHtml);
    usePageEvent(bridge, 'actionPressed', () => navigation.goBack());
    usePageEvent(bridge, 'locationChanged', ({ location }) => {
        if (location.hasMoved) saveIssuePosition(issue.id, location.position);
    });

    return (
        <Box flex={1} backgroundColor="background">
            <ReaderView
                bridge={bridge}
                layout="paged"
                renderContent={() => renderIssueContent(issue)}
                restoreCommand={{ type: 'restorePosition', position }}
            />
            <IssueControls bridge={bridge} issueNumber={issue.number} />
        </Box>
    );
}
