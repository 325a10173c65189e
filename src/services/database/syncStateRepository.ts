import type { SqlExecutor } from '@/platform/sqlite';

import { encodeFields, selectRecords } from './rows';

export interface SyncState {
    deviceId: string;
    cursor: number;
    epoch: string | null;
    hasCompletedFirstSync: boolean;
    /** True from a change of `epoch` until the pull that it starts has reached its last page. */
    isRecovering: boolean;
    /** The time zone that this device had when it was last checked. */
    deviceTimezone: string | null;
}

export async function getSyncState(executor: SqlExecutor): Promise<SyncState> {
    const [state] = await selectRecords<SyncState>(executor, 'SELECT * FROM syncState');
    if (!state) throw new Error('Table syncState has no row');
    return state;
}

export async function updateSyncState(
    executor: SqlExecutor,
    fields: Partial<SyncState>,
): Promise<void> {
    const { assignments, values } = encodeFields(fields);
    await executor.runStatement(`UPDATE syncState SET ${assignments}`, values);
}
