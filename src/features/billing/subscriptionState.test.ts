import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';

import { buildUser } from '@tests/records';

import { getSubscriptionState } from './subscriptionState';

const SIGN_UP_TIME = new Date(2027, 2, 1, 15);
const trialUser = buildUser({
    createdAt: SIGN_UP_TIME.toISOString(),
    trialEndsAt: addDays(SIGN_UP_TIME, 14).toISOString(),
});

it.each([
    [1, 14],
    [6, 9],
    [15, 0],
])('on March %i, a trial that began on March 1 has %i days left', (date, remainingDayCount) => {
    const state = getSubscriptionState(trialUser, new Date(2027, 2, date));

    expect(state).toMatchObject({ status: 'trial', remainingDayCount });
});

it('reports an ended trial before the device has synced', () => {
    const state = getSubscriptionState(trialUser, new Date(2027, 2, 16));

    expect(state).toEqual({ status: 'lapsed', endedPeriod: 'trial' });
});

it('stays lapsed when the device clock is set back', () => {
    const user = { ...trialUser, subscriptionStatus: 'lapsed' as const };

    expect(getSubscriptionState(user, SIGN_UP_TIME).status).toBe('lapsed');
});

it('distinguishes an ended subscription from an ended trial', () => {
    const user = buildUser({
        subscriptionStatus: 'lapsed',
        subscriptionExpiresAt: SIGN_UP_TIME.toISOString(),
    });

    expect(getSubscriptionState(user, SIGN_UP_TIME)).toMatchObject({ endedPeriod: 'subscription' });
});

it('keeps elapsedFraction above 0 and at most 1, whatever the device clock says', () => {
    fc.assert(
        fc.property(fc.integer({ min: -1000, max: 14 }), (dayOffset) => {
            const state = getSubscriptionState(trialUser, addDays(SIGN_UP_TIME, dayOffset));
            const fraction = state.status === 'trial' ? state.elapsedFraction : NaN;

            expect(fraction).toBeGreaterThan(0);
            expect(fraction).toBeLessThanOrEqual(1);
        }),
    );
});
