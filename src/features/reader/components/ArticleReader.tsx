import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { Item } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { useSheet } from '@/components/sheets/useSheet';
import { HighlightSheet } from '@/features/highlights/components/HighlightSheet';
import { useHighlighting } from '@/features/highlights/hooks/useHighlighting';
import { archiveItem, saveReadProgress } from '@/features/items/itemActions';
import { openOriginal } from '@/features/items/openOriginal';
import { usePageEvent } from '@/features/reader/bridge/bridgeHooks';
import { createPageBridge } from '@/features/reader/bridge/pageBridge';
import type { RestoreCommand } from '@/features/reader/bridge/pageCommands';
import { ArticleHeader } from '@/features/reader/components/ArticleHeader';
import { ArticleMenu } from '@/features/reader/components/ArticleMenu';
import { ArticleToolbar } from '@/features/reader/components/ArticleToolbar';
import { ReaderView } from '@/features/reader/components/ReaderView';
import { renderItemContent } from '@/features/reader/document/itemContent';
import { useControlsVisibility } from '@/features/reader/hooks/useControlsVisibility';
import { useLocationSaving } from '@/features/reader/hooks/useLocationSaving';
import { useOverlay } from '@/features/reader/hooks/useOverlay';
import { usePageImages } from '@/features/reader/hooks/usePageImages';
import { useServices } from '@/services/ServicesProvider';

interface ArticleReaderProps {
    item: Item;
    html: string;
    /** The highlight to open at, instead of the reading position. */
    highlightId?: string;
}

export function ArticleReader({ item, html, highlightId }: ArticleReaderProps): ReactElement {
    const navigation = useNavigation();
    const services = useServices();
    const [bridge] = useState(createPageBridge);
    const areControlsVisible = useControlsVisibility(bridge);
    const overlay = useOverlay(bridge);
    const highlighting = useHighlighting(bridge, item.id);
    const menu = useSheet();

    usePageImages(bridge, html);
    const flushLocation = useLocationSaving(bridge, ({ position, progress, hasMoved }) => {
        // An article that fits on the screen is finished without any scrolling.
        const isNewlyFinished = progress === 1 && item.readProgress < 1 && !highlightId;
        if (hasMoved || isNewlyFinished) {
            saveReadProgress(item, { readPosition: position, readProgress: progress });
        }
    });
    usePageEvent(bridge, 'actionPressed', ({ action }) => {
        if (action === 'openOriginal') return void openOriginal(services, item);
        if (action === 'archive') archiveItem(item);
        navigation.goBack();
    });

    // It is state so that the page does not jump when the user deletes this highlight.
    const [openedHighlight] = useState(() =>
        highlighting.highlights.find(({ id }) => id === highlightId),
    );
    const restoreCommand: RestoreCommand = openedHighlight
        ? { type: 'restoreRange', range: openedHighlight }
        : { type: 'restorePosition', position: item.readPosition };

    function openMenu(): void {
        // A location that is saved after "Mark as unread" would mark the item as read again.
        flushLocation();
        menu.open();
    }

    return (
        <Box flex={1} backgroundColor="background">
            <ReaderView
                bridge={bridge}
                layout="scrolling"
                renderContent={() => renderItemContent(item, html)}
                restoreCommand={restoreCommand}
            />
            <ArticleHeader
                bridge={bridge}
                item={item}
                isVisible={areControlsVisible && !overlay.isOpen}
                hasProgressBar={!overlay.isOpen}
                onOpenMenu={openMenu}
            />
            <ArticleToolbar
                bridge={bridge}
                item={item}
                highlighting={highlighting}
                areControlsVisible={areControlsVisible}
                isOverlayOpen={overlay.isOpen}
            />
            <ArticleMenu {...menu.props} bridge={bridge} item={item} />
            {highlighting.sheetProps && <HighlightSheet {...highlighting.sheetProps} />}
        </Box>
    );
}
