import type { FC } from 'react';

import { Icon, type LucideIcon } from '@/components/Icon';
import { PressableBox } from '@/components/PressableBox';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

export const MenuButton: FC<{ icon: LucideIcon; label: string; onPress: () => void }> = ({
    icon,
    label,
    onPress,
}) => (
    <PressableBox
        onPress={onPress}
        flexGrow={1}
        minWidth={MIN_TOUCH_SIZE}
        height="100%"
        paddingHorizontal="s"
        alignItems="center"
        justifyContent="center"
        gap="xxs"
    >
        <Icon icon={icon} size={18} color="onFeatured" />
        <Text variant="navigationLabel" color="onFeatured" maxFontSizeMultiplier={1.2}>
            {label}
        </Text>
    </PressableBox>
);
