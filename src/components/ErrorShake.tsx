import { type FC, type PropsWithChildren, useEffect } from 'react';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from 'react-native-reanimated';

import { playHaptic } from '@/services/haptics';

const SHAKE_OFFSETS = [6, -6, 6, 0];

/** Shakes its children and plays the error haptic each time `isInvalid` becomes true. */
export const ErrorShake: FC<PropsWithChildren<{ isInvalid: boolean }>> = ({
    isInvalid,
    children,
}) => {
    const offset = useSharedValue(0);
    const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    useEffect(() => {
        if (!isInvalid) return;
        playHaptic('error');
        offset.set(
            withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 60 }))),
        );
    }, [isInvalid, offset]);

    return <Animated.View style={style}>{children}</Animated.View>;
};
