import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { useScreenInsets } from '@/components/screen/screenInsets';
import { useSheet } from '@/components/sheets/useSheet';
import { useLatestPageEvent } from '@/features/reader/bridge/bridgeHooks';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import { ContentsSheet } from '@/features/reader/components/ContentsSheet';
import { Fade } from '@/features/reader/components/Fade';
import { HeaderRow } from '@/features/reader/components/HeaderRow';
import { PageIndicator } from '@/features/reader/components/PageIndicator';
import { TextSettingsSheet } from '@/features/reader/components/TextSettingsSheet';
import { useControlsVisibility } from '@/features/reader/hooks/useControlsVisibility';
import { useOverlay } from '@/features/reader/hooks/useOverlay';
import { ARTICLE_OUTLINE_LEVEL, findCurrentEntry } from '@/features/reader/outline';

interface IssueControlsProps {
    bridge: PageBridge;
    issueNumber: number;
}

/** The running head and the page number stay in the page's margins while the buttons hide. */
export function IssueControls({ bridge, issueNumber }: IssueControlsProps): ReactElement {
    const { t } = useTranslation('reader');
    const { top, bottom } = useScreenInsets();
    const overlay = useOverlay(bridge);
    const hasButtons = useControlsVisibility(bridge) && !overlay.isOpen;
    const outline = useLatestPageEvent(bridge, 'loaded')?.outline ?? [];
    const { position = 0, pagination } =
        useLatestPageEvent(bridge, 'locationChanged')?.location ?? {};
    const contentsSheet = useSheet();
    const textSheet = useSheet();

    const marginStyle = { pointerEvents: hasButtons ? 'auto' : 'none' } as const;
    const entry = findCurrentEntry(outline, position);
    const isAfterArticleTitle =
        entry?.level === ARTICLE_OUTLINE_LEVEL && position > entry.blockIndex;
    const isLastPage = pagination && pagination.pageIndex === pagination.pageCount - 1;
    const runningHead =
        isAfterArticleTitle && !isLastPage ? entry.title : t('issue.title', { issueNumber });

    return (
        <>
            <Box position="absolute" top={top} left={0} right={0} style={marginStyle}>
                <HeaderRow caption={runningHead} hasButtons={hasButtons} />
            </Box>
            <Box
                position="absolute"
                bottom={bottom}
                left={0}
                right={0}
                flexDirection="row"
                alignItems="center"
                justifyContent="space-between"
                paddingHorizontal="l"
                style={marginStyle}
            >
                <Fade isVisible={hasButtons}>
                    <IconButton
                        icon={TableOfContents}
                        accessibilityLabel={t('contents')}
                        onPress={contentsSheet.open}
                    />
                </Fade>
                {pagination && (
                    <PageIndicator
                        {...pagination}
                        onTurnPage={(step) => bridge.sendCommand({ type: 'turnPage', step })}
                    />
                )}
                <Fade isVisible={hasButtons}>
                    <IconButton
                        icon={CaseSensitive}
                        accessibilityLabel={t('text.open')}
                        onPress={textSheet.open}
                    />
                </Fade>
            </Box>
            <ContentsSheet {...contentsSheet.props} bridge={bridge} outline={outline} />
            <TextSettingsSheet {...textSheet.props} />
        </>
    );
}
