import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { openPaywall } from '@/navigation/navigationRef';

/** Returns `requireSubscription`, which runs `action` if entitled and otherwise opens Paywall. */
export function useSubscriptionGate(): (action: () => void) => void {
    const { data: account } = useAccountQuery();
    // Until the account has loaded the server decides: its 402 also opens Paywall.
    const isEntitled = account?.subscription.isEntitled ?? true;

    return (action) => (isEntitled ? action() : openPaywall());
}
