import type { PropsWithChildren, ReactElement } from 'react';

import { EntitlementSync } from '@/features/billing/components/EntitlementSync';
import { OfflineSync } from '@/features/offline/components/OfflineSync';
import { PushListener } from '@/features/push/components/PushListener';

/** Mounts the behaviour that runs on every screen while an account is signed in. */
export function SignedInLayout({ children }: PropsWithChildren): ReactElement {
    return (
        <>
            {children}
            <OfflineSync />
            <EntitlementSync />
            <PushListener />
        </>
    );
}
