import type { RecordStore } from '@/services/sync/recordStore';
import { createTestStore } from '@tests/records';

import { getQueueForecast } from './forecast';
import { createCard, createCards, getRelativeTime, gradeFirstCard } from './testing/cards';

let store: RecordStore;

async function listCounts(field: 'cardCount' | 'cardCountIfIdle' = 'cardCount') {
    return (await getQueueForecast(store.database, new Date(), 4)).map((day) => day[field]);
}

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 14, 8) });
    store = await createTestStore({ dailyCardCount: 5 });
});

it('counts each card on the day that it is due', async () => {
    await createCards(store, 2, { dueAt: getRelativeTime(1) });
    await createCard(store, { dueAt: getRelativeTime(3) });

    expect(await listCounts()).toEqual([0, 2, 0, 1]);
});

it('spreads a deferred import over the following days', async () => {
    await createCards(store, 12, { dueAt: getRelativeTime(1), isDeferred: true });

    expect(await listCounts()).toEqual([0, 5, 5, 2]);
});

it('moves what exceeds the remaining quota to tomorrow', async () => {
    await createCards(store, 7);
    await gradeFirstCard(store, 'easy');

    expect(await listCounts()).toEqual([4, 2, 0, 1]);
});

it('accumulates cards up to the quota if nothing is graded', async () => {
    await createCards(store, 2);
    await createCards(store, 4, { dueAt: getRelativeTime(2) });

    expect(await listCounts('cardCountIfIdle')).toEqual([2, 2, 5, 5]);
});
