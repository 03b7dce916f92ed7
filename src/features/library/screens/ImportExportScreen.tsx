import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function ImportExportScreen(): ReactElement {
    const { t } = useTranslation('library');

    return <StackScreen title={t('importExport.title')} />;
}
