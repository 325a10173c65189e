import { type FC, type PropsWithChildren, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    ReduceMotion,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Grade } from '@/services/api/types';

import { SwipeLabel } from './SwipeLabel';
import { getSwipeGrade } from '../../swipe';

const EXIT_DISTANCE = 420;
const EXIT_ROTATION_DEGREES = 4;
const MOVE_TIMING = { duration: 220 };
const REDUCED_MOTION_TIMING = { duration: 120, reduceMotion: ReduceMotion.Never };
const RETURN_SPRING = { damping: 20, stiffness: 220, mass: 1 };

const POSITIONS = {
    front: { offsetX: 0, scale: 1, opacity: 1 },
    back: { offsetX: 0, scale: 0.94, opacity: 1 },
    left: { offsetX: -EXIT_DISTANCE, scale: 1, opacity: 0 },
    right: { offsetX: EXIT_DISTANCE, scale: 1, opacity: 0 },
};

export type CardPosition = keyof typeof POSITIONS;

interface SwipeableCardProps extends PropsWithChildren {
    initialPosition: CardPosition;
    position: CardPosition;
    /** Without it the card cannot be dragged. */
    onSwipe?: (grade: Grade) => void;
}

/** Moves its children to `position`, and lets a horizontal drag grade them. */
export const SwipeableCard: FC<SwipeableCardProps> = ({
    initialPosition,
    position,
    onSwipe,
    children,
}) => {
    const isMotionReduced = useReducedMotion();
    const initialValues = POSITIONS[isMotionReduced ? 'front' : initialPosition];
    const offsetX = useSharedValue(initialValues.offsetX);
    const scale = useSharedValue(initialValues.scale);
    const opacity = useSharedValue(POSITIONS[initialPosition].opacity);
    const dragDistance = useSharedValue(0);

    useEffect(() => {
        const target = POSITIONS[position];
        dragDistance.set(withTiming(0, MOVE_TIMING));
        if (isMotionReduced) {
            opacity.set(withTiming(target.opacity, REDUCED_MOTION_TIMING));
            offsetX.set(0);
            return;
        }
        opacity.set(withTiming(target.opacity, MOVE_TIMING));
        offsetX.set(withTiming(target.offsetX, MOVE_TIMING));
        scale.set(withTiming(target.scale, MOVE_TIMING));
    }, [dragDistance, isMotionReduced, offsetX, opacity, position, scale]);

    const panGesture = Gesture.Pan()
        .withTestId('cardSwipe')
        .enabled(onSwipe !== undefined)
        .activeOffsetX([-16, 16])
        .failOffsetY([-16, 16])
        .onUpdate(({ translationX }) => {
            offsetX.set(translationX);
            dragDistance.set(translationX);
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
            const grade = getSwipeGrade(translationX, velocityX);
            if (isCompleted && grade && onSwipe) {
                scheduleOnRN(onSwipe, grade);
            } else {
                offsetX.set(withSpring(0, RETURN_SPRING));
                dragDistance.set(withTiming(0, MOVE_TIMING));
            }
        });

    const animatedStyle = useAnimatedStyle(() => ({
        opacity: opacity.get(),
        transform: [
            { translateX: offsetX.get() },
            { rotate: `${(offsetX.get() / EXIT_DISTANCE) * EXIT_ROTATION_DEGREES}deg` },
            { scale: scale.get() },
        ],
    }));
    const isCurrent = position === 'front';

    return (
        <GestureDetector gesture={panGesture} touchAction="pan-y">
            <Animated.View
                aria-hidden={!isCurrent}
                style={[
                    StyleSheet.absoluteFill,
                    { pointerEvents: isCurrent ? 'auto' : 'none' },
                    animatedStyle,
                ]}
            >
                {children}
                <SwipeLabel grade="again" dragDistance={dragDistance} />
                <SwipeLabel grade="good" dragDistance={dragDistance} />
            </Animated.View>
        </GestureDetector>
    );
};
