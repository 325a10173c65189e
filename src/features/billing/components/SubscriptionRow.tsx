import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';

import { describeSubscription } from '../describeSubscription';
import { useSubscriptionState } from '../hooks/useSubscriptionState';

export const SubscriptionRow: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const state = useSubscriptionState();
    return (
        <ListRow
            icon={CreditCard}
            label={t('billing.subscription')}
            value={describeSubscription(state, 'short')}
            onPress={() => navigation.navigate('Paywall')}
        />
    );
};
