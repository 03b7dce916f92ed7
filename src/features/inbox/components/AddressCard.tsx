import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyField } from '@/components/CopyField';
import { MessageCard } from '@/components/MessageCard';
import { QueryFallback } from '@/components/states/QueryFallback';
import { Skeleton } from '@/components/states/Skeleton';
import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { sizes } from '@/theme/theme';

interface AddressCardProps {
    icon: LucideIcon;
    title: string;
    message: string;
}

/** A message above the account's forwarding address. */
export function AddressCard(messageProps: AddressCardProps): ReactElement {
    const { t } = useTranslation('inbox');
    const accountQuery = useAccountQuery();

    return (
        <MessageCard {...messageProps}>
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
