import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/components/haptics';
import {
    SWIPE_THRESHOLD,
    SwipeBackground,
    type SwipeAction,
} from '@/features/inbox/components/SwipeBackground';

const ACTIVATION_DISTANCE = 12;
/** The system's back gesture starts in this strip. */
const BACK_GESTURE_WIDTH = 24;
const SLIDE_ANIMATION = { duration: 180 };

interface SwipeableRowProps {
    /** A change returns the row to its resting position: the list reuses rows for other items. */
    resetKey: string;
    rightSwipe: SwipeAction | null;
    /** The row slides off the screen before this runs. */
    leftSwipe: SwipeAction;
    children: (isSwiping: boolean) => ReactNode;
}

function isBeyondThreshold(offset: number): boolean {
    'worklet';
    return Math.abs(offset) >= SWIPE_THRESHOLD;
}

/** Runs an action when released beyond the threshold. Unlike `Swipeable`, it never stays open. */
export function SwipeableRow({
    resetKey,
    rightSwipe,
    leftSwipe,
    children,
}: SwipeableRowProps): ReactElement {
    const { width } = useWindowDimensions();
    const [direction, setDirection] = useRecyclingState<'left' | 'right' | null>(null, [resetKey]);
    const offset = useSharedValue(0);
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offset.get() }],
    }));
    const maxOffset = rightSwipe ? width : 0;
    const onRightSwipe = rightSwipe?.onSwipe;
    const onLeftSwipe = leftSwipe.onSwipe;

    useLayoutEffect(() => offset.set(0), [resetKey, offset]);

    const panGesture = Gesture.Pan()
        .withTestId(resetKey)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .hitSlop({ left: -BACK_GESTURE_WIDTH })
        .onUpdate(({ translationX }) => {
            const previousOffset = offset.get();
            const nextOffset = Math.min(translationX, maxOffset);
            offset.set(nextOffset);

            if (Math.sign(nextOffset) !== Math.sign(previousOffset)) {
                scheduleOnRN(setDirection, nextOffset > 0 ? 'right' : 'left');
            }
            if (isBeyondThreshold(nextOffset) !== isBeyondThreshold(previousOffset)) {
                scheduleOnRN(playHaptic, 'impact');
            }
        })
        .onEnd((_event, isReleased) => {
            const isTriggered = isReleased && isBeyondThreshold(offset.get());
            const isLeftSwipe = offset.get() < 0;
            const onSwipe = isLeftSwipe ? onLeftSwipe : onRightSwipe;
            const finalOffset = isTriggered && isLeftSwipe ? -width : 0;

            offset.set(
                withTiming(finalOffset, SLIDE_ANIMATION, (isFinished) => {
                    if (isFinished && finalOffset === 0) scheduleOnRN(setDirection, null);
                    if (isTriggered && onSwipe) scheduleOnRN(onSwipe);
                }),
            );
        });

    const action = direction === 'right' ? rightSwipe : leftSwipe;

    return (
        <GestureDetector gesture={panGesture} touchAction="pan-y">
            <View collapsable={false}>
                {direction && action && <SwipeBackground action={action} direction={direction} />}
                <Animated.View style={slideStyle}>{children(direction !== null)}</Animated.View>
            </View>
        </GestureDetector>
    );
}
