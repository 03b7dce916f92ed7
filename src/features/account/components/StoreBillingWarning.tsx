import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Subscription } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { openStoreSubscriptions } from '@/features/billing/openStoreSubscriptions';

interface StoreBillingWarningProps {
    subscription: Subscription;
}

/** Says that deleting the account does not cancel the subscription in its store. */
export function StoreBillingWarning({ subscription }: StoreBillingWarningProps): ReactElement {
    const { t } = useTranslation(['account', 'billing']);
    const { store, willRenew, isSuspended } = subscription;
    const canChargeAgain = willRenew || isSuspended;

    if (!store || !canChargeAgain) {
        return <Notice icon={Info} message={t('deleteAccount.noBillingMessage')} />;
    }

    return (
        <Card gap="m" backgroundColor="accentContainer" borderColor="transparent">
            <Box gap="xs">
                <Text role="heading" variant="itemTitle" color="accent">
                    {t('deleteAccount.billingTitle')}
                </Text>
                <Text>
                    {t('deleteAccount.billingMessage', { store: t(`billing:stores.${store}`) })}
                </Text>
            </Box>
            <Button
                label={t('deleteAccount.cancelSubscription')}
                icon={ExternalLink}
                variant="secondary"
                isCompact
                onPress={() => openStoreSubscriptions(store)}
            />
        </Card>
    );
}
