import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { OnlineButton } from '@/components/OnlineButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast/showToast';
import type { PurchaseOutcome } from '@/features/billing/completePurchase';
import { ProductsFallback } from '@/features/billing/components/ProductsFallback';
import { PurchaseNotice } from '@/features/billing/components/PurchaseNotice';
import { SavingsChip } from '@/features/billing/components/SavingsChip';
import { useProductsQuery, usePurchaseMutation } from '@/features/billing/hooks/billingQueries';
import { formatPlanPrice } from '@/features/billing/planPrices';

interface SwitchToAnnualFormProps {
    isTrial: boolean;
    onClose: () => void;
}

export function SwitchToAnnualForm({ isTrial, onClose }: SwitchToAnnualFormProps): ReactElement {
    const { t } = useTranslation(['billing', 'common']);
    const productsQuery = useProductsQuery();
    const purchase = usePurchaseMutation();

    function handleOutcome(outcome: PurchaseOutcome): void {
        if (outcome !== 'entitled') return;
        onClose();
        showToast({ message: t('switchToAnnual.switched'), tone: 'success' });
    }

    if (!productsQuery.data) return <ProductsFallback query={productsQuery} />;
    const price = formatPlanPrice(productsQuery.data.annual);

    return (
        <>
            <RowGroup>
                <Row
                    title={t('periods.annual')}
                    subtitle={price}
                    trailing={<SavingsChip products={productsQuery.data} />}
                />
            </RowGroup>
            <Text color="onSurfaceVariant">
                {t(isTrial ? 'switchToAnnual.trialMessage' : 'switchToAnnual.message')}
            </Text>
            <PurchaseNotice purchase={purchase} />
            <Box gap="s">
                <OnlineButton
                    label={t('switchToAnnual.confirm', { price })}
                    isLoading={purchase.isPending}
                    onPress={() =>
                        purchase.mutate({ type: 'switchToAnnual' }, { onSuccess: handleOutcome })
                    }
                />
                <Button label={t('common:actions.cancel')} variant="secondary" onPress={onClose} />
            </Box>
        </>
    );
}
