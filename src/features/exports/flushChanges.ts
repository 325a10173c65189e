import type { SyncScheduler } from '@/services/sync/syncScheduler';

/** Sends this device's pending changes, which an export would otherwise lack, or rejects. */
export async function flushChanges(syncScheduler: SyncScheduler): Promise<void> {
    await syncScheduler.requestSync();
    const { error } = syncScheduler.activity.getState();
    if (error) throw error;
}
