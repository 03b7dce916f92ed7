import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function ImportProgressScreen(): ReactElement {
    const { t } = useTranslation('library');

    return <StackScreen title={t('importProgress.title')} />;
}
