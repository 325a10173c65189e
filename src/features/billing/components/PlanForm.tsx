import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import type { Plan } from '@/platform/billing';

import { getDiscountPercent } from '../planPrices';
import { PlanOption } from './PlanOption';

interface PlanFormProps {
    /** The first is preselected. */
    plans: [Plan, ...Plan[]];
    isPurchasing: boolean;
    isDisabled: boolean;
    onSubscribe: (planId: string) => void;
}

export const PlanForm: FC<PlanFormProps> = ({ plans, isPurchasing, isDisabled, onSubscribe }) => {
    const { t } = useTranslation();
    const [selectedPlanId, setSelectedPlanId] = useState(plans[0].id);
    return (
        <Box gap="m">
            <Box role="radiogroup" aria-label={t('billing.plans.label')} gap="s" paddingBottom="xs">
                {plans.map((plan) => (
                    <PlanOption
                        key={plan.id}
                        plan={plan}
                        discountPercent={getDiscountPercent(plan, plans)}
                        isSelected={plan.id === selectedPlanId}
                        onSelect={() => setSelectedPlanId(plan.id)}
                    />
                ))}
            </Box>
            <ActionButton
                label={t('billing.subscribe')}
                isLoading={isPurchasing}
                isDisabled={isDisabled && !isPurchasing}
                onPress={() => onSubscribe(selectedPlanId)}
            />
            <Text variant="bodySmall" color="onSurfaceVariant" textAlign="center">
                {t('billing.renewalNote')}
            </Text>
        </Box>
    );
};
