import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { FC } from 'react';
import { Platform, Pressable, Text } from 'react-native';

import { formatClockTime } from '@/i18n/formatDate';
import { useAppTheme } from '@/theme/theme';
import { TYPOGRAPHY } from '@/theme/typography';

import type { TimePickerProps } from '../timePicker';

/** The system's time picker: inline wheels on iOS, and a button for the clock dialog on Android. */
export const TimePicker: FC<TimePickerProps> = ({ label, time, onChange }) => {
    const { colors, scheme, borderRadii, spacing } = useAppTheme();
    const pickerProps = {
        mode: 'time',
        value: new Date(`2000-01-01T${time}:00`),
        onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, 'HH:mm')),
    } as const;

    if (Platform.OS === 'ios') {
        return (
            <DateTimePicker
                {...pickerProps}
                accessibilityLabel={label}
                display="spinner"
                themeVariant={scheme}
                style={{ alignSelf: 'center' }}
            />
        );
    }
    return (
        <Pressable
            role="button"
            accessibilityHint={label}
            onPress={() => DateTimePickerAndroid.open(pickerProps)}
            style={({ pressed }) => ({
                alignItems: 'center',
                padding: spacing.xl,
                borderRadius: borderRadii.container,
                backgroundColor: pressed ? colors.outlineVariant : colors.surfaceVariant,
            })}
        >
            <Text
                maxFontSizeMultiplier={1.2}
                style={[TYPOGRAPHY.displayLarge, { color: colors.onSurface }]}
            >
                {formatClockTime(time)}
            </Text>
        </Pressable>
    );
};
