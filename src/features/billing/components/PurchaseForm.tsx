import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingPeriod, Subscription } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OnlineButton } from '@/components/OnlineButton';
import { Text } from '@/components/Text';
import { PlanPicker } from '@/features/billing/components/PlanPicker';
import { ProductsFallback } from '@/features/billing/components/ProductsFallback';
import { PurchaseNotice } from '@/features/billing/components/PurchaseNotice';
import { useProductsQuery, type PurchaseMutation } from '@/features/billing/hooks/billingQueries';
import { openStoreSubscriptions } from '@/features/billing/openStoreSubscriptions';
import { formatPlanPrice } from '@/features/billing/planPrices';
import { getPlanStatus } from '@/features/billing/planStatus';

interface PurchaseFormProps {
    subscription: Subscription;
    purchase: PurchaseMutation;
}

export function PurchaseForm({ subscription, purchase }: PurchaseFormProps): ReactElement {
    const { t } = useTranslation('billing');
    const productsQuery = useProductsQuery();
    const [billingPeriod, setBillingPeriod] = useState<BillingPeriod>('annual');
    const { store, isTrialEligible } = subscription;
    const status = getPlanStatus(subscription);

    // The store still holds this subscription, so buying another could bill the user twice.
    if (store && (status === 'suspended' || status === 'upcoming')) {
        return (
            <Box gap="m">
                <Notice tone="accent" icon={Clock} message={t(`outcomes.${status}`)} />
                <Button label={t('manage.title')} onPress={() => openStoreSubscriptions(store)} />
            </Box>
        );
    }
    if (!productsQuery.data) {
        return (
            <Box gap="m">
                <ProductsFallback query={productsQuery} />
                <PurchaseNotice purchase={purchase} />
            </Box>
        );
    }

    const plan = productsQuery.data[billingPeriod];
    const trial = isTrialEligible ? plan.trial : null;
    const terms = t(trial ? 'paywall.trialTerms' : 'paywall.terms', {
        price: formatPlanPrice(plan),
    });
    const isRestoring = purchase.isPending && purchase.variables.type === 'restore';

    return (
        <Box gap="m">
            <PlanPicker
                products={productsQuery.data}
                value={billingPeriod}
                onChange={setBillingPeriod}
            />
            <PurchaseNotice purchase={purchase} />
            <OnlineButton
                label={
                    trial
                        ? t(`paywall.startTrial.${trial.unit}`, { count: trial.count })
                        : t('paywall.subscribe')
                }
                isLoading={purchase.isPending && !isRestoring}
                isDisabled={isRestoring}
                onPress={() => purchase.mutate({ type: 'purchase', plan: { ...plan, trial } })}
            />
            <Text variant="metadata" textAlign="center">
                {terms}
            </Text>
        </Box>
    );
}
