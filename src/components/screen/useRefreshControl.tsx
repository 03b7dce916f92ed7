import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { useAppTheme } from '@/theme/theme';

/** Returns a list's `refreshControl`. It spins for a pull, never for a background refetch. */
export function useRefreshControl(
    onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
    const { colors } = useAppTheme();
    const isOnline = useIsOnline();
    const [isRefreshing, setIsRefreshing] = useState(false);

    if (!onRefresh) return undefined;

    return (
        <RefreshControl
            // An offline refetch stays pending until the connection returns.
            refreshing={isRefreshing && isOnline}
            onRefresh={() => {
                setIsRefreshing(true);
                void onRefresh().finally(() => setIsRefreshing(false));
            }}
            tintColor={colors.onSurfaceVariant}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
        />
    );
}
