import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function PaywallScreen(): ReactElement {
    const { t } = useTranslation('billing');

    return <StackScreen title={t('paywall.title')} />;
}
