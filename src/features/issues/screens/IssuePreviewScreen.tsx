import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';

export function IssuePreviewScreen(): ReactElement {
    const { t } = useTranslation('issues');

    return <StackScreen title={t('issuePreview.title')} />;
}
