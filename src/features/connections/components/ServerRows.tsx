import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssistantTokenList } from '@/api/generated/schema';
import { CopyRow } from '@/components/CopyRow';
import { RowGroup } from '@/components/RowGroup';

const URL_FIELDS = ['mcpUrl', 'serverUrl'] as const;

interface ServerRowsProps {
    urls: Pick<AssistantTokenList, 'mcpUrl' | 'serverUrl'>;
}

export function ServerRows({ urls }: ServerRowsProps): ReactElement {
    const { t } = useTranslation('connections');

    return (
        <RowGroup label={t('server.title')}>
            {URL_FIELDS.map((field) => (
                <CopyRow key={field} title={t(`server.${field}`)} value={urls[field]} />
            ))}
        </RowGroup>
    );
}
