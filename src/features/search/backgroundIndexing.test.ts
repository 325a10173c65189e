import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectCount } from '@/services/database/rows';
import type { RecordStore } from '@/services/sync/recordStore';
import type { SyncActivity } from '@/services/sync/syncScheduler';
import { createHighlight, createTestStore } from '@tests/records';

import { startBackgroundIndexing } from './backgroundIndexing';

let store: RecordStore;
let syncActivity: StoreApi<SyncActivity>;
let stopIndexing: () => void;

beforeEach(async () => {
    jest.useFakeTimers();
    store = await createTestStore();
    await createHighlight(store);
    syncActivity = createStore<SyncActivity>(() => ({ isSyncing: true, error: null }));
    stopIndexing = startBackgroundIndexing(store.database, syncActivity);
});

afterEach(() => jest.useRealTimers());

async function countRecordsLeftInQueue() {
    await jest.runAllTimersAsync();
    return selectCount(store.database, 'SELECT count(*) FROM searchIndexQueue');
}

it('indexes nothing during a sync', async () => {
    expect(await countRecordsLeftInQueue()).toBe(2);
});

it('empties the queue after a sync', async () => {
    syncActivity.setState({ isSyncing: false });

    expect(await countRecordsLeftInQueue()).toBe(0);
});

it('indexes nothing once stopped', async () => {
    syncActivity.setState({ isSyncing: false });
    stopIndexing();

    expect(await countRecordsLeftInQueue()).toBe(2);
});

it('keeps the records of a failed batch queued', async () => {
    await store.database.executeScript('PRAGMA query_only = ON');
    syncActivity.setState({ isSyncing: false });

    expect(await countRecordsLeftInQueue()).toBe(2);
});
