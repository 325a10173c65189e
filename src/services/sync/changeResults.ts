import type { SqlExecutor } from '@/platform/sqlite';
import type { Schemas } from '@/services/api/types';
import {
    deletePendingChanges,
    listRejectedChanges,
    type PendingChange,
    setRejection,
} from '@/services/database/pendingChangeRepository';

/** Removes the `sentChanges` that the server applied from the queue, and marks the rejected ones. */
export async function storeChangeResults(
    executor: SqlExecutor,
    sentChanges: PendingChange[],
    results: Schemas['ChangeResult'][],
): Promise<void> {
    const resultsById = new Map(results.map((result) => [result.id, result]));
    const appliedChanges: PendingChange[] = [];
    for (const change of sentChanges) {
        const result = resultsById.get(change.id);
        if (result?.status === 'applied') appliedChanges.push(change);
        if (result?.error) await setRejection(executor, change, result.error.code);
    }
    if (appliedChanges.length > 0) {
        await dropSupersededFields(executor, appliedChanges);
        await deletePendingChanges(executor, appliedChanges);
    }
}

/** Removes from rejected updates each field that a later applied change wrote. */
async function dropSupersededFields(
    executor: SqlExecutor,
    appliedChanges: PendingChange[],
): Promise<void> {
    const rejectedChanges = await listRejectedChanges(executor);
    for (const rejected of rejectedChanges.filter((change) => change.op === 'update')) {
        const supersededFields = appliedChanges
            .filter(
                ({ entity, entityId }) =>
                    entity === rejected.entity && entityId === rejected.entityId,
            )
            .filter(({ sequence }) => sequence > rejected.sequence)
            .flatMap(({ payload }) => Object.keys(payload));
        if (supersededFields.length === 0) continue;

        const entries = Object.entries(rejected.payload).filter(
            ([field]) => !supersededFields.includes(field),
        );
        if (entries.length === 0) {
            await deletePendingChanges(executor, [rejected]);
        } else {
            const payload = Object.fromEntries(entries);
            await setRejection(executor, { ...rejected, payload }, rejected.errorCode);
        }
    }
}
