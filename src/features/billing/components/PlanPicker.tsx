import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingPeriod } from '@/api/generated/schema';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { SelectableRow } from '@/components/SelectableRow';
import { SavingsChip } from '@/features/billing/components/SavingsChip';
import { formatPlanPrice } from '@/features/billing/planPrices';
import type { Products } from '@/services/billing/billing';

interface PlanPickerProps {
    products: Products;
    value: BillingPeriod;
    onChange: (billingPeriod: BillingPeriod) => void;
}

export function PlanPicker({ products, value, onChange }: PlanPickerProps): ReactElement {
    const { t } = useTranslation('billing');

    return (
        <Box role="radiogroup" aria-label={t('paywall.plans')} gap="s">
            {[products.annual, products.monthly].map((plan) => {
                const { billingPeriod } = plan;
                const isSelected = billingPeriod === value;
                return (
                    <Card
                        key={billingPeriod}
                        padding="none"
                        borderWidth={2}
                        borderColor={isSelected ? 'inverseSurface' : 'outline'}
                    >
                        <SelectableRow
                            role="radio"
                            title={t(`periods.${billingPeriod}`)}
                            subtitle={formatPlanPrice(plan)}
                            trailing={
                                billingPeriod === 'annual' && <SavingsChip products={products} />
                            }
                            isSelected={isSelected}
                            onPress={() => onChange(billingPeriod)}
                        />
                    </Card>
                );
            })}
        </Box>
    );
}
