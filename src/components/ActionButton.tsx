import { type FC, useState } from 'react';
import { Button } from 'react-native-paper';

import { type ColorName, DISABLED_OPACITY, MIN_TOUCH_SIZE, useAppTheme } from '@/theme/theme';
import { TYPOGRAPHY } from '@/theme/typography';

import { Icon, type LucideIcon } from './Icon';

const VARIANT_COLORS = {
    filled: { background: 'primary', text: 'onPrimary' },
    tonal: { background: 'surfaceVariant', text: 'onSurface' },
    outlined: { background: 'surface', text: 'onSurface' },
    text: { background: 'transparent', text: 'onSurfaceVariant' },
    brand: { background: 'brand', text: 'onBrand' },
    destructive: { background: 'errorContainer', text: 'error' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

export interface ActionButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANT_COLORS;
    icon?: LucideIcon;
    iconSide?: 'leading' | 'trailing';
    accessibilityLabel?: string;
    isCompact?: boolean;
    isLoading?: boolean;
    isDisabled?: boolean;
}

export const ActionButton: FC<ActionButtonProps> = ({
    label,
    onPress,
    variant = 'filled',
    icon,
    iconSide = 'leading',
    accessibilityLabel,
    isCompact,
    isLoading,
    isDisabled,
}) => {
    const { colors, borderRadii } = useAppTheme();
    const [isPressed, setIsPressed] = useState(false);
    const { background, text } = VARIANT_COLORS[variant];
    return (
        <Button
            compact
            mode={variant === 'outlined' ? 'outlined' : 'contained'}
            accessibilityLabel={accessibilityLabel ?? label}
            icon={icon && (() => <Icon icon={icon} color={text} />)}
            loading={isLoading}
            disabled={isDisabled || isLoading}
            maxFontSizeMultiplier={1.4}
            onPress={() => onPress()}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={{
                backgroundColor: colors[background],
                borderRadius: isCompact ? borderRadii.medium : borderRadii.control,
                opacity: isDisabled ? DISABLED_OPACITY : 1,
                transform: [{ scale: isPressed ? 0.97 : 1 }],
            }}
            contentStyle={{
                minHeight: isCompact ? MIN_TOUCH_SIZE : 52,
                paddingHorizontal: 8,
                flexDirection: iconSide === 'trailing' ? 'row-reverse' : 'row',
            }}
            labelStyle={[TYPOGRAPHY.labelLarge, { color: colors[text], flexShrink: 1 }]}
        >
            {label}
        </Button>
    );
};
