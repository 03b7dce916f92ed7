import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type View } from 'react-native';

import { Box } from '@/components/Box';
import { useContentBottomInset } from '@/components/screen/ScreenBody';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import { useScrollDivider } from '@/components/screen/useScrollDivider';
import { ScrollViewportContext } from '@/components/screen/useScrollIntoView';

interface ScrollBodyProps {
    /** Enables pull to refresh. */
    onRefresh?: () => Promise<unknown>;
    children: ReactNode;
}

/** A screen's scrolling content, with the screen margin and a gap between its children. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactElement {
    const paddingBottom = useContentBottomInset();
    const refreshControl = useRefreshControl(onRefresh);
    const { divider, updateDivider } = useScrollDivider();
    const scrollViewRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const offsetRef = useRef(0);
    const [height, setHeight] = useState(Infinity);
    const viewport = useMemo(() => ({ scrollViewRef, contentRef, offsetRef, height }), [height]);

    return (
        <ScrollViewportContext value={viewport}>
            {divider}
            <ScrollView
                ref={scrollViewRef}
                onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
                onScroll={(event) => {
                    offsetRef.current = event.nativeEvent.contentOffset.y;
                    updateDivider(event);
                }}
                refreshControl={refreshControl}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ flexGrow: 1, paddingBottom }}
            >
                <Box ref={contentRef} flexGrow={1} gap="l" paddingTop="xs" paddingHorizontal="l">
                    {children}
                </Box>
            </ScrollView>
        </ScrollViewportContext>
    );
}
