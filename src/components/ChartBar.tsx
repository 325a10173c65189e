import type { FC } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { useAppTheme } from '@/theme/theme';
import { FONTS } from '@/theme/typography';

import { Box } from './Box';
import { Text } from './Text';

const MIN_BAR_HEIGHT = 4;

export interface ChartColumn {
    label: string;
    value: number;
    /** What a screen reader announces, such as "Friday, 12 cards". */
    accessibilityLabel: string;
    isEmphasized?: boolean;
    isValueHidden?: boolean;
}

interface ChartBarProps {
    column: ChartColumn;
    /** The height of the bar as a fraction of `maxHeight`. */
    fraction: number;
    maxHeight: number;
}

export const ChartBar: FC<ChartBarProps> = ({ column, fraction, maxHeight }) => {
    const { colors } = useAppTheme();
    const animatedFraction = useAnimatedFraction(fraction);
    const heightStyle = useAnimatedStyle(() => ({
        height: Math.max(MIN_BAR_HEIGHT, animatedFraction.get() * maxHeight),
    }));
    const textProps = {
        variant: 'labelSmall',
        color: column.isEmphasized ? 'onSurface' : 'onSurfaceMuted',
        fontFamily: column.isEmphasized ? FONTS.sansSemiBold : FONTS.sansMedium,
        maxFontSizeMultiplier: 1.2,
    } as const;
    const backgroundColor = column.isEmphasized ? colors.accent : colors.chartMuted;

    return (
        <Box
            accessible
            role="img"
            aria-label={column.accessibilityLabel}
            flex={1}
            alignItems="center"
            gap="xs"
        >
            {!column.isValueHidden && <Text {...textProps}>{column.value}</Text>}
            <Animated.View style={[{ width: 20, borderRadius: 6, backgroundColor }, heightStyle]} />
            <Text {...textProps} numberOfLines={1}>
                {column.label}
            </Text>
        </Box>
    );
};
