import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, type ActionButtonProps } from '@/components/ActionButton';

export const SeePlansButton: FC<Pick<ActionButtonProps, 'variant'>> = ({ variant }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ActionButton
            isCompact
            variant={variant}
            label={t('billing.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
        />
    );
};
