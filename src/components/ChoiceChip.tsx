import type { FC } from 'react';
import { Chip } from 'react-native-paper';

import { playHaptic } from '@/services/haptics';
import { type ColorName, useAppTheme } from '@/theme/theme';
import { TYPOGRAPHY } from '@/theme/typography';

import { Icon, type LucideIcon } from './Icon';

const VARIANT_COLORS = {
    plain: { background: 'surfaceVariant', text: 'onSurfaceVariant', border: 'transparent' },
    selected: { background: 'primary', text: 'onPrimary', border: 'transparent' },
    suggested: { background: 'transparent', text: 'accent', border: 'accent' },
} satisfies Record<string, Record<string, ColorName>>;

interface ChoiceChipProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANT_COLORS;
    icon?: LucideIcon;
    accessibilityLabel?: string;
}

/** A chip that is 32 points high, with a 44-point touch target. */
export const ChoiceChip: FC<ChoiceChipProps> = ({
    label,
    onPress,
    variant = 'plain',
    icon,
    accessibilityLabel,
}) => {
    const { colors, borderRadii, spacing } = useAppTheme();
    const { background, text, border } = VARIANT_COLORS[variant];
    const handlePress = (): void => {
        playHaptic('selection');
        onPress();
    };

    return (
        <Chip
            accessibilityLabel={accessibilityLabel}
            selected={variant === 'selected'}
            showSelectedCheck={false}
            icon={icon && (() => <Icon icon={icon} size={14} color={text} />)}
            hitSlop={7}
            maxFontSizeMultiplier={1.6}
            onPress={handlePress}
            style={{
                maxWidth: '100%',
                backgroundColor: colors[background],
                borderRadius: borderRadii.round,
                borderWidth: 1,
                borderStyle: 'dashed',
                borderColor: colors[border],
            }}
            textStyle={[
                TYPOGRAPHY.labelMedium,
                {
                    flexShrink: 1,
                    minWidth: spacing.s,
                    textAlign: 'center',
                    color: colors[text],
                    marginVertical: 6,
                    marginLeft: icon ? spacing.xs : spacing.m,
                    marginRight: spacing.m,
                },
            ]}
        >
            {label}
        </Chip>
    );
};
