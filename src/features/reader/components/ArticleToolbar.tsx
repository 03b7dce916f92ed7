import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Item } from '@/api/generated/schema';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { useSheet } from '@/components/sheets/useSheet';
import { SelectionActions } from '@/features/highlights/components/SelectionActions';
import type { Highlighting } from '@/features/highlights/hooks/useHighlighting';
import { PlayerControls } from '@/features/listening/components/PlayerControls';
import { useNarration } from '@/features/listening/hooks/useNarration';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import { ArticleActions } from '@/features/reader/components/ArticleActions';
import { FloatingBar } from '@/features/reader/components/FloatingBar';
import { TextSettingsSheet } from '@/features/reader/components/TextSettingsSheet';

interface ArticleToolbarProps {
    bridge: PageBridge;
    item: Item;
    highlighting: Highlighting;
    areControlsVisible: boolean;
    isOverlayOpen: boolean;
}

/** The floating bar. It holds the selection's actions, else the player, else the article's actions. */
export function ArticleToolbar({
    bridge,
    item,
    highlighting,
    areControlsVisible,
    isOverlayOpen,
}: ArticleToolbarProps): ReactElement {
    const navigation = useNavigation();
    const narration = useNarration(bridge, item.language);
    const textSheet = useSheet();
    const isNeeded = areControlsVisible || highlighting.hasSelection || narration.isActive;

    function renderButtons(): ReactElement {
        if (highlighting.hasSelection) return <SelectionActions highlighting={highlighting} />;
        if (narration.isActive) return <PlayerControls narration={narration} />;
        return (
            <ArticleActions
                item={item}
                onArchived={navigation.goBack}
                onOpenTextSettings={textSheet.open}
                onListen={narration.startPlayback}
            />
        );
    }

    return (
        <>
            <FloatingBar isVisible={isNeeded && !isOverlayOpen}>
                {renderButtons()}
                <DoubleTapGuard key={`${highlighting.hasSelection}.${narration.isActive}`} />
            </FloatingBar>
            <TextSettingsSheet {...textSheet.props} />
        </>
    );
}
