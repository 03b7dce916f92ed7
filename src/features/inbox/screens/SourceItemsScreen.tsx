import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function SourceItemsScreen(): ReactElement {
    const { t } = useTranslation('inbox');

    return <StackScreen title={t('inbox.title')} />;
}
