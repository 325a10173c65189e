import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableBox } from '@/components/PressableBox';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

interface RestoreButtonProps {
    isRestoring: boolean;
    isDisabled: boolean;
    onPress: () => void;
}

export const RestoreButton: FC<RestoreButtonProps> = ({ isRestoring, isDisabled, onPress }) => {
    const { t } = useTranslation();
    return (
        <PressableBox
            disabled={isDisabled}
            onPress={onPress}
            minHeight={MIN_TOUCH_SIZE}
            paddingHorizontal="xs"
            justifyContent="center"
        >
            <Text variant="labelMedium" color="onFeatured">
                {isRestoring ? t('billing.restoring') : t('billing.restore')}
            </Text>
        </PressableBox>
    );
};
