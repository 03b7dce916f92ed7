import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountQueryProvider } from '@/api/AccountQueryProvider';
import { ToastHost } from '@/components/toast/ToastHost';
import { useSession } from '@/features/auth/stores/sessionStore';
import { i18n } from '@/i18n/i18n';
import { NavigationProvider } from '@/navigation/NavigationProvider';
import type { Services } from '@/services/services';
import { ServicesProvider } from '@/services/ServicesProvider';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { useAppStartup } from '@/useAppStartup';

interface AppProvidersProps {
    services: Services;
    children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
    const isReady = useAppStartup(services);
    const session = useSession();

    if (!isReady) return null;

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ServicesProvider services={services}>
                    <I18nextProvider i18n={i18n}>
                        <AppThemeProvider>
                            {/* The key discards every query and screen when the account changes. */}
                            <AccountQueryProvider key={session?.token} session={session}>
                                <NavigationProvider>{children}</NavigationProvider>
                            </AccountQueryProvider>
                            {/* At the bottom, a toast would cover the sign-in buttons. */}
                            <ToastHost position={session ? 'bottom' : 'top'} />
                        </AppThemeProvider>
                    </I18nextProvider>
                </ServicesProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
