import Plus from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { PressableBox } from '@/components/PressableBox';
import { useToastStore } from '@/components/toast';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { SHADOWS, useAppTheme } from '@/theme/theme';

/** The padding that lets the last row of a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 72;

/** The floating button, which moves above a toast. Paper's FAB logs an animation error on iOS. */
export const AddButton: FC<{ onPress: () => void }> = ({ onPress }) => {
    const { t } = useTranslation();
    const { spacing } = useAppTheme();
    const bottom = useBottomPadding();
    const toastHeight = useToastStore((state) => state.height);
    const offset = toastHeight > 0 ? toastHeight + spacing.s : 0;
    const offsetStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: withTiming(-offset, { duration: 200 }) }],
    }));

    return (
        <Animated.View style={[{ position: 'absolute', right: spacing.xl, bottom }, offsetStyle]}>
            <PressableBox
                aria-label={t('library.add.title')}
                onPress={() => onPress()}
                width={56}
                height={56}
                borderRadius="round"
                backgroundColor="primary"
                alignItems="center"
                justifyContent="center"
                style={SHADOWS.level3}
            >
                <Icon icon={Plus} size={24} color="onPrimary" strokeWidth={2.2} />
            </PressableBox>
        </Animated.View>
    );
};
