import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';

import type { Grade } from '@/services/api/types';
import type { RecordStore } from '@/services/sync/recordStore';
import { getDayEnd } from '@/utils/localDay';
import { createItem, createTestStore } from '@tests/records';

import { createCard, finishDailyReview, getCard, getStreak } from './testing/cards';

const BOOK_COUNT = 100;
const HIGHLIGHT_COUNT = 5000;
const DAY_COUNT = 365;
const DEFAULT_QUOTA = 10;
const FIRST_REVIEW_TIME = new Date(2027, 0, 2, 8);

interface SimulatedDay {
    itemIds: string[];
    startedCardCount: number;
    /** The number of cards with an earlier grade that were due but not shown. */
    skippedCardCount: number;
}

const days: SimulatedDay[] = [];
let store: RecordStore;

async function importHighlights() {
    const dueAt = FIRST_REVIEW_TIME.toISOString();
    for (let bookIndex = 0; bookIndex < BOOK_COUNT; bookIndex++) {
        const itemId = await createItem(store);
        for (let queueOrder = bookIndex; queueOrder < HIGHLIGHT_COUNT; queueOrder += BOOK_COUNT) {
            await createCard(store, { dueAt, queueOrder, isDeferred: true }, { itemId });
        }
    }
}

beforeAll(async () => {
    jest.useFakeTimers({ now: addDays(FIRST_REVIEW_TIME, -1) });
    store = await createTestStore();
    await importHighlights();
    const typicalGrades = fc.constantFrom<Grade>('again', 'hard', 'easy', ...Array(7).fill('good'));
    const grades = fc.sample(fc.noBias(typicalGrades), DAY_COUNT * DEFAULT_QUOTA);
    const dueTimesById = new Map<string, Date>();

    for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
        jest.setSystemTime(addDays(FIRST_REVIEW_TIME, dayIndex));
        const cards = await finishDailyReview(store, () => grades.pop()!);
        const startedCardCount = cards.filter(({ id }) => !dueTimesById.has(id)).length;
        for (const { id } of cards)
            dueTimesById.set(id, new Date((await getCard(store, id)).dueAt));
        const dayEnd = getDayEnd(new Date());
        days.push({
            itemIds: cards.map((card) => card.itemId),
            startedCardCount,
            skippedCardCount: [...dueTimesById.values()].filter((dueAt) => dueAt < dayEnd).length,
        });
    }
});

describe('365 days after an import of 5,000 highlights', () => {
    it('fills the quota on every day and never exceeds it', () => {
        expect(new Set(days.map((day) => day.itemIds.length))).toEqual(new Set([DEFAULT_QUOTA]));
    });

    it('draws on many books in the first week', () => {
        const itemIds = days.slice(0, 7).flatMap((day) => day.itemIds);
        expect(new Set(itemIds).size).toBeGreaterThanOrEqual(20);
    });

    it('never gives a deferred card the slot of a due card that was graded before', () => {
        const displacingDays = days.filter(
            (day) => day.startedCardCount > 0 && day.skippedCardCount > 0,
        );
        expect(displacingDays).toEqual([]);
    });

    it('still starts deferred cards in the last quarter', () => {
        expect(days.slice(-90).some((day) => day.startedCardCount > 0)).toBe(true);
    });

    it('has a streak of 365', async () => {
        expect((await getStreak(store)).current).toBe(DAY_COUNT);
    });
});
