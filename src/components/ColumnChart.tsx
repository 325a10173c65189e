import type { FC } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { useAppTheme } from '@/theme/theme';
import { FONTS } from '@/theme/typography';

import { Box } from './Box';
import { Row } from './Row';
import { Text } from './Text';

const MIN_BAR_HEIGHT = 4;
const LABELS_HEIGHT = 40;

export interface ChartColumn {
    label: string;
    value: number;
    /** What a screen reader announces, such as "Friday, 12 cards". */
    accessibilityLabel: string;
    isEmphasized?: boolean;
    isValueHidden?: boolean;
}

interface ColumnChartProps {
    columns: ChartColumn[];
    maxBarHeight?: number;
}

export const ColumnChart: FC<ColumnChartProps> = ({ columns, maxBarHeight = 104 }) => {
    const maxValue = Math.max(1, ...columns.map((column) => column.value));
    return (
        <Row alignItems="flex-end" minHeight={maxBarHeight + LABELS_HEIGHT}>
            {columns.map((column, index) => (
                <ChartBar
                    key={index}
                    column={column}
                    fraction={column.value / maxValue}
                    maxHeight={maxBarHeight}
                />
            ))}
        </Row>
    );
};

const ChartBar: FC<{ column: ChartColumn; fraction: number; maxHeight: number }> = ({
    column,
    fraction,
    maxHeight,
}) => {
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
