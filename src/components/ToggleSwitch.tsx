import type { FC } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { playHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE, useAppTheme } from '@/theme/theme';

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
    return (
        <Box minHeight={MIN_TOUCH_SIZE} justifyContent="center">
            {/* A native switch ignores hitSlop, so this takes the presses around it. */}
            <Pressable
                aria-hidden
                tabIndex={-1}
                style={StyleSheet.absoluteFill}
                onPress={() => handleChange(!isOn)}
            />
            {/* Outside iOS the native track is thinner than the thumb, so this draws a full one. */}
            <Box
                borderRadius="round"
                backgroundColor={isOn ? 'primary' : 'outline'}
                padding={Platform.OS === 'ios' ? 'none' : 'xs'}
                style={styles.track}
            >
                <Switch
                    // The native switch ignores `aria-label`.
                    accessibilityLabel={label}
                    value={isOn}
                    onValueChange={handleChange}
                    color={colors.onPrimary}
                    thumbColor={colors.onPrimary}
                    trackColor={{ true: colors.primary, false: colors.outline }}
                />
            </Box>
        </Box>
    );
};

// react-native-web supports 'box-none' only in a style sheet.
const styles = StyleSheet.create({ track: { pointerEvents: 'box-none' } });
