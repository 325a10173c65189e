import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { InlineBanner } from '@/components/InlineBanner';
import { showToast } from '@/components/toast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { playHaptic } from '@/services/haptics';

import { CheckoutNotice } from '../components/CheckoutNotice';
import { PaywallLayout } from '../components/PaywallLayout';
import { PlanForm } from '../components/PlanForm';
import { PlansPlaceholder } from '../components/PlansPlaceholder';
import { RestoreButton } from '../components/RestoreButton';
import { type CheckoutOutcome, type CheckoutRequest, useCheckout } from '../hooks/useCheckout';
import { usePlans } from '../hooks/usePlans';
import { useSubscriptionState } from '../hooks/useSubscriptionState';

export const PaywallScreen: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const state = useSubscriptionState();
    const isOnline = useIsOnline();
    const plans = usePlans();
    const checkout = useCheckout();
    const pendingAction = checkout.isPending ? checkout.variables.action : null;
    const isDisabled = checkout.isPending || !isOnline;

    const closeIfSubscribed = (outcome: CheckoutOutcome): void => {
        if (outcome !== 'subscribed') return;
        playHaptic('success');
        showToast({ message: t('billing.subscribed'), icon: BadgeCheck });
        navigation.goBack();
    };
    const startCheckout = (request: CheckoutRequest): void =>
        checkout.mutate(request, { onSuccess: closeIfSubscribed });

    if (state.status === 'active') {
        return (
            <PaywallLayout state={state} barAction={null}>
                <InlineBanner
                    icon={BadgeCheck}
                    title={t('billing.active.title')}
                    detail={t('billing.active.detail')}
                />
                <ActionButton label={t('common.done')} onPress={navigation.goBack} />
            </PaywallLayout>
        );
    }

    const restoreButton = plans.data && (
        <RestoreButton
            isRestoring={pendingAction === 'restore'}
            isDisabled={isDisabled}
            onPress={() => startCheckout({ action: 'restore' })}
        />
    );
    return (
        <PaywallLayout state={state} barAction={restoreButton}>
            <CheckoutNotice isOnline={isOnline} outcome={checkout.data} error={checkout.error} />
            {plans.data ? (
                <PlanForm
                    plans={plans.data}
                    isPurchasing={pendingAction === 'purchase'}
                    isDisabled={isDisabled}
                    onSubscribe={(planId) => startCheckout({ action: 'purchase', planId })}
                />
            ) : (
                <PlansPlaceholder error={plans.error} onRetry={plans.refetch} />
            )}
        </PaywallLayout>
    );
};
