import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { User } from '@/services/api/types';

export type SubscriptionState =
    | { status: 'trial'; remainingDayCount: number; elapsedFraction: number }
    | { status: 'active'; expiresAt: Date }
    | { status: 'lapsed'; endedPeriod: 'trial' | 'subscription' };

/**
 * Describes the access of `user` on `today`. The server decides the status, but a trial is known
 * to be over after its last day even if the device has not synced since.
 */
export function getSubscriptionState(user: User, today: Date): SubscriptionState {
    const { subscriptionStatus, subscriptionExpiresAt, trialEndsAt, createdAt } = user;
    if (subscriptionStatus === 'active' && subscriptionExpiresAt) {
        return { status: 'active', expiresAt: new Date(subscriptionExpiresAt) };
    }
    const remainingDayCount = differenceInCalendarDays(trialEndsAt, today);
    if (subscriptionStatus === 'trial' && remainingDayCount >= 0) {
        const startedDayCount = Math.max(differenceInCalendarDays(today, createdAt), 0) + 1;
        const elapsedFraction = startedDayCount / (startedDayCount + remainingDayCount);
        return { status: 'trial', remainingDayCount, elapsedFraction };
    }
    return { status: 'lapsed', endedPeriod: subscriptionExpiresAt ? 'subscription' : 'trial' };
}
