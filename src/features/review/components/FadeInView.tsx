import { type FC, type PropsWithChildren, useEffect } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

export const FadeInView: FC<PropsWithChildren> = ({ children }) => {
    const opacity = useSharedValue(0);
    useEffect(() => opacity.set(withTiming(1, { duration: 180 })), [opacity]);
    return <Animated.View style={{ opacity }}>{children}</Animated.View>;
};
