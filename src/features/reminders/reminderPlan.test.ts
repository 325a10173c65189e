import type { User } from '@/services/api/types';
import { updateSyncState } from '@/services/database/syncStateRepository';
import { createHighlight, createTestStore, setFields } from '@tests/records';

import { planLocalReminders } from './reminderPlan';

const NOW = new Date('2027-03-10T07:00');

async function planReminders(dueTimes: string[], userFields: Partial<User> = {}) {
    const store = await createTestStore({
        reviewChannel: 'push',
        reminderDeviceId: 'phone',
        ...userFields,
    });
    await updateSyncState(store.database, { deviceId: 'phone' });
    for (const dueTime of dueTimes) {
        const dueAt = new Date(dueTime).toISOString();
        await setFields(store, 'reviewCard', await createHighlight(store), { dueAt });
    }
    return planLocalReminders(store.database, NOW);
}

it('plans 14 days at the local reviewTime', async () => {
    const plan = await planReminders(['2027-03-01T12:00'], { reviewTime: '08:30' });

    const expected = Array.from({ length: 14 }, (_, index) => new Date(2027, 2, 10 + index, 8, 30));
    expect(plan.map((reminder) => reminder.deliverAt)).toEqual(expected);
});

it('starts tomorrow when reviewTime has passed', async () => {
    const [first] = await planReminders(['2027-03-01T12:00'], { reviewTime: '06:00' });

    expect(first?.deliverAt).toEqual(new Date('2027-03-11T06:00'));
});

it('omits the days on which nothing is due', async () => {
    const [first] = await planReminders(['2027-03-13T22:00']);

    expect(first?.deliverAt).toEqual(new Date('2027-03-13T08:00'));
});

it('accumulates ungraded cards up to dailyCardCount', async () => {
    const dueTimes = ['2027-03-10T12:00', '2027-03-11T12:00', ...Array(9).fill('2027-03-12T12:00')];

    const plan = await planReminders(dueTimes, { dailyCardCount: 5 });

    expect(plan.slice(0, 4).map((reminder) => reminder.cardCount)).toEqual([1, 2, 5, 5]);
});

it.each<Partial<User>>([
    { isReminderEnabled: false },
    { reviewChannel: 'email' },
    { reminderDeviceId: 'other-phone' },
])('plans nothing for a user with %j', async (userFields) => {
    expect(await planReminders(['2027-03-01T12:00'], userFields)).toEqual([]);
});
