import type { FC, PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@/theme/theme';

interface SlidingBarProps extends PropsWithChildren {
    edge: 'top' | 'bottom';
    height: number;
    isVisible: boolean;
}

/** Holds a bar at an edge of the page, and slides it past that edge to hide it. */
export const SlidingBar: FC<SlidingBarProps> = ({ edge, height, isVisible, children }) => {
    const { colors } = useAppTheme();
    const hiddenOffset = edge === 'top' ? -height : height;
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: withTiming(isVisible ? 0 : hiddenOffset, { duration: 200 }) }],
    }));
    return (
        <Animated.View
            aria-hidden={!isVisible}
            style={[
                { position: 'absolute', left: 0, right: 0, height },
                edge === 'top' ? { top: 0, backgroundColor: colors.background } : { bottom: 0 },
                slideStyle,
            ]}
        >
            {children}
        </Animated.View>
    );
};
