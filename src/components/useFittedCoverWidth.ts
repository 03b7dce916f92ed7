import { useWindowDimensions } from 'react-native';

/** Slightly below the width of a cover divided by its height, which leaves a margin. */
const WIDTH_PER_AVAILABLE_HEIGHT = 0.7;

interface CoverConstraints {
    /** The part of the window's height that other content needs. */
    reservedHeight: number;
    minWidth: number;
    maxWidth: number;
}

/** Returns the `IssueCover` width that lets a screen fit the window without scrolling. */
export function useFittedCoverWidth({
    reservedHeight,
    minWidth,
    maxWidth,
}: CoverConstraints): number {
    const availableHeight = useWindowDimensions().height - reservedHeight;

    return Math.min(maxWidth, Math.max(minWidth, availableHeight * WIDTH_PER_AVAILABLE_HEIGHT));
}
