import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineBanner } from '@/components/InlineBanner';

import { describeCheckoutError } from '../describeCheckoutError';
import type { CheckoutOutcome } from '../hooks/useCheckout';

const NOTICE_ICONS = { offline: WifiOff, pending: Clock, cancelled: Info, nothingToRestore: Info };

interface CheckoutNoticeProps {
    isOnline: boolean;
    outcome: CheckoutOutcome | undefined;
    error: Error | null;
}

/** Says why the last purchase or restore gave no subscription, or why none can be started. */
export const CheckoutNotice: FC<CheckoutNoticeProps> = ({ isOnline, outcome, error }) => {
    const { t } = useTranslation();
    if (error) {
        return (
            <InlineBanner
                tone="error"
                icon={CircleAlert}
                title={t('billing.errors.title')}
                detail={describeCheckoutError(error)}
            />
        );
    }
    const notice = isOnline ? outcome : 'offline';
    if (notice === undefined || notice === 'subscribed') return null;
    return (
        <InlineBanner
            tone={notice === 'pending' ? 'accent' : 'neutral'}
            icon={NOTICE_ICONS[notice]}
            title={t(`billing.notices.${notice}.title`)}
            detail={t(`billing.notices.${notice}.detail`)}
        />
    );
};
