import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { copyText } from '@/components/copyText';
import { IconButton } from '@/components/IconButton';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import type { SheetProps } from '@/components/sheets/useSheet';
import { TextField } from '@/components/TextField';
import { HighlightQuote } from '@/features/highlights/components/HighlightQuote';
import {
    deleteHighlight,
    MAX_NOTE_LENGTH,
    saveHighlight,
} from '@/features/highlights/highlightActions';
import type { LocalHighlight } from '@/features/highlights/pendingHighlights';

export interface HighlightSheetProps extends SheetProps {
    highlight: LocalHighlight;
    isNoteFocused?: boolean;
}

/** Edits a highlight. Closing it in any way saves the note, so typed text is never lost. */
export function HighlightSheet({
    highlight,
    isNoteFocused = false,
    isOpen,
    onClose,
}: HighlightSheetProps): ReactElement {
    const { t } = useTranslation(['highlights', 'common']);
    const [draft, setDraft] = useState<string | null>(null);

    async function saveAndClose(): Promise<void> {
        const isSaved =
            draft === null || (await saveHighlight({ ...highlight, note: draft.trim() || null }));
        if (isSaved) onClose();
    }

    function deleteAndClose(): void {
        void deleteHighlight(highlight);
        onClose();
    }

    return (
        <BottomSheet
            isOpen={isOpen}
            onClose={saveAndClose}
            onClosed={() => setDraft(null)}
            title={t('editor.title')}
        >
            <HighlightQuote text={highlight.text} maxLineCount={3} />
            <TextField
                label={t('editor.note')}
                placeholder={t('editor.notePlaceholder')}
                value={draft ?? highlight.note ?? ''}
                onChangeText={setDraft}
                maxLength={MAX_NOTE_LENGTH}
                autoFocus={isNoteFocused}
                multiline
            />
            <Box flexDirection="row" alignItems="center" gap="m">
                <IconButton
                    icon={Trash}
                    color="error"
                    accessibilityLabel={t('common:actions.delete')}
                    onPress={deleteAndClose}
                />
                <IconButton
                    icon={Copy}
                    accessibilityLabel={t('common:actions.copy')}
                    onPress={() => void copyText(highlight.text)}
                />
                <Box flex={1}>
                    <Button label={t('common:actions.done')} onPress={saveAndClose} />
                </Box>
            </Box>
        </BottomSheet>
    );
}
