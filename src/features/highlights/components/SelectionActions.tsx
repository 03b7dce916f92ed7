import Highlighter from 'lucide-react-native/icons/highlighter';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Highlighting } from '@/features/highlights/hooks/useHighlighting';
import { BarButton } from '@/features/reader/components/BarButton';

interface SelectionActionsProps {
    highlighting: Highlighting;
}

export function SelectionActions({ highlighting }: SelectionActionsProps): ReactElement {
    const { t } = useTranslation('highlights');

    return (
        <>
            <BarButton
                accessibilityLabel={t('selection.highlight')}
                label={t('selection.highlight')}
                icon={Highlighter}
                onPress={highlighting.highlightSelection}
            />
            <BarButton
                accessibilityLabel={t('selection.addNote')}
                label={t('selection.addNote')}
                icon={NotebookPen}
                onPress={highlighting.annotateSelection}
            />
        </>
    );
}
