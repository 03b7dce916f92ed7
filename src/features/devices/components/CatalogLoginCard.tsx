import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { CopyField } from '@/components/CopyField';
import { Text } from '@/components/Text';

interface CatalogLoginCardProps {
    url: string;
    username: string;
    /** Known only right after it was created. */
    password?: string;
}

export function CatalogLoginCard({ url, username, password }: CatalogLoginCardProps): ReactElement {
    const { t } = useTranslation('devices');

    return (
        <Card gap="m">
            <Box gap="xs">
                <Text variant="controlLabel">{t('catalogLogin.url')}</Text>
                <CopyField label={t('catalogLogin.url')} value={url} />
            </Box>
            <Box gap="xs">
                <Text variant="controlLabel">{t('catalogLogin.username')}</Text>
                <CopyField label={t('catalogLogin.username')} value={username} />
            </Box>
            <Box gap="xs">
                <Text variant="controlLabel">{t('catalogLogin.password')}</Text>
                {password ? (
                    <CopyField
                        label={t('catalogLogin.password')}
                        value={formatPassword(password)}
                    />
                ) : null}
                <Text variant="metadata" color={password ? 'accent' : 'onSurfaceVariant'}>
                    {t(password ? 'catalogLogin.passwordShownOnce' : 'catalogLogin.passwordHidden')}
                </Text>
            </Box>
        </Card>
    );
}

/** Groups the characters in fours for typing on an e-reader. The server ignores hyphens. */
function formatPassword(password: string): string {
    return password.replace(/.{4}(?=.)/g, '$&-');
}
