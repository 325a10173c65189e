/** @jest-environment ./tests/timezoneEnvironment.js */
import type { Item } from '@/services/api/types';
import { computeFirstDueTime } from '@/services/sync/cardProjection';
import { createRecordStore, type RecordStore } from '@/services/sync/recordStore';
import { createHighlight, createItem, createTestStore, setFields } from '@tests/records';
import cases from '@tests/reviewCases.json';

import { writeGrade } from './grading';
import { listDailyQueue } from './repositories/queueRepository';
import { getCard } from './testing/cards';

declare function setTimezone(timezone: string): void;

interface CaseCard {
    name: string;
    dueAt: string;
    queueOrder?: number;
    isDeferred?: boolean;
    inReview?: boolean;
    location?: Item['location'];
    deletedEntity?: 'item' | 'highlight';
    logs?: { localDate: string; isPractice?: boolean; isUndone?: boolean }[];
}

async function createStoreWithAscendingIds(dailyCardCount: number) {
    const { database, getCurrentTime } = await createTestStore({ dailyCardCount });
    let nextId = 1000;
    return createRecordStore(database, { getCurrentTime, generateId: () => String(nextId++) });
}

async function createCaseCard(store: RecordStore, caseCard: CaseCard) {
    const { inReview, location, queueOrder, isDeferred, deletedEntity } = caseCard;
    const itemId = await createItem(store, { location });
    const id = await createHighlight(store, { itemId, inReview });
    const card = await getCard(store, id);
    await store.writeRecords(async (writer) => {
        for (const { localDate, isPractice = false, isUndone } of caseCard.logs ?? []) {
            const gradedAt = new Date(`${localDate}T00:30`);
            const entry = await writeGrade(writer, { card, grade: 'good', gradedAt, isPractice });
            if (isUndone) await writer.deleteRecord('reviewLog', entry.id);
        }
        if (deletedEntity) {
            await writer.deleteRecord(deletedEntity, deletedEntity === 'item' ? itemId : id);
        }
    });
    const dueAt = new Date(caseCard.dueAt).toISOString();
    await setFields(store, 'reviewCard', id, { dueAt, queueOrder, isDeferred });
    return id;
}

describe('a new card', () => {
    it.each(cases.firstDueTimes)('is due at the same clock time tomorrow: $name', (testCase) => {
        setTimezone(testCase.timezone);
        const dueAt = computeFirstDueTime(new Date(testCase.savedAt));
        expect(dueAt).toEqual(new Date(testCase.expected));
    });
});

describe('the daily queue', () => {
    it.each(cases.queues)('$name', async ({ timezone, now, dailyCardCount, cards, expected }) => {
        setTimezone(timezone);
        const store = await createStoreWithAscendingIds(dailyCardCount);
        const namesById = new Map<string, string>();
        for (const card of cards as CaseCard[]) {
            namesById.set(await createCaseCard(store, card), card.name);
        }

        const queue = await listDailyQueue(store.database, new Date(now));

        expect(queue.map((id) => namesById.get(id))).toEqual(expected);
    });
});
