import { useState, type ReactElement } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { Box } from '@/components/Box';

interface ScrollDivider {
    /** Render it directly above the scroll view. */
    divider: ReactElement;
    updateDivider: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Draws a line below the header while content is scrolled under it. */
export function useScrollDivider(): ScrollDivider {
    const [isScrolled, setIsScrolled] = useState(false);

    return {
        divider: <Box height={1} backgroundColor={isScrolled ? 'outline' : 'transparent'} />,
        updateDivider: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    };
}
