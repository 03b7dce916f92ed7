import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function IssueReaderScreen(): ReactElement {
    const { t } = useTranslation('reader');

    return <StackScreen title={t('issueReader.title')} />;
}
