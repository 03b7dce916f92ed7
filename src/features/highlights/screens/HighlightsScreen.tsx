import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function HighlightsScreen(): ReactElement {
    const { t } = useTranslation('highlights');

    return <StackScreen title={t('highlights.title')} />;
}
