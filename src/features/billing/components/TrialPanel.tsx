import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { FeaturedPanel } from '@/components/FeaturedPanel';
import { ProgressLine } from '@/components/ProgressLine';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useNewsletterInbox } from '@/features/newsletters/hooks/useNewsletterInbox';

import { SeePlansButton } from './SeePlansButton';
import { useSubscriptionState } from '../hooks/useSubscriptionState';

/** The remaining days of the trial, or what has paused since. A subscriber sees nothing. */
export const TrialPanel: FC = () => {
    const { t } = useTranslation();
    const state = useSubscriptionState();
    const heldCount = useNewsletterInbox().data?.heldCount ?? 0;
    if (state.status === 'active') return null;

    const isTrial = state.status === 'trial';
    return (
        <FeaturedPanel gap="l">
            <Row justifyContent="space-between" flexWrap="wrap" gap="m">
                <Box gap="xs" flexShrink={1}>
                    <Text variant="overline" color="brand">
                        {isTrial
                            ? t('billing.panel.trial')
                            : t(`billing.panel.${state.endedPeriod}Ended`)}
                    </Text>
                    <Text variant="titleLarge" color="onFeatured">
                        {isTrial
                            ? t('billing.panel.remainingDays', { count: state.remainingDayCount })
                            : t('billing.panel.paused')}
                    </Text>
                </Box>
                <SeePlansButton variant="brand" />
            </Row>
            {isTrial && <ProgressLine isOnFeatured fraction={state.elapsedFraction} />}
            {heldCount > 0 && (
                <Text variant="bodySmall" color="onFeaturedMuted">
                    {t('billing.heldNewsletters', { count: heldCount })}
                </Text>
            )}
        </FeaturedPanel>
    );
};
