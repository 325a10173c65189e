import type { FC } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playHaptic } from '@/services/haptics';
import { FONTS } from '@/theme/typography';

import { Box } from './Box';
import { Icon, type LucideIcon } from './Icon';
import { PressableBox } from './PressableBox';
import { Text } from './Text';

// In a narrower window, five enlarged labels touch each other.
const MIN_WINDOW_WIDTH_FOR_SCALING = 360;

interface BottomBarButtonProps {
    icon: LucideIcon;
    label: string;
    onPress: () => void;
    role?: 'tab' | 'button';
    accessibilityLabel?: string;
    badgeCount?: number;
    isSelected?: boolean;
}

export const BottomBarButton: FC<BottomBarButtonProps> = ({
    icon,
    label,
    onPress,
    role = 'button',
    accessibilityLabel = label,
    badgeCount = 0,
    isSelected = false,
}) => {
    const { width } = useWindowDimensions();
    const color = isSelected ? 'onSurface' : 'onSurfaceMuted';
    const indicatorStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isSelected ? 1 : 0, { duration: 180 }),
    }));
    const handlePress = (): void => {
        playHaptic('selection');
        onPress();
    };

    return (
        <PressableBox
            role={role}
            aria-label={accessibilityLabel}
            aria-selected={isSelected}
            onPress={handlePress}
            flexGrow={1}
            flexShrink={1}
            alignItems="center"
            justifyContent="center"
            gap="xxs"
        >
            <Box width={52} height={30} alignItems="center" justifyContent="center">
                <Animated.View style={[StyleSheet.absoluteFill, indicatorStyle]}>
                    <Box flex={1} borderRadius="round" backgroundColor="highlightYellow" />
                </Animated.View>
                <Icon icon={icon} size={22} color={color} strokeWidth={isSelected ? 2.2 : 1.8} />
                {badgeCount > 0 && (
                    <Box
                        position="absolute"
                        top={-3}
                        left={30}
                        minWidth={18}
                        paddingHorizontal="xs"
                        paddingVertical="xxs"
                        borderRadius="round"
                        backgroundColor="accent"
                    >
                        <Text
                            variant="navigationLabel"
                            color="onAccent"
                            fontFamily={FONTS.sansSemiBold}
                            textAlign="center"
                            allowFontScaling={false}
                        >
                            {badgeCount}
                        </Text>
                    </Box>
                )}
            </Box>
            <Text
                variant="navigationLabel"
                color={color}
                fontFamily={isSelected ? FONTS.sansSemiBold : FONTS.sansMedium}
                numberOfLines={1}
                allowFontScaling={width >= MIN_WINDOW_WIDTH_FOR_SCALING}
                maxFontSizeMultiplier={1.2}
            >
                {label}
            </Text>
        </PressableBox>
    );
};
