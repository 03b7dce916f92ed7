import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { useSheet } from '@/components/sheets/useSheet';
import { showToast } from '@/components/toast/showToast';
import type { HighlightSheetProps } from '@/features/highlights/components/HighlightSheet';
import { MAX_TEXT_LENGTH, saveHighlight } from '@/features/highlights/highlightActions';
import { useItemHighlights } from '@/features/highlights/hooks/highlightQueries';
import type { LocalHighlight } from '@/features/highlights/pendingHighlights';
import { usePageEvent, useSyncedCommand } from '@/features/reader/bridge/bridgeHooks';
import type { PageBridge } from '@/features/reader/bridge/pageBridge';
import type { PageHighlight } from '@/features/reader/bridge/pageCommands';
import type { Passage, TextRange } from '@/features/reader/bridge/pageEvents';

export interface Highlighting {
    highlights: LocalHighlight[];
    hasSelection: boolean;
    highlightSelection: () => void;
    annotateSelection: () => void;
    /** Undefined until a highlight is first opened. */
    sheetProps: HighlightSheetProps | undefined;
}

function getRange({
    startBlockIndex,
    startOffset,
    endBlockIndex,
    endOffset,
}: TextRange): TextRange {
    return { startBlockIndex, startOffset, endBlockIndex, endOffset };
}

function createPageHighlight(highlight: LocalHighlight): PageHighlight {
    return { id: highlight.id, hasNote: Boolean(highlight.note), range: getRange(highlight) };
}

/** Marks the item's highlights in the page, and turns the page's selection into new ones. */
export function useHighlighting(bridge: PageBridge, itemId: string): Highlighting {
    const { t } = useTranslation('highlights');
    const highlights = useItemHighlights(itemId);
    const [selection, setSelection] = useState<Passage | null>(null);
    const sheet = useSheet<{ highlight: LocalHighlight; isNoteFocused?: boolean }>();

    useSyncedCommand(bridge, {
        type: 'setHighlights',
        highlights: highlights.map(createPageHighlight),
    });
    usePageEvent(bridge, 'selectionChanged', ({ passage }) => setSelection(passage));
    usePageEvent(bridge, 'loaded', () => setSelection(null));
    usePageEvent(bridge, 'highlightPressed', ({ highlightId }) => {
        const highlight = highlights.find(({ id }) => id === highlightId);
        if (highlight) sheet.open({ highlight });
    });

    async function saveSelection(): Promise<LocalHighlight | null> {
        if (!selection) return null;
        if (selection.text.length > MAX_TEXT_LENGTH) {
            showToast({ message: t('selection.tooLong'), tone: 'error' });
            return null;
        }

        const existingHighlight = highlights.find((highlight) =>
            shallow(getRange(highlight), getRange(selection)),
        );
        const highlight = existingHighlight ?? {
            ...selection,
            id: randomUUID(),
            itemId,
            note: null,
        };
        bridge.sendCommand({ type: 'clearSelection' });
        setSelection(null);
        return (await saveHighlight(highlight)) ? highlight : null;
    }

    async function annotateSelection(): Promise<void> {
        const highlight = await saveSelection();
        if (highlight) sheet.open({ highlight, isNoteFocused: true });
    }

    return {
        highlights,
        hasSelection: selection !== null,
        highlightSelection: saveSelection,
        annotateSelection,
        sheetProps: sheet.value && { ...sheet.props, ...sheet.value },
    };
}
