import type { FC } from 'react';

import { useAppTheme } from '@/theme/theme';
import { TYPOGRAPHY } from '@/theme/typography';

import type { TimePickerProps } from '../timePicker';

export const TimePicker: FC<TimePickerProps> = ({ label, time, onChange }) => {
    const { colors, scheme, borderRadii, spacing } = useAppTheme();
    return (
        <input
            type="time"
            required
            aria-label={label}
            value={time}
            // target.value is empty while the hour or the minute is cleared.
            onChange={({ target }) => target.value && onChange(target.value)}
            style={{
                padding: spacing.l,
                border: 'none',
                borderRadius: borderRadii.container,
                backgroundColor: colors.surfaceVariant,
                color: colors.onSurface,
                colorScheme: scheme,
                fontFamily: TYPOGRAPHY.displayLarge.fontFamily,
                fontSize: TYPOGRAPHY.headline.fontSize,
                textAlign: 'center',
            }}
        />
    );
};
