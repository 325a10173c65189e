import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/StatusView';

export const SubscriptionRequiredView: FC<{ onOpenPaywall?: () => void }> = ({ onOpenPaywall }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const handleOpenPaywall = (): void => {
        onOpenPaywall?.();
        navigation.navigate('Paywall');
    };
    return (
        <StatusView
            icon={Sparkles}
            title={t('search.lapsed.title')}
            message={t('search.lapsed.message')}
            actions={[{ label: t('search.lapsed.action'), onPress: handleOpenPaywall }]}
        />
    );
};
