import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import type { LucideIcon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, useAppTheme } from '@/theme/theme';

interface SliderFieldProps {
    label: string;
    value: number;
    min: number;
    max: number;
    step?: number;
    decreaseIcon?: LucideIcon;
    increaseIcon?: LucideIcon;
    formatValue?: (value: number) => string;
    /** Called for each step while the thumb is dragged. */
    onDrag?: (value: number) => void;
    /** Called when the thumb is released or a button is pressed. */
    onCommit: (value: number) => void;
}

/** A labeled slider between two buttons that move it by one step. */
export const SliderField: FC<SliderFieldProps> = ({
    label,
    value,
    min,
    max,
    step = 1,
    decreaseIcon = Minus,
    increaseIcon = Plus,
    formatValue = String,
    onDrag,
    onCommit,
}) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [draggedValue, setDraggedValue] = useState<number | null>(null);
    const handleDrag = (nextValue: number): void => {
        // The slider also reports the changes of its own `value` prop.
        if (draggedValue === null) return;
        setDraggedValue(nextValue);
        onDrag?.(nextValue);
    };
    const handleCommit = (nextValue: number): void => {
        setDraggedValue(null);
        onCommit(Math.min(max, Math.max(min, nextValue)));
    };

    return (
        <Box gap="s">
            <Row justifyContent="space-between">
                <SectionLabel>{label}</SectionLabel>
                <Text variant="labelSmall" color="onSurfaceMuted" aria-live="polite">
                    {formatValue(draggedValue ?? value)}
                </Text>
            </Row>
            <Row padding="xs" borderRadius="control" backgroundColor="surfaceVariant">
                <IconButton
                    icon={decreaseIcon}
                    label={t('common.decrease', { label })}
                    isDisabled={value <= min}
                    onPress={() => handleCommit(value - step)}
                />
                <Slider
                    accessibilityLabel={label}
                    value={value}
                    minimumValue={min}
                    maximumValue={max}
                    step={step}
                    minimumTrackTintColor={colors.primary}
                    maximumTrackTintColor={colors.outline}
                    thumbTintColor={colors.primary}
                    onSlidingStart={setDraggedValue}
                    onValueChange={handleDrag}
                    onSlidingComplete={handleCommit}
                    style={{ flex: 1, height: MIN_TOUCH_SIZE }}
                />
                <IconButton
                    icon={increaseIcon}
                    label={t('common.increase', { label })}
                    isDisabled={value >= max}
                    onPress={() => handleCommit(value + step)}
                />
            </Row>
        </Box>
    );
};
