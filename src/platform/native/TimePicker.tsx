import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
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
        // Hermes and the system disagree on the past offsets of zones such as Europe/Istanbul.
        timeZoneName: 'UTC',
        value: new Date(`2000-01-01T${time}:00Z`),
        onValueChange: (_event: unknown, date: Date) => onChange(formatUtcTime(date)),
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

/** Returns the "HH:mm" of `date` in UTC. */
function formatUtcTime(date: Date): string {
    return date.toISOString().slice(11, 16);
}
