import { useNavigation } from '@react-navigation/native';

import type { DeviceKind } from '@/api/generated/schema';
import { useSubscriptionGate } from '@/features/billing/hooks/useSubscriptionGate';

const ROUTE_NAME_BY_KIND = { mailin: 'LinkMailIn', tablet: 'LinkTablet' } as const;

/** Returns `openLinkScreen`, which passes the subscription gate first. */
export function useOpenLinkScreen(): (kind: DeviceKind) => void {
    const navigation = useNavigation();
    const requireSubscription = useSubscriptionGate();

    return (kind) => requireSubscription(() => navigation.navigate(ROUTE_NAME_BY_KIND[kind]));
}
