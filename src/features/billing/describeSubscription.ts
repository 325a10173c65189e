import { t } from 'i18next';

import { formatShortDate } from '@/i18n/formatDate';

import type { SubscriptionState } from './subscriptionState';

/** Returns `state` as text: `short` is for the value of a list row, and `long` for a heading. */
export function describeSubscription(state: SubscriptionState, length: 'short' | 'long'): string {
    switch (state.status) {
        case 'trial':
            return t(`billing.status.${length}.trial`, { count: state.remainingDayCount });
        case 'active':
            return t(`billing.status.${length}.active`, { date: formatShortDate(state.expiresAt) });
        case 'lapsed':
            return t(`billing.status.${length}.${state.endedPeriod}Ended`);
    }
}
