import { type BoxProps, createBox } from '@shopify/restyle';
import { type FC, type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, type Theme, useAppTheme } from '@/theme/theme';

const ThemedPressable = createBox<Theme, PressableProps>(Pressable);

export interface PressableBoxProps
    extends
        BoxProps<Theme>,
        Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
    /** How a press shows: controls and cards shrink, and rows fill. */
    feedback?: 'scale' | 'fill';
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

/** A button with the layout props of Box. */
export const PressableBox: FC<PressableBoxProps> = ({ feedback = 'scale', style, ...props }) => {
    const { colors } = useAppTheme();
    const [isPressed, setIsPressed] = useState(false);
    const pressedStyle =
        feedback === 'fill'
            ? { backgroundColor: colors.surfaceVariant }
            : { opacity: 0.8, transform: [{ scale: 0.97 }] };
    return (
        <ThemedPressable
            role="button"
            {...props}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={[
                style,
                isPressed && pressedStyle,
                props.disabled && { opacity: DISABLED_OPACITY },
            ]}
        />
    );
};
