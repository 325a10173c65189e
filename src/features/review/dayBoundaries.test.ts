/** @jest-environment ./tests/timezoneEnvironment.js */
import type { RecordStore } from '@/services/sync/recordStore';
import { createTestStore } from '@tests/records';

import { listDailyQueue } from './repositories/queueRepository';
import { getAvailableDate } from './scheduling';
import { createCards, getCard, getStreak, gradeFirstCard } from './testing/cards';

declare function setTimezone(timezone: string): void;

let store: RecordStore;
let cardIds: string[];

function setClock(timezone: string, time: string) {
    setTimezone(timezone);
    jest.useFakeTimers({ now: new Date(time) });
}

async function gradeAt(timezone: string, time: string) {
    setClock(timezone, time);
    await gradeFirstCard(store);
}

beforeEach(async () => {
    setClock('UTC', '2027-01-01T00:00Z');
    store = await createTestStore();
    cardIds = await createCards(store, 3);
});

it.each([
    ['Pacific/Pago_Pago', '2027-01-15T10:59Z', '2027-01-15T11:00Z', '2027-01-15'],
    ['Asia/Kathmandu', '2027-01-14T18:14Z', '2027-01-14T18:15Z', '2027-01-15'],
    ['Pacific/Kiritimati', '2027-01-14T09:59Z', '2027-01-14T10:00Z', '2027-01-15'],
    ['America/New_York', '2027-03-15T03:59Z', '2027-03-15T04:00Z', '2027-03-15'],
    ['America/New_York', '2027-11-08T04:59Z', '2027-11-08T05:00Z', '2027-11-08'],
])('counts two days in %s for grades at %s and %s', async (timezone, before, after, lastDay) => {
    await gradeAt(timezone, before);
    await gradeAt(timezone, after);

    expect(await getStreak(store)).toEqual({ current: 2, longest: 2, lastDay });
});

it('counts one day for grades 24 hours apart on a 25-hour day', async () => {
    await gradeAt('America/New_York', '2027-11-07T04:30Z');
    await gradeAt('America/New_York', '2027-11-08T04:30Z');

    expect((await getStreak(store)).current).toBe(1);
});

it('makes a card graded early on a 25-hour day available on the next day', async () => {
    await gradeAt('America/New_York', '2027-11-07T04:30Z');

    const availableDate = getAvailableDate(await getCard(store, cardIds[0]!), new Date());

    expect(availableDate).toEqual(new Date('2027-11-08T05:00Z'));
});

describe('after a flight west across the date line', () => {
    beforeEach(async () => {
        await gradeAt('Pacific/Auckland', '2027-01-14T08:00+13:00');
        await gradeAt('Pacific/Auckland', '2027-01-15T08:00+13:00');
        setClock('Pacific/Honolulu', '2027-01-14T20:00-10:00');
    });

    it('keeps the streak although lastDay is tomorrow', async () => {
        expect(await getStreak(store)).toEqual({ current: 2, longest: 2, lastDay: '2027-01-15' });
    });

    it('does not count the repeated date twice', async () => {
        await gradeFirstCard(store);

        expect((await getStreak(store)).current).toBe(2);
    });

    it('does not repeat a card that was graded on the repeated date', async () => {
        expect(await listDailyQueue(store.database, new Date())).toEqual([cardIds[2]]);
    });
});
