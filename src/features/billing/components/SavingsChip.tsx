import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/StatusChip';
import { getAnnualSavingsPercent } from '@/features/billing/planPrices';
import type { Products } from '@/services/billing/billing';

interface SavingsChipProps {
    products: Products;
}

export function SavingsChip({ products }: SavingsChipProps): ReactElement | null {
    const { t } = useTranslation('billing');
    const percent = getAnnualSavingsPercent(products);

    return percent > 0 ? <StatusChip label={t('savings', { percent })} tone="accent" /> : null;
}
