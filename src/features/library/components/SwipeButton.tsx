import type { FC } from 'react';

import { Icon } from '@/components/Icon';
import { PressableBox } from '@/components/PressableBox';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/theme';

import type { ItemAction } from '../hooks/useItemActions';

export const SWIPE_BUTTON_WIDTH = 68;

const ACTION_COLORS = {
    archive: { background: 'primary', content: 'onPrimary' },
    later: { background: 'accentContainer', content: 'accent' },
    favorite: { background: 'accentContainer', content: 'accent' },
    delete: { background: 'errorContainer', content: 'error' },
} satisfies Record<string, Record<string, ColorName>>;

export type SwipeActionName = keyof typeof ACTION_COLORS;

export const SwipeButton: FC<ItemAction & { name: SwipeActionName }> = ({
    name,
    icon,
    label,
    shortLabel = label,
    onPress,
}) => {
    const { background, content } = ACTION_COLORS[name];
    return (
        <PressableBox
            onPress={() => onPress()}
            width={SWIPE_BUTTON_WIDTH}
            backgroundColor={background}
            alignItems="center"
            justifyContent="center"
            gap="xs"
        >
            <Icon icon={icon} color={content} />
            <Text
                variant="labelSmall"
                color={content}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
            >
                {shortLabel}
            </Text>
        </PressableBox>
    );
};
