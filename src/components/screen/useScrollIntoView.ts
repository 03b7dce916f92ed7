import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** Keeps a view clear of the fade above a footer. */
const BOTTOM_MARGIN = 16;

interface ScrollViewport {
    scrollViewRef: RefObject<ScrollView | null>;
    contentRef: RefObject<View | null>;
    offsetRef: RefObject<number>;
    height: number;
}

export const ScrollViewportContext = createContext<ScrollViewport | null>(null);

/**
 * Returns the ref of a field. While the field is focused or has an error, the enclosing `ScrollBody`
 * keeps it in view whenever the keyboard resizes the viewport or the error changes.
 */
export function useScrollIntoView(
    isFocused: boolean,
    errorMessage?: string | null,
): RefObject<View | null> {
    const viewport = use(ScrollViewportContext);
    const fieldRef = useRef<View>(null);

    useEffect(() => {
        const content = viewport?.contentRef.current;
        if (!content || !(isFocused || errorMessage)) return;

        fieldRef.current?.measureLayout(content, (_left, top, _width, height) => {
            const currentOffset = viewport.offsetRef.current;
            const minOffset = top + height + BOTTOM_MARGIN - viewport.height;
            const offset = Math.min(top, Math.max(minOffset, currentOffset));
            if (offset === currentOffset) return;
            viewport.scrollViewRef.current?.scrollTo({ y: offset, animated: false });
        });
    }, [viewport, isFocused, errorMessage]);

    return fieldRef;
}
