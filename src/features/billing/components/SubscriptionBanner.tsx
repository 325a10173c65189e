import Hourglass from 'lucide-react-native/icons/hourglass';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineBanner } from '@/components/InlineBanner';

import { describeSubscription } from '../describeSubscription';
import { LapseNotice } from './LapseNotice';
import { SeePlansButton } from './SeePlansButton';
import { useSubscriptionState } from '../hooks/useSubscriptionState';

const WARNING_DAY_COUNT = 3;

/** Warns that the trial is about to end, or explains that access has. Otherwise renders nothing. */
export const SubscriptionBanner: FC = () => {
    const { t } = useTranslation();
    const state = useSubscriptionState();
    const title = describeSubscription(state, 'long');

    if (state.status === 'lapsed') return <LapseNotice title={title} />;
    if (state.status === 'active' || state.remainingDayCount > WARNING_DAY_COUNT) return null;
    return (
        <InlineBanner
            tone="accent"
            icon={Hourglass}
            title={title}
            detail={t('billing.banner.trialDetail')}
            trailing={<SeePlansButton variant="text" />}
        />
    );
};
