import type { FC, PropsWithChildren } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { useAppTheme } from '@/theme/theme';

import { Box } from './Box';

const STROKE_WIDTH = 10;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends PropsWithChildren {
    /** From 0 to 1. */
    fraction: number;
    diameter: number;
}

/** A ring for a FeaturedPanel, with its children centered inside. */
export const ProgressRing: FC<ProgressRingProps> = ({ fraction, diameter, children }) => {
    const { colors } = useAppTheme();
    const radius = (diameter - STROKE_WIDTH) / 2;
    const circumference = 2 * Math.PI * radius;
    const animatedFraction = useAnimatedFraction(Math.min(fraction, 1));
    const animatedProps = useAnimatedProps(() => ({
        strokeDashoffset: circumference * (1 - animatedFraction.get()),
    }));
    const circleProps = {
        cx: diameter / 2,
        cy: diameter / 2,
        r: radius,
        strokeWidth: STROKE_WIDTH,
        fill: 'none',
    };

    return (
        <Box width={diameter} height={diameter} alignItems="center" justifyContent="center">
            <Box aria-hidden position="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
                <Svg width={diameter} height={diameter}>
                    <Circle {...circleProps} stroke={colors.featuredTrack} />
                    {fraction > 0 && (
                        <AnimatedCircle
                            {...circleProps}
                            stroke={colors.brand}
                            strokeLinecap="round"
                            strokeDasharray={circumference}
                            animatedProps={animatedProps}
                        />
                    )}
                </Svg>
            </Box>
            {children}
        </Box>
    );
};
