import type { TableName } from '@/services/database/entities';

import type { RecordStore } from './recordStore';

export const EMIT_INTERVAL_MS = 2000;

interface ThrottledEmitter {
    /** Emits `tables` now, or when EMIT_INTERVAL_MS has passed since the previous event. */
    addChangedTables(tables: TableName[]): void;
    /** Emits the pending tables and cancels the timer. */
    flushEvents(): void;
}

/** Merges the events of one sync, so that screens do not render again after every pulled page. */
export function createThrottledEmitter(store: Pick<RecordStore, 'emitEvent'>): ThrottledEmitter {
    let pendingTables: TableName[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushEvents(): void {
        clearTimeout(timer);
        timer = undefined;
        const changedTables = new Set(pendingTables);
        pendingTables = [];
        if (changedTables.size > 0) store.emitEvent({ changedTables, hasNewChanges: false });
    }

    function flushAndRestartTimer(): void {
        const hasPendingTables = pendingTables.length > 0;
        flushEvents();
        if (hasPendingTables) timer = setTimeout(flushAndRestartTimer, EMIT_INTERVAL_MS);
    }

    function addChangedTables(tables: TableName[]): void {
        pendingTables.push(...tables);
        if (timer === undefined) flushAndRestartTimer();
    }

    return { addChangedTables, flushEvents };
}
