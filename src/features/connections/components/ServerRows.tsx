import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssistantTokenList } from '@/api/generated/schema';
import { copyText } from '@/components/copyText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

const URL_FIELDS = ['mcpUrl', 'serverUrl'] as const;

interface ServerRowsProps {
    urls: Pick<AssistantTokenList, 'mcpUrl' | 'serverUrl'>;
}

export function ServerRows({ urls }: ServerRowsProps): ReactElement {
    const { t } = useTranslation(['connections', 'common']);

    return (
        <RowGroup label={t('server.title')}>
            {URL_FIELDS.map((field) => {
                const label = t(`server.${field}`);
                return (
                    <Row
                        key={field}
                        title={label}
                        subtitle={urls[field]}
                        control={
                            <IconButton
                                icon={Copy}
                                variant="plain"
                                accessibilityLabel={t('common:clipboard.copyValue', { label })}
                                onPress={() => copyText(urls[field])}
                            />
                        }
                    />
                );
            })}
        </RowGroup>
    );
}
