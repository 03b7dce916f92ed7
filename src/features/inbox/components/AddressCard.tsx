import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { CopyField } from '@/components/CopyField';
import { QueryFallback } from '@/components/states/QueryFallback';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { sizes } from '@/theme/theme';

export function AddressCard(): ReactElement {
    const { t } = useTranslation('inbox');
    const accountQuery = useAccountQuery();

    return (
        <Card padding="l" gap="s">
            <Tile content={Mail} tone="accent" />
            <Text role="heading" variant="sheetTitle" marginTop="xs">
                {t('gettingStarted.addressTitle')}
            </Text>
            <Text color="onSurfaceVariant" marginBottom="xs">
                {t('gettingStarted.addressMessage')}
            </Text>
            {accountQuery.data ? (
                <CopyField
                    label={t('gettingStarted.addressLabel')}
                    value={accountQuery.data.forwardingAddress}
                />
            ) : (
                <QueryFallback
                    query={accountQuery}
                    skeleton={<Skeleton height={sizes.button} borderRadius="button" />}
                />
            )}
        </Card>
    );
}
