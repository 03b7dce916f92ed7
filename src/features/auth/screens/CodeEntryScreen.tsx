import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function CodeEntryScreen(): ReactElement {
    const { t } = useTranslation('auth');

    return <StackScreen title={t('codeEntry.title')} />;
}
