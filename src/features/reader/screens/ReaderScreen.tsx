import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function ReaderScreen(): ReactElement {
    const { t } = useTranslation('reader');

    return <StackScreen title={t('reader.title')} />;
}
