import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function ConnectionsScreen(): ReactElement {
    const { t } = useTranslation('connections');

    return <StackScreen title={t('connections.title')} />;
}
