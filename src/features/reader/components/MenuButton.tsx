import type { FC } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon, type LucideIcon } from '@/components/Icon';
import { PressableBox } from '@/components/PressableBox';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

// In a narrower window, the menu's seven touch targets leave no room for labels.
const MIN_WINDOW_WIDTH_FOR_LABEL = 360;

export const MenuButton: FC<{ icon: LucideIcon; label: string; onPress: () => void }> = ({
    icon,
    label,
    onPress,
}) => {
    const hasVisibleLabel = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_LABEL;
    return (
        <PressableBox
            aria-label={label}
            onPress={onPress}
            flexGrow={1}
            minWidth={MIN_TOUCH_SIZE}
            height="100%"
            paddingHorizontal="s"
            alignItems="center"
            justifyContent="center"
            gap="xxs"
        >
            <Icon icon={icon} size={hasVisibleLabel ? 18 : 20} color="onFeatured" />
            {hasVisibleLabel && (
                <Text variant="navigationLabel" color="onFeatured" maxFontSizeMultiplier={1.2}>
                    {label}
                </Text>
            )}
        </PressableBox>
    );
};
