import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyField } from '@/components/CopyField';
import { MessageCard } from '@/components/MessageCard';
import { QueryFallback } from '@/components/states/QueryFallback';
import { Skeleton } from '@/components/states/Skeleton';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { sizes } from '@/theme/theme';

export function AddressCard(): ReactElement {
    const { t } = useTranslation('inbox');
    const accountQuery = useAccountQuery();

    return (
        <MessageCard
            icon={Mail}
            title={t('gettingStarted.addressTitle')}
            message={t('gettingStarted.addressMessage')}
        >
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
        </MessageCard>
    );
}
