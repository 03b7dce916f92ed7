import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { completePurchase, type PurchaseOutcome } from '@/features/billing/completePurchase';
import type { Billing, Plan, Products, PurchaseResult } from '@/services/billing/billing';
import { useServices } from '@/services/ServicesProvider';

type StoreRequest =
    { type: 'purchase'; plan: Plan } | { type: 'switchToAnnual' } | { type: 'restore' };

export type PurchaseMutation = UseMutationResult<PurchaseOutcome, Error, StoreRequest>;

export function useProductsQuery(): UseQueryResult<Products> {
    const { billing } = useServices();

    return useQuery({
        queryKey: queryKeys.products,
        queryFn: () => billing.getProducts(),
        networkMode: 'always',
        // Prices and trial eligibility belong to the store account, which can change at any time.
        gcTime: 0,
        meta: { isPersisted: false },
    });
}

function sendStoreRequest(billing: Billing, request: StoreRequest): Promise<PurchaseResult> {
    switch (request.type) {
        case 'purchase':
            return billing.purchase(request.plan);
        case 'switchToAnnual':
            return billing.switchToAnnual();
        case 'restore':
            return billing.restore();
    }
}

/** Sends a request to the store and the resulting transactions to the server. */
export function usePurchaseMutation(): PurchaseMutation {
    const { billing } = useServices();
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: async (request) => {
            const result = await sendStoreRequest(billing, request);
            const expectedPeriod = request.type === 'switchToAnnual' ? 'annual' : undefined;
            return completePurchase(queryClient, result, expectedPeriod);
        },
        meta: { isErrorHandled: true },
    });
}
