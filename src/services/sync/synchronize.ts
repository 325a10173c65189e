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

const MAX_BATCH_CHANGE_COUNT = 500;
const MAX_BATCH_PAYLOAD_BYTES = 512 * 1024;

export type SendSyncRequest = (request: Schemas['SyncRequest']) => Promise<Schemas['SyncResponse']>;

interface Batch {
    state: SyncState;
    changes: PendingChange[];
    hasMoreChanges: boolean;
}

/** Pushes all unsent changes and pulls all pages. Calls for one `store` must not overlap. */
export async function synchronizeStore(
    store: RecordStore,
    sendRequest: SendSyncRequest,
): Promise<void> {
    let isComplete = false;
    while (!isComplete) {
        isComplete = await exchangeBatch(store, sendRequest);
    }
}

/** Sends one request and stores its response. Returns whether nothing is left to exchange. */
async function exchangeBatch(store: RecordStore, sendRequest: SendSyncRequest): Promise<boolean> {
    const batch = await readBatch(store.database);
    const { state, changes, hasMoreChanges } = batch;
    const response = await sendRequest({
        deviceId: state.deviceId,
        sentAt: store.getCurrentTime().toISOString(),
        cursor: state.cursor,
        changes: changes.map(({ sequence, errorCode, ...change }) => change),
        hasMoreChanges,
    });

    if (state.epoch !== null && response.epoch !== state.epoch) {
        // The results are discarded: the restored server may lack the records that they refer to.
        await store.database.runTransaction((executor) => startRecovery(executor, response.epoch));
        return false;
    }
    const changedTables = await store.database.runTransaction((executor) =>
        storeResponse(executor, batch, response, store.generateId),
    );
    store.emitEvent({ changedTables: new Set(changedTables), hasNewChanges: false });
    return !response.hasMore && !hasMoreChanges;
}

async function readBatch(executor: SqlExecutor): Promise<Batch> {
    const state = await getSyncState(executor);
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
