import type { Billing } from '@/services/billing/billing';

export function createFakeBilling(): Billing {
    return {};
}
