import type { FC } from 'react';

import { type ColorName, MIN_TOUCH_SIZE } from '@/theme/theme';

import { Icon, type LucideIcon } from './Icon';
import { PressableBox } from './PressableBox';

interface IconButtonProps {
    icon: LucideIcon;
    /** What a screen reader announces. */
    label: string;
    onPress: () => void;
    color?: ColorName;
    backgroundColor?: ColorName;
    iconSize?: number;
    isFilled?: boolean;
    isDisabled?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({
    icon,
    label,
    onPress,
    color,
    backgroundColor,
    iconSize,
    isFilled,
    isDisabled,
}) => (
    <PressableBox
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        width={MIN_TOUCH_SIZE}
        height={MIN_TOUCH_SIZE}
        borderRadius="round"
        backgroundColor={backgroundColor}
        alignItems="center"
        justifyContent="center"
    >
        <Icon icon={icon} size={iconSize} color={color} isFilled={isFilled} />
    </PressableBox>
);
