import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { OptionCard } from '@/components/OptionCard';
import { Text } from '@/components/Text';
import type { Plan } from '@/platform/billing';

import { formatPrice, getMonthlyPrice } from '../planPrices';

interface PlanOptionProps {
    plan: Plan;
    discountPercent: number;
    isSelected: boolean;
    onSelect: () => void;
}

export const PlanOption: FC<PlanOptionProps> = ({ plan, discountPercent, ...cardProps }) => {
    const { t } = useTranslation();
    const monthlyPrice = formatPrice(getMonthlyPrice(plan), plan.currencyCode);
    return (
        <OptionCard
            {...cardProps}
            title={t(`billing.plans.${plan.period}.title`)}
            detail={t(`billing.plans.${plan.period}.detail`, { monthlyPrice })}
            badge={
                discountPercent > 0 ? t('billing.plans.discount', { discountPercent }) : undefined
            }
            trailing={
                <Box alignItems="flex-end">
                    <Text variant="titleMedium" maxFontSizeMultiplier={1.4}>
                        {formatPrice(plan.price, plan.currencyCode)}
                    </Text>
                    <Text variant="labelSmall" color="onSurfaceMuted" maxFontSizeMultiplier={1.4}>
                        {t(`billing.plans.${plan.period}.period`)}
                    </Text>
                </Box>
            }
        />
    );
};
