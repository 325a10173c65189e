import { type FC, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
    withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { playHaptic } from '@/services/haptics';

import { SWIPE_BUTTON_WIDTH } from './SwipeButton';
import { closeSwipedRow, openSwipedRow, useSwipedRowStore } from '../stores/swipedRowStore';

const OPEN_OFFSET = 2 * SWIPE_BUTTON_WIDTH;
const ACTIVATION_DISTANCE = 12;
// A release settles where the row would be after this time at its current velocity.
const PROJECTION_SECONDS = 0.1;
const SPRING = { damping: 20, stiffness: 220, mass: 0.6, overshootClamping: true };

interface SwipeRowProps {
    /** Identifies the content. When a recycled cell gets another, it closes without animation. */
    rowKey: string;
    /** Two SwipeButtons each. */
    leading: ReactNode;
    trailing: ReactNode;
    /** While `isSwiped`, the content must ignore presses: a browser ends a drag with a click. */
    children: (isSwiped: boolean) => ReactNode;
}

/**
 * Reveals buttons on both sides of a row. ReanimatedSwipeable does not fit: its invisible trailing
 * layer covers the leading buttons, and it mounts the buttons of every row.
 */
export const SwipeRow: FC<SwipeRowProps> = ({ rowKey, leading, trailing, children }) => {
    const offset = useSharedValue(0);
    const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
    const isOpen = useSwipedRowStore((state) => state.rowKey === rowKey);
    // The buttons stay mounted until the closing animation ends.
    const [buttonsRowKey, setButtonsRowKey] = useState<string | null>(null);
    const hasButtons = buttonsRowKey === rowKey;
    if (isOpen && !hasButtons) setButtonsRowKey(rowKey);

    useLayoutEffect(() => offset.set(0), [offset, rowKey]);
    useEffect(() => {
        if (isOpen || !hasButtons) return;
        offset.set(
            withSpring(0, SPRING, (isFinished) => {
                if (isFinished) scheduleOnRN(setButtonsRowKey, null);
            }),
        );
    }, [hasButtons, isOpen, offset]);

    const gesture = Gesture.Pan()
        .withTestId(`swipe-${rowKey}`)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(openSwipedRow, rowKey))
        .onChange(({ changeX }) =>
            offset.set(clamp(offset.get() + changeX, -OPEN_OFFSET, OPEN_OFFSET)),
        )
        .onEnd(({ velocityX }) => {
            const direction = Math.sign(offset.get());
            const distance = direction * (offset.get() + velocityX * PROJECTION_SECONDS);
            if (distance > OPEN_OFFSET / 2) {
                offset.set(withSpring(direction * OPEN_OFFSET, SPRING));
                scheduleOnRN(playHaptic, 'impact');
            } else {
                scheduleOnRN(closeSwipedRow);
            }
        });

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <Box overflow="hidden" collapsable={false}>
                {hasButtons && (
                    <Row alignItems="stretch" style={StyleSheet.absoluteFill}>
                        {leading}
                        <Box flex={1} />
                        {trailing}
                    </Row>
                )}
                <Animated.View style={style}>
                    <Box backgroundColor={hasButtons ? 'surface' : 'background'}>
                        {children(hasButtons)}
                    </Box>
                    {hasButtons && (
                        <Pressable
                            aria-hidden
                            tabIndex={-1}
                            style={StyleSheet.absoluteFill}
                            onPress={closeSwipedRow}
                        />
                    )}
                </Animated.View>
            </Box>
        </GestureDetector>
    );
};
