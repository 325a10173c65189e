import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/services/database/database';
import type { SyncActivity } from '@/services/sync/syncScheduler';

import { indexNextBatch } from './searchIndexRepository';

// Small batches with a delay keep the database and the JavaScript thread available to the screens.
const BATCH_SIZE = 500;
const BATCH_DELAY_MS = 30;

/** Empties the index queue whenever no sync is running, until the returned function is called. */
export function startBackgroundIndexing(
    database: Database,
    syncActivity: StoreApi<SyncActivity>,
): () => void {
    let batchTimer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    function scheduleBatch(): void {
        clearTimeout(batchTimer);
        if (isStopped || syncActivity.getState().isSyncing) return;
        batchTimer = setTimeout(runBatch, BATCH_DELAY_MS);
    }

    async function runBatch(): Promise<void> {
        // A failed batch stays queued, and the next search retries it and reports its error.
        const hasIndexedRecords = await indexNextBatch(database, BATCH_SIZE).catch(() => false);
        if (hasIndexedRecords) scheduleBatch();
    }

    const unsubscribe = syncActivity.subscribe(scheduleBatch);
    scheduleBatch();
    return () => {
        isStopped = true;
        unsubscribe();
        clearTimeout(batchTimer);
    };
}
