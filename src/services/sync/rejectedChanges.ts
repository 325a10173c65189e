import type { TableName } from '@/services/database/entities';
import {
    deletePendingChanges,
    listRejectedChanges,
    setRejection,
} from '@/services/database/pendingChangeRepository';

import { applyChange } from './applyChange';
import type { RecordStore } from './recordStore';

/** Returns all rejected changes to the queue, in their original order. */
export async function retryRejectedChanges(store: RecordStore): Promise<void> {
    const changedTables = new Set<TableName>(['pendingChanges']);
    await store.database.runTransaction(async (executor) => {
        for (const change of await listRejectedChanges(executor)) {
            await setRejection(executor, change, null);
            for (const table of await applyChange(executor, change)) changedTables.add(table);
        }
    });
    store.emitEvent({ changedTables, hasNewChanges: true });
}

/** Deletes all rejected changes. The server's records have already replaced their effects. */
export async function discardRejectedChanges(store: RecordStore): Promise<void> {
    await store.database.runTransaction(async (executor) =>
        deletePendingChanges(executor, await listRejectedChanges(executor)),
    );
    store.emitEvent({ changedTables: new Set(['pendingChanges']), hasNewChanges: false });
}
