import Plus from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { FAB } from 'react-native-paper';

import { Icon } from '@/components/Icon';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { SHADOWS, useAppTheme } from '@/theme/theme';

/** The padding that lets the last row of a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 72;

export const AddButton: FC<{ onPress: () => void }> = ({ onPress }) => {
    const { t } = useTranslation();
    const { colors, spacing, borderRadii } = useAppTheme();
    const bottom = useBottomPadding();
    return (
        <FAB
            mode="flat"
            icon={() => <Icon icon={Plus} size={24} color="onPrimary" strokeWidth={2.2} />}
            accessibilityLabel={t('library.add.title')}
            onPress={() => onPress()}
            style={[
                SHADOWS.level3,
                {
                    position: 'absolute',
                    right: spacing.xl,
                    bottom,
                    borderRadius: borderRadii.round,
                    backgroundColor: colors.primary,
                },
            ]}
        />
    );
};
