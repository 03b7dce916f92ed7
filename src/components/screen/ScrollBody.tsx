import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useContentBottomInset } from '@/components/screen/ScreenBody';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import { useScrollDivider } from '@/components/screen/useScrollDivider';
import { useAppTheme } from '@/theme/theme';

interface ScrollBodyProps {
    /** Enables pull to refresh. */
    onRefresh?: () => Promise<unknown>;
    children: ReactNode;
}

/** A screen's scrolling content, with the screen margin and a gap between its children. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactElement {
    const { spacing } = useAppTheme();
    const paddingBottom = useContentBottomInset();
    const refreshControl = useRefreshControl(onRefresh);
    const { divider, updateDivider } = useScrollDivider();

    return (
        <>
            {divider}
            <ScrollView
                onScroll={updateDivider}
                refreshControl={refreshControl}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                    flexGrow: 1,
                    gap: spacing.l,
                    paddingTop: spacing.xs,
                    paddingHorizontal: spacing.l,
                    paddingBottom,
                }}
            >
                {children}
            </ScrollView>
        </>
    );
}
