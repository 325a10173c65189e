import {
    countPendingChanges,
    listUnsentChanges,
} from '@/services/database/pendingChangeRepository';
import { findRecord } from '@/services/database/rows';
import { listTags } from '@/services/database/tagRepository';
import { createHighlight, createItem, createTestStore } from '@tests/records';

it('stores neither the row nor its change when a write fails', async () => {
    const store = await createTestStore();

    const write = store.writeRecords(async (writer) => {
        await writer.createRecord('tag', { name: 'habit' });
        throw new Error('Disk full');
    });

    await expect(write).rejects.toThrow('Disk full');
    expect(await listTags(store.database)).toEqual([]);
    expect(await countPendingChanges(store.database)).toMatchObject({ unsentCount: 0 });
});

it('gives a new highlight a card that is due the next day', async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 14, 9, 30) });
    const store = await createTestStore();

    const card = await findRecord(store.database, 'reviewCard', await createHighlight(store));

    expect(card?.dueAt).toBe(new Date(2027, 0, 15, 9, 30).toISOString());
});

it('caps a batch of changes by payload size', async () => {
    const store = await createTestStore();
    for (let index = 0; index < 5; index++)
        await createItem(store, { annotation: 'a'.repeat(1000) });

    expect(await listUnsentChanges(store.database, 500, 2000)).toHaveLength(2);
});
