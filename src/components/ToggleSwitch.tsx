import type { FC } from 'react';
import { Platform } from 'react-native';
import { Switch } from 'react-native-paper';

import { playHaptic } from '@/services/haptics';
import { useAppTheme } from '@/theme/theme';

import { Box } from './Box';

interface ToggleSwitchProps {
    /** What a screen reader announces. */
    label: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

export const ToggleSwitch: FC<ToggleSwitchProps> = ({ label, isOn, onChange }) => {
    const { colors } = useAppTheme();
    const handleChange = (value: boolean): void => {
        playHaptic('selection');
        onChange(value);
    };
    // Outside iOS the native track is thinner than the thumb, so the Box draws a full one.
    return (
        <Box
            borderRadius="round"
            backgroundColor={isOn ? 'primary' : 'outline'}
            padding={Platform.OS === 'ios' ? 'none' : 'xs'}
        >
            <Switch
                // The native switch ignores `aria-label`.
                accessibilityLabel={label}
                value={isOn}
                onValueChange={handleChange}
                hitSlop={12}
                color={colors.onPrimary}
                thumbColor={colors.onPrimary}
                trackColor={{ true: colors.primary, false: colors.outline }}
            />
        </Box>
    );
};
