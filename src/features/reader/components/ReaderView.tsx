import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/Box';
import { usePageEvent, useSyncedCommand } from '@/features/reader/bridge/bridgeHooks';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import type { RestoreCommand } from '@/features/reader/bridge/pageCommands';
import { ArticleSkeleton } from '@/features/reader/components/ArticleSkeleton';
import { LinkSheet } from '@/features/reader/components/LinkSheet';
import type { Markup } from '@/features/reader/document/markup';
import { renderReaderDocument, type LayoutName } from '@/features/reader/document/readerDocument';
import { usePageAppearance } from '@/features/reader/hooks/usePageAppearance';
import { READER_FONTS } from '@/features/reader/readerFonts';
import { useServices } from '@/services/ServicesProvider';

interface ReaderViewProps {
    bridge: PageBridge;
    layout: LayoutName;
    /** Runs once, because a changed document would reload the page. */
    renderContent: () => Markup;
    restoreCommand: RestoreCommand;
}

/** The page that displays an article or an issue. */
export function ReaderView({
    bridge,
    layout,
    renderContent,
    restoreCommand,
}: ReaderViewProps): ReactElement {
    const { t } = useTranslation();
    const { HtmlView } = useServices();
    const { attachView, receiveMessage } = bridge;
    const appearance = usePageAppearance();
    const [isTextVisible, setIsTextVisible] = useState(false);
    const [html] = useState(() =>
        renderReaderDocument({
            layout,
            content: renderContent(),
            nonce: randomUUID(),
            closeLabel: t('actions.close'),
        }),
    );

    useSyncedCommand(bridge, { type: 'setAppearance', appearance });
    useSyncedCommand(bridge, restoreCommand);
    usePageEvent(bridge, 'locationChanged', () => setIsTextVisible(true));

    return (
        <Box flex={1}>
            <HtmlView
                ref={attachView}
                html={html}
                fonts={READER_FONTS}
                isScrollEnabled={layout === 'scrolling'}
                onMessage={receiveMessage}
            />
            {!isTextVisible && (
                <Box
                    paddingHorizontal="l"
                    paddingTop="xs"
                    backgroundColor="background"
                    style={[StyleSheet.absoluteFill, { top: appearance.insets.top }]}
                >
                    <ArticleSkeleton />
                </Box>
            )}
            <LinkSheet bridge={bridge} />
        </Box>
    );
}
