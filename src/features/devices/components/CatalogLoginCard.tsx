import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/RowGroup';
import { CatalogLoginRow } from '@/features/devices/components/CatalogLoginRow';

interface CatalogLoginCardProps {
    url: string;
    username: string;
    /** Known only right after it was created. */
    password?: string;
}

export function CatalogLoginCard({ url, username, password }: CatalogLoginCardProps): ReactElement {
    const { t } = useTranslation('devices');

    return (
        <RowGroup
            footnote={t(
                password ? 'catalogLogin.passwordShownOnce' : 'catalogLogin.passwordHidden',
            )}
        >
            <CatalogLoginRow label={t('catalogLogin.url')} value={url} />
            <CatalogLoginRow label={t('catalogLogin.username')} value={username} />
            {password ? (
                <CatalogLoginRow
                    label={t('catalogLogin.password')}
                    value={formatPassword(password)}
                />
            ) : null}
        </RowGroup>
    );
}

/** Groups the characters in fours for typing on an e-reader. The server ignores hyphens. */
function formatPassword(password: string): string {
    return password.replace(/.{4}(?=.)/g, '$&-');
}
