import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';

export function IssueScreen(): ReactElement {
    const { t } = useTranslation('issues');

    return <TabScreen title={t('issue.title')} />;
}
