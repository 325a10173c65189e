import { useStore } from 'zustand';

import { NetworkError } from '@/services/api/errors';
import {
    countPendingChanges,
    type PendingChangeCounts,
} from '@/services/database/pendingChangeRepository';
import { getSyncState } from '@/services/database/syncStateRepository';
import type { SyncActivity } from '@/services/sync/syncScheduler';

import { useIsOnline } from './useIsOnline';
import { useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';

export type SyncPhase = 'idle' | 'syncing' | 'offline' | 'failed';

export interface SyncStatus extends PendingChangeCounts {
    phase: SyncPhase;
}

export function useSyncStatus(): SyncStatus {
    const phase = useStore(useServices().syncScheduler.activity, getSyncPhase);
    const isOnline = useIsOnline();
    const { data: counts = { unsentCount: 0, rejectedCount: 0 } } = useLocalQuery({
        queryKey: ['pendingChangeCounts'],
        tables: ['pendingChanges'],
        queryFn: countPendingChanges,
    });
    return { ...counts, phase: isOnline ? phase : 'offline' };
}

/** Whether this device has pulled the whole library once. Undefined while that is being read. */
export function useHasCompletedFirstSync(): boolean | undefined {
    const query = useLocalQuery({
        queryKey: ['syncState'],
        tables: ['syncState'],
        queryFn: getSyncState,
    });
    return query.data?.hasCompletedFirstSync;
}

function getSyncPhase({ isSyncing, error }: SyncActivity): SyncPhase {
    if (error) return error instanceof NetworkError ? 'offline' : 'failed';
    return isSyncing ? 'syncing' : 'idle';
}
