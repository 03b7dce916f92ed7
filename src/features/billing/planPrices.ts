import { i18n } from '@/i18n/i18n';
import type { Plan, Products } from '@/services/billing/billing';

const MONTHS_PER_YEAR = 12;

/** Formats the recurring price: "$4.99 a month". */
export function formatPlanPrice({ billingPeriod, displayPrice }: Plan): string {
    return i18n.t(`billing:price.${billingPeriod}`, { displayPrice });
}

/** Rounds down, so the saving is never overstated. */
export function getAnnualSavingsPercent({ monthly, annual }: Products): number {
    return Math.floor(100 * (1 - annual.price / (monthly.price * MONTHS_PER_YEAR)));
}
