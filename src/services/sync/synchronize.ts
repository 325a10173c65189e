/** The sync protocol on the device; see docs/architecture.md. */
import type { SqlExecutor } from '@/platform/sqlite';
import type { Schemas } from '@/services/api/types';
import type { TableName } from '@/services/database/entities';
import {
    countPendingChanges,
    listUnsentChanges,
    type PendingChange,
} from '@/services/database/pendingChangeRepository';
import {
    getSyncState,
    type SyncState,
    updateSyncState,
} from '@/services/database/syncStateRepository';

import { confirmRecords, finishRecovery, startRecovery } from './backupRecovery';
import { storeChangeResults } from './changeResults';
import { storePulledRecords } from './pulledRecords';
import type { RecordStore } from './recordStore';
import { createThrottledEmitter } from './throttledEmitter';

const MAX_BATCH_CHANGE_COUNT = 500;
const MAX_BATCH_PAYLOAD_BYTES = 512 * 1024;

export type SendSyncRequest = (request: Schemas['SyncRequest']) => Promise<Schemas['SyncResponse']>;

interface Batch {
    state: SyncState;
    changes: PendingChange[];
    hasMoreChanges: boolean;
}

interface Exchange {
    batch: Batch;
    response: Promise<Schemas['SyncResponse']>;
}

/** Pushes all unsent changes and pulls all pages. Calls for one `store` must not overlap. */
export async function synchronizeStore(
    store: RecordStore,
    sendRequest: SendSyncRequest,
): Promise<void> {
    const emitter = createThrottledEmitter(store);
    try {
        await exchangeAllBatches(store, sendRequest, emitter.addChangedTables);
    } finally {
        emitter.flushEvents();
    }
}

async function exchangeAllBatches(
    store: RecordStore,
    sendRequest: SendSyncRequest,
    onResponseStored: (changedTables: TableName[]) => void,
): Promise<void> {
    const { database } = store;
    let prefetchedExchange: Exchange | null = null;
    let isComplete = false;
    while (!isComplete) {
        const exchange: Exchange =
            prefetchedExchange ??
            (await startExchange(store, sendRequest, await getSyncState(database)));
        prefetchedExchange = null;
        const { batch } = exchange;
        const response = await exchange.response;
        const { cursor, epoch, hasMore } = response;

        if (batch.state.epoch !== null && epoch !== batch.state.epoch) {
            // The results are discarded: the restored server may lack the records that they refer to.
            await database.runTransaction((executor) => startRecovery(executor, epoch));
            continue;
        }
        // The next page downloads while this one is stored. Sent changes stay in the queue until
        // then, so after a push the next request would repeat them.
        if (hasMore && batch.changes.length === 0) {
            const nextState = { ...batch.state, cursor, epoch };
            prefetchedExchange = await startExchange(store, sendRequest, nextState);
        }
        const changedTables = await database.runTransaction((executor) =>
            storeResponse(executor, batch, response, store.generateId),
        );
        onResponseStored(changedTables);
        isComplete = !hasMore && !batch.hasMoreChanges;
    }
}

/** Sends the next batch with the cursor of `state`, without waiting for the response. */
async function startExchange(
    store: RecordStore,
    sendRequest: SendSyncRequest,
    state: SyncState,
): Promise<Exchange> {
    const batch = await readBatch(store.database, state);
    const response = sendRequest({
        deviceId: state.deviceId,
        sentAt: store.getCurrentTime().toISOString(),
        cursor: state.cursor,
        changes: batch.changes.map(({ sequence, errorCode, ...change }) => change),
        hasMoreChanges: batch.hasMoreChanges,
    });
    // A prefetch can fail before it is awaited, which would be reported as an unhandled rejection.
    response.catch(() => undefined);
    return { batch, response };
}

async function readBatch(executor: SqlExecutor, state: SyncState): Promise<Batch> {
    if (state.isRecovering) return { state, changes: [], hasMoreChanges: true };
    const changes = await listUnsentChanges(
        executor,
        MAX_BATCH_CHANGE_COUNT,
        MAX_BATCH_PAYLOAD_BYTES,
    );
    const { unsentCount } = await countPendingChanges(executor);
    return { state, changes, hasMoreChanges: unsentCount > changes.length };
}

async function storeResponse(
    executor: SqlExecutor,
    { state, changes }: Batch,
    response: Schemas['SyncResponse'],
    generateId: () => string,
): Promise<TableName[]> {
    await storeChangeResults(executor, changes, response.changeResults);
    const changedTables = await storePulledRecords(executor, response.records);
    const hasCompletedFirstSync = state.hasCompletedFirstSync || !response.hasMore;
    await updateSyncState(executor, {
        cursor: response.cursor,
        epoch: response.epoch,
        hasCompletedFirstSync,
    });
    if (state.isRecovering) {
        await confirmRecords(executor, response.records);
        if (!response.hasMore) await finishRecovery(executor, generateId);
    }

    if (changes.length > 0) changedTables.push('pendingChanges');
    if (hasCompletedFirstSync !== state.hasCompletedFirstSync) changedTables.push('syncState');
    return changedTables;
}
