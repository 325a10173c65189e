import type { EntityName } from '@/services/database/entities';
import { findRecord } from '@/services/database/rows';
import { type PulledRecord, storePulledRecords } from '@/services/sync/pulledRecords';
import type { RecordStore } from '@/services/sync/recordStore';
import { createItem, createTestStore, setFields } from '@tests/records';

import { listDailyQueue } from './queueRepository';
import { listHighlightLogs } from './reviewLogRepository';
import { createCard, getCard, getStreak, recordPractice } from '../testing/cards';

let store: RecordStore;
let ids: Record<'item' | 'highlight' | 'reviewCard', string>;

/** Stores a record from a server that has acknowledged all of the changes of `target`. */
async function pullRecord(
    target: RecordStore,
    entity: EntityName,
    entityId: string,
    data: object | null,
) {
    await target.database.runStatement('DELETE FROM pendingChanges');
    await storePulledRecords(target.database, [{ entity, entityId, data } as PulledRecord]);
}

function listQueue(target = store) {
    return listDailyQueue(target.database, new Date());
}

beforeEach(async () => {
    store = await createTestStore();
    const itemId = await createItem(store);
    const id = await createCard(store, { intervalDays: 7.5 }, { itemId });
    ids = { item: itemId, highlight: id, reviewCard: id };
});

describe('card eligibility', () => {
    it.each([
        ['reviewCard', 'highlight', 'item'],
        ['item', 'reviewCard', 'highlight'],
        ['highlight', 'item', 'reviewCard'],
    ] as const)('starts when %s, %s and %s have all been pulled', async (...entities) => {
        const secondStore = await createTestStore();
        const queues = [];
        for (const entity of entities) {
            const data = await findRecord(store.database, entity, ids[entity]);
            await pullRecord(secondStore, entity, ids[entity], data);
            queues.push(await listQueue(secondStore));
        }

        expect(queues).toEqual([[], [], [ids.highlight]]);
    });

    it.each(['item', 'highlight'] as const)('ends when the %s is purged', async (entity) => {
        await pullRecord(store, entity, ids[entity], null);

        expect(await listQueue()).toEqual([]);
    });

    it.each(['item', 'highlight'] as const)('returns when the %s is restored', async (entity) => {
        await store.writeRecords((writer) => writer.deleteRecord(entity, ids[entity]));
        await setFields(store, entity, ids[entity], { deletedAt: null });

        expect(await listQueue()).toEqual([ids.highlight]);
    });

    it('returns when the highlight of a merged item moves to the surviving item', async () => {
        await store.writeRecords((writer) => writer.deleteRecord('item', ids.item));
        await setFields(store, 'highlight', ids.highlight, { itemId: await createItem(store) });

        expect(await listQueue()).toEqual([ids.highlight]);
    });

    it('keeps the schedule through an edit and switching inReview off and on', async () => {
        const expected = await getCard(store, ids.reviewCard);

        await store.writeRecords(async (writer) => {
            await writer.updateRecord('highlight', ids.highlight, { inReview: false });
            await writer.updateRecord('highlight', ids.highlight, { inReview: true, text: 'New' });
        });

        expect(await getCard(store, ids.reviewCard)).toEqual(expected);
    });
});

describe('a review date', () => {
    it('outlives a purged highlight', async () => {
        await recordPractice(store, ids.highlight, [0]);

        await pullRecord(store, 'highlight', ids.highlight, null);

        expect((await getStreak(store)).current).toBe(1);
    });

    it('remains when one of its two log entries is undone', async () => {
        await recordPractice(store, ids.highlight, [0, 0]);
        const [log] = await listHighlightLogs(store.database, ids.highlight);

        await store.writeRecords((writer) => writer.deleteRecord('reviewLog', log!.id));

        expect((await getStreak(store)).current).toBe(1);
    });

    it('is removed when the server lacks its only log entry', async () => {
        await recordPractice(store, ids.highlight, [0]);
        const [log] = await listHighlightLogs(store.database, ids.highlight);

        await pullRecord(store, 'reviewLog', log!.id, null);

        expect((await getStreak(store)).current).toBe(0);
    });
});
