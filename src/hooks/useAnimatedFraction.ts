import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Returns a value that starts at 0 and eases to each new `fraction`, for rings and bars. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
    const animatedFraction = useSharedValue(0);
    useEffect(() => {
        animatedFraction.set(
            withTiming(fraction, { duration: 500, easing: Easing.out(Easing.cubic) }),
        );
    }, [animatedFraction, fraction]);
    return animatedFraction;
}
