import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/AppProviders';
import { ErrorBoundary } from '@/ErrorBoundary';
import { useSession } from '@/features/auth/stores/sessionStore';
import { ShareReceiver } from '@/features/share/components/ShareReceiver';
import { SignedInStack } from '@/navigation/SignedInStack';
import { SignedOutStack } from '@/navigation/SignedOutStack';
import type { Services } from '@/services/services';

interface AppProps {
    services: Services;
    /** Rendered above the screens, inside every provider. */
    children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement {
    const session = useSession();

    return (
        <AppProviders services={services}>
            <ErrorBoundary>{session ? <SignedInStack /> : <SignedOutStack />}</ErrorBoundary>
            <ShareReceiver />
            {children}
        </AppProviders>
    );
}
