import Plus from 'lucide-react-native/icons/plus';
import type { FC, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FAB } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { useToastStore } from '@/components/toast';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { SHADOWS, useAppTheme } from '@/theme/theme';

/** The padding that lets the last row of a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 72;

/** The floating button, which moves above a toast. */
export const AddButton: FC<{ onPress: () => void }> = ({ onPress }) => {
    const { t } = useTranslation();
    const { colors, spacing, borderRadii } = useAppTheme();
    const bottom = useBottomPadding();
    const toastHeight = useToastStore((state) => state.height);
    const offset = toastHeight > 0 ? toastHeight + spacing.s : 0;
    const offsetStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: withTiming(-offset, { duration: 200 }) }],
    }));

    return (
        <Animated.View style={[{ position: 'absolute', right: spacing.xl, bottom }, offsetStyle]}>
            <FAB
                mode="flat"
                icon={renderIcon}
                accessibilityLabel={t('library.add.title')}
                onPress={() => onPress()}
                style={[
                    SHADOWS.level3,
                    { borderRadius: borderRadii.round, backgroundColor: colors.primary },
                ]}
            />
        </Animated.View>
    );
};

/** FAB animates whenever its `icon` changes identity, so this is not an inline function. */
function renderIcon(): ReactElement {
    return <Icon icon={Plus} size={24} color="onPrimary" strokeWidth={2.2} />;
}
