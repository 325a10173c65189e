import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { playHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE, SHADOWS } from '@/theme/theme';

import { Box } from './Box';
import { PressableBox } from './PressableBox';
import { Row } from './Row';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
    /** What a screen reader announces for the group. */
    label: string;
    options: { value: Value; label: string; isDisabled?: boolean }[];
    value: Value;
    onChange: (value: Value) => void;
}

/** Segments of equal width that fill the width of the parent. */
export function SegmentedControl<Value extends string>({
    label,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactElement {
    const widthPercent = 100 / options.length;
    const selectedIndex = options.findIndex((option) => option.value === value);
    const leftPercent = useDerivedValue(() =>
        withTiming(selectedIndex * widthPercent, { duration: 180 }),
    );
    const indicatorStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));
    const handleSelect = (selectedValue: Value): void => {
        playHaptic('selection');
        onChange(selectedValue);
    };

    return (
        <Row role="radiogroup" aria-label={label}>
            <Box
                position="absolute"
                top={2}
                bottom={2}
                left={0}
                right={0}
                borderRadius="round"
                backgroundColor="surfaceVariant"
            />
            <Animated.View
                style={[
                    {
                        position: 'absolute',
                        top: 2,
                        bottom: 2,
                        padding: 3,
                        width: `${widthPercent}%`,
                    },
                    indicatorStyle,
                ]}
            >
                <Box
                    flex={1}
                    borderRadius="round"
                    backgroundColor="surfaceRaised"
                    style={SHADOWS.level1}
                />
            </Animated.View>
            {options.map((option) => (
                <PressableBox
                    key={option.value}
                    role="radio"
                    aria-checked={option.value === value}
                    disabled={option.isDisabled}
                    onPress={() => handleSelect(option.value)}
                    flex={1}
                    minHeight={MIN_TOUCH_SIZE}
                    alignItems="center"
                    justifyContent="center"
                >
                    <Text
                        variant="labelMedium"
                        color={option.value === value ? 'onSurface' : 'onSurfaceVariant'}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.2}
                    >
                        {option.label}
                    </Text>
                </PressableBox>
            ))}
        </Row>
    );
}
