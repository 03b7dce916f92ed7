import { showToast } from '@/components/toast/showToast';
import type { LocalHighlight } from '@/features/highlights/pendingHighlights';
import { submitOperation } from '@/features/offline/submitOperation';
import { i18n } from '@/i18n/i18n';

/** The server's limits. An offline change that exceeded them would be refused only much later. */
export const MAX_TEXT_LENGTH = 50_000;
export const MAX_NOTE_LENGTH = 10_000;

/** Creates or replaces the highlight. Returns true once it is stored on the phone. */
export function saveHighlight({ id, ...highlight }: LocalHighlight): Promise<boolean> {
    return submitOperation({ type: 'saveHighlight', highlightId: id, highlight });
}

export async function deleteHighlight(highlight: LocalHighlight): Promise<void> {
    const { id: highlightId, itemId } = highlight;
    if (!(await submitOperation({ type: 'deleteHighlight', highlightId, itemId }))) return;

    showToast({
        message: i18n.t('highlights:editor.deleted'),
        action: { label: i18n.t('actions.undo'), onPress: () => void saveHighlight(highlight) },
    });
}
