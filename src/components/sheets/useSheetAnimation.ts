import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SheetProps } from '@/components/sheets/useSheet';

const ENTER_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 180, easing: Easing.in(Easing.quad) };
const DISMISS_DISTANCE_POINTS = 80;
const DISMISS_POINTS_PER_SECOND = 800;

interface SheetAnimationOptions extends SheetProps {
    onExited: () => void;
}

interface SheetAnimation {
    backdropStyle: AnimatedStyle<ViewStyle>;
    panelStyle: AnimatedStyle<ViewStyle>;
    dragGesture: PanGesture;
    measurePanel: (event: LayoutChangeEvent) => void;
}

export function useSheetAnimation({
    isOpen,
    onClose,
    onExited,
}: SheetAnimationOptions): SheetAnimation {
    const panelHeight = useSharedValue(useWindowDimensions().height);
    const openFraction = useSharedValue(0);
    const dragOffset = useSharedValue(0);

    useEffect(() => {
        if (isOpen) {
            dragOffset.set(0);
            openFraction.set(withTiming(1, ENTER_TIMING));
            return;
        }
        // Assigning the current value stops the return animation of a released drag.
        dragOffset.set(dragOffset.get());
        openFraction.set(
            withTiming(0, EXIT_TIMING, (isFinished) => {
                if (isFinished) scheduleOnRN(onExited);
            }),
        );
    }, [isOpen, onExited, openFraction, dragOffset]);

    const dragGesture = Gesture.Pan()
        .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
        .onEnd(({ translationY, velocityY }) => {
            // The panel returns to its position unless the owner closes the sheet.
            dragOffset.set(withTiming(0, EXIT_TIMING));
            if (translationY > DISMISS_DISTANCE_POINTS || velocityY > DISMISS_POINTS_PER_SECOND) {
                scheduleOnRN(onClose);
            }
        });

    const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: openFraction.get() }));
    const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
        transform: [
            { translateY: (1 - openFraction.get()) * panelHeight.get() + dragOffset.get() },
        ],
    }));

    return {
        backdropStyle,
        panelStyle,
        dragGesture,
        measurePanel: (event) => panelHeight.set(event.nativeEvent.layout.height),
    };
}
